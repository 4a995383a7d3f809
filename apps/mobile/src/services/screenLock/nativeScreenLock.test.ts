import { requireNativeModule } from 'expo-modules-core';
import { AppState, Platform } from 'react-native';
import { nativeScreenLock } from './nativeScreenLock';

// The libraries' own JavaScript runs. Only their native halves are replaced.
jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const modules = {
    ExpoLocalAuthentication: { getEnrolledLevelAsync: jest.fn(), authenticateAsync: jest.fn() },
    ExpoScreenCapture: {
      preventScreenCapture: jest.fn(),
      allowScreenCapture: jest.fn(),
      ...(core.Platform.OS === 'ios' && {
        enableAppSwitcherProtection: jest.fn(),
        disableAppSwitcherProtection: jest.fn(),
      }),
    },
  };
  return {
    ...core,
    requireNativeModule: (name) => modules[name] ?? core.requireNativeModule(name),
  };
});

const authentication = requireNativeModule('ExpoLocalAuthentication');
const capture = requireNativeModule('ExpoScreenCapture');
const prompt = { title: 'Desbloquear Mendalong', cancelLabel: 'Cancelar' };
const LEVELS = { none: 0, passcode: 1, weakBiometrics: 2, strongBiometrics: 3 };

describe('Checking the owner', () => {
  beforeEach(() => {
    authentication.getEnrolledLevelAsync.mockResolvedValue(LEVELS.strongBiometrics);
    authentication.authenticateAsync.mockResolvedValue({ success: true });
  });

  it.each(['passcode', 'weakBiometrics', 'strongBiometrics'])('works with %s', async (level) => {
    authentication.getEnrolledLevelAsync.mockResolvedValue(LEVELS[level]);

    expect(await nativeScreenLock.checkOwner(prompt)).toBe('confirmed');
  });

  it('asks in the user’s words, and leaves the passcode as the fallback', async () => {
    await nativeScreenLock.checkOwner(prompt);

    expect(authentication.authenticateAsync).toHaveBeenCalledWith({
      promptMessage: 'Desbloquear Mendalong',
      cancelLabel: 'Cancelar',
    });
  });

  it('says that a phone has no passcode', async () => {
    authentication.getEnrolledLevelAsync.mockResolvedValue(LEVELS.none);

    expect(await nativeScreenLock.checkOwner(prompt)).toBe('noPasscode');
  });

  it.each(['user_cancel', 'system_cancel', 'lockout', 'not_available', 'unknown: -1004'])(
    'takes %s as a refusal, and not as a missing passcode',
    async (error) => {
      authentication.authenticateAsync.mockResolvedValue({ success: false, error });

      expect(await nativeScreenLock.checkOwner(prompt)).toBe('refused');
    }
  );

  it('takes a prompt that could not open as a refusal', async () => {
    authentication.authenticateAsync.mockRejectedValue(new Error('No current activity'));

    expect(await nativeScreenLock.checkOwner(prompt)).toBe('refused');
  });
});

describe('The app switcher', () => {
  const isIos = Platform.OS === 'ios';

  it('is fully blurred on iOS, and given a secure window on Android', () => {
    const show = nativeScreenLock.hideInSwitcher();
    const hide = isIos ? capture.enableAppSwitcherProtection : capture.preventScreenCapture;
    show();

    expect(hide.mock.calls).toEqual(isIos ? [[1]] : [[]]);
  });

  it('shows the app again once the lock is off', () => {
    nativeScreenLock.hideInSwitcher()();

    const show = isIos ? capture.disableAppSwitcherProtection : capture.allowScreenCapture;
    expect(show).toHaveBeenCalledTimes(1);
  });

  if (!isIos) {
    it('is secured on returning, if there was no activity at first', async () => {
      capture.preventScreenCapture.mockRejectedValueOnce(new Error('No current activity'));
      const show = nativeScreenLock.hideInSwitcher();
      await new Promise((resolve) => setTimeout(resolve));

      const [, onChange] = AppState.addEventListener.mock.lastCall;
      onChange('active');
      show();

      expect(capture.preventScreenCapture).toHaveBeenCalledTimes(2);
    });
  }
});
