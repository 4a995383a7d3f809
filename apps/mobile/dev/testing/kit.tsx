import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SheetQueue } from '../../src/components/ui/SheetQueue';
import { LanguageProvider } from '../../src/localization/LanguageProvider';
import { ModalQueue } from '../../src/services/modalQueue';
import { BrandTheme } from '../../src/theme/BrandTheme';

const Stack = createNativeStackNavigator();

export const navigation = createNavigationContainerRef();

/** Renders a piece of the kit on the screen `Home`, which the screen `Other` can cover. */
export function show(element: ReactElement, modals = new ModalQueue(0)): void {
  render(element, { wrapper: ({ children }) => <OnScreen modals={modals}>{children}</OnScreen> });
}

function OnScreen({
  modals,
  children,
}: {
  modals: ModalQueue;
  children: ReactElement;
}): ReactElement {
  return (
    <SafeAreaProvider>
      <LanguageProvider
        language="en"
        phoneLocale="en-US"
        thisYear={2027}
        timeZone="America/New_York"
      >
        <BrandTheme>
          <SheetQueue queue={modals}>
            <NavigationContainer ref={navigation}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Home">{() => children}</Stack.Screen>
                <Stack.Screen name="Other">{() => null}</Stack.Screen>
              </Stack.Navigator>
            </NavigationContainer>
          </SheetQueue>
        </BrandTheme>
      </LanguageProvider>
    </SafeAreaProvider>
  );
}
