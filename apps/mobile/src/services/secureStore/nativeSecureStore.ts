import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { SecretName, SecureStore } from './secureStore';

function serviceFor(name: SecretName): string {
  return `com.mendalong.app.${name}`;
}

export const nativeSecureStore: SecureStore = {
  async get(name) {
    const item = await getGenericPassword({ service: serviceFor(name) });
    return item ? item.password : null;
  },

  async set(name, value) {
    const stored = await setGenericPassword(name, value, {
      service: serviceFor(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!stored) throw new Error('The secure store refused the item');
  },

  async remove(name) {
    await resetGenericPassword({ service: serviceFor(name) });
  },
};
