import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { LanguageProvider } from '../../localization/LanguageProvider';
import { BrandTheme } from '../../theme/BrandTheme';
import { Card } from './Card';
import { Sheet } from './Sheet';
import { SheetQueue } from './SheetQueue';

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

function OnScreen({ children }) {
  return (
    <SafeAreaProvider>
      <LanguageProvider language="en" phoneLocale="en-US">
        <BrandTheme>
          <SheetQueue>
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

function Sheets({ titles }) {
  return titles.map((title) => <Sheet key={title} title={title} />);
}

function show(element) {
  render(element, { wrapper: OnScreen });
}

// On a phone a modal is in view even when its screen is hidden.
function sheetsInView() {
  return screen
    .queryAllByRole('heading', { includeHiddenElements: true })
    .map((heading) => heading.props.children);
}

describe('A sheet', () => {
  it('waits while another is open', () => {
    show(<Sheets titles={['Discard?', 'Advice']} />);

    expect(sheetsInView()).toEqual(['Discard?']);
  });

  it('appears when the one before it closes', () => {
    show(<Sheets titles={['Discard?', 'Advice']} />);

    screen.rerender(<Sheets titles={['Advice']} />);

    expect(sheetsInView()).toEqual(['Advice']);
  });

  it('opens over the sheet that it is inside', () => {
    show(
      <Sheet title="Advice">
        <Sheet title="Get help" />
      </Sheet>
    );

    expect(sheetsInView()).toEqual(['Advice', 'Get help']);
  });

  it('is not left over a screen that covers its own', () => {
    show(<Sheet title="Send update" />);

    act(() => navigation.navigate('Other'));

    expect(sheetsInView()).toEqual([]);
  });

  it('comes back with its screen', () => {
    show(<Sheet title="Send update" />);
    act(() => navigation.navigate('Other'));

    act(() => navigation.goBack());

    expect(sheetsInView()).toEqual(['Send update']);
  });
});

it('gives a card the kind of shadow that Android draws too', () => {
  show(<Card testID="card" />);

  expect(screen.getByTestId('card')).toHaveStyle({ boxShadow: '0 2px 8px rgba(15, 23, 42, 0.04)' });
});
