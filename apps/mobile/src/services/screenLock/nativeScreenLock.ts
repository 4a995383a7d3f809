import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';
import type { ScreenLock } from './screenLock';

/** Large text can still be read through the library's default. */
const FULL_BLUR = 1;

export const nativeScreenLock: ScreenLock = {
  hasPasscode,

  async checkOwner({ title, cancelLabel }) {
    try {
      if (!(await hasPasscode())) return 'noPasscode';
      const { success } = await authenticateAsync({ promptMessage: title, cancelLabel });
      return success ? 'confirmed' : 'refused';
    } catch {
      return 'refused';
    }
  },

  hideInSwitcher: Platform.OS === 'ios' ? blurInSwitcher : secureTheWindow,
};

/** `isEnrolledAsync` would not do: it is false on a phone that has a passcode and no biometrics. */
async function hasPasscode(): Promise<boolean> {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

function blurInSwitcher(): () => void {
  void enableAppSwitcherProtectionAsync(FULL_BLUR);
  return () => void disableAppSwitcherProtectionAsync();
}

/** Android's flag also blocks screenshots. Both calls reject while the app has no activity. */
function secureTheWindow(): () => void {
  const secure = (): void => void preventScreenCaptureAsync().catch(() => undefined);
  secure();
  // The library ignores this unless the last try failed.
  const subscription = AppState.addEventListener('change', secure);
  return () => {
    subscription.remove();
    allowScreenCaptureAsync().catch(() => undefined);
  };
}
