import { toByteArray } from 'base64-js';
import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';
import type { Crypto } from './crypto';

/** AES-256-GCM, with a fresh nonce for each value. */
export const nativeCrypto: Crypto = {
  newId: () => randomUUID(),

  async newKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('hex');
  },

  async cipherFor(hexKey) {
    const key = await AESEncryptionKey.import(hexKey, 'hex');
    return {
      async seal(text) {
        const sealed = await aesEncryptAsync(new TextEncoder().encode(text), key);
        return sealed.combined('base64');
      },
      async open(sealed) {
        // The types also allow base64 here, but Android's module takes only bytes.
        const data = AESSealedData.fromCombined(toByteArray(sealed));
        return new TextDecoder().decode(await aesDecryptAsync(data, key));
      },
    };
  },
};
