import type { InitialState } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { DatePickerContext } from '#components/ui/MomentField.tsx';
import { SheetQueue } from '#components/ui/SheetQueue.tsx';
import { ToastProvider } from '#components/ui/Toast.tsx';
import { UnsavedInputContext } from '#components/ui/unsavedInput.ts';
import { AppLockGate } from '#features/accounts/lock/components/AppLockGate.tsx';
import { CrashScreen } from '#features/accounts/start/screens/CrashScreen.tsx';
import { keepRemindersInStep } from '#features/notifications/reminders/keepRemindersInStep.ts';
import { LanguageProvider } from '#localization/LanguageProvider.tsx';
import { RootNavigator } from '#navigation/RootNavigator.tsx';
import type { Stores } from '#store/createStores.ts';
import { StoresContext } from '#store/hooks.ts';
import { listenToPhone } from '#store/listenToPhone.ts';
import { listenToServer } from '#store/listenToServer.ts';
import { BrandTheme } from '#theme/BrandTheme.tsx';

interface Props {
  /** The entry point builds them once. They may have been in use before any screen was. */
  stores: Stores;
  /** The screens to open on, in place of the home screen. */
  initialState?: InitialState;
}

export function App({ stores, initialState }: Props): ReactElement {
  const { device } = stores;
  const language = useStore(stores.session, (session) => session.language);
  const thisYear = useStore(stores.connection, ({ lastTick }) => new Date(lastTick).getFullYear());
  const timeZone = useStore(stores.connection, (connection) => connection.timeZone);
  const brandColor = useStore(stores.session, (session) => session.profile?.provider.primaryColor);
  const unsavedInput = useStore(
    stores.unsavedInput,
    useShallow(({ hold, question }) => ({ hold, question }))
  );

  useEffect(() => listenToPhone(stores), [stores]);
  useEffect(() => listenToServer(stores), [stores]);
  useEffect(() => keepRemindersInStep(stores), [stores]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StoresContext value={stores}>
          <DatePickerContext value={device}>
            <LanguageProvider
              language={language}
              phoneLocale={device.system.locale}
              thisYear={thisYear}
              timeZone={timeZone}
            >
              <BrandTheme color={brandColor}>
                <ErrorBoundary FallbackComponent={CrashScreen}>
                  <AppLockGate>
                    <ToastProvider>
                      <SheetQueue queue={stores.modals}>
                        <UnsavedInputContext value={unsavedInput}>
                          <RootNavigator initialState={initialState} />
                        </UnsavedInputContext>
                      </SheetQueue>
                    </ToastProvider>
                  </AppLockGate>
                </ErrorBoundary>
              </BrandTheme>
            </LanguageProvider>
          </DatePickerContext>
        </StoresContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
