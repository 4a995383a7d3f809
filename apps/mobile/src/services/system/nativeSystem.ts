import { AppState, Linking } from 'react-native';
import type { System } from './system';

export const nativeSystem: System = {
  locale: new Intl.DateTimeFormat().resolvedOptions().locale,

  now: () => Date.now(),

  onReturnToApp(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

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
