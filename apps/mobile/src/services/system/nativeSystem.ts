import {
  AppState,
  Linking,
  Platform,
  TurboModuleRegistry,
  type AppStateStatus,
  type TurboModule,
} from 'react-native';
import type { System } from './system';

/** From `cpp/TimeZoneCache.cpp`. Without it, `Date` keeps the zone that the app started in. */
interface TimeZoneCache extends TurboModule {
  reset(): void;
}

function onAppState(wanted: AppStateStatus, listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

export const nativeSystem: System = {
  locale: new Intl.DateTimeFormat().resolvedOptions().locale,

  modalGapMs: Platform.OS === 'ios' ? 300 : 0,

  now: () => Date.now(),

  steadyNow: () => performance.now(),

  refreshTimeZone() {
    TurboModuleRegistry.get<TimeZoneCache>('TimeZoneCache')?.reset();
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  },

  isOnScreen: () => AppState.currentState !== 'background',

  onReturnToApp: (listener) => onAppState('active', listener),

  onInterruption: (listener) => onAppState('inactive', listener),

  onLeaveApp: (listener) => onAppState('background', listener),

  onLink(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url));
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openUrl(url) {
    await Linking.openURL(url);
  },

  openSettings: () => Linking.openSettings(),
};
