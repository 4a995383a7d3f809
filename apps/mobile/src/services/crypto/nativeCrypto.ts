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

    async function sealBytes(bytes: Uint8Array): Promise<string> {
      const sealed = await aesEncryptAsync(bytes, key);
      return sealed.combined('base64');
    }

    async function openBytes(sealed: string): Promise<Uint8Array> {
      // The types also allow base64 here, but Android's module takes only bytes.
      return aesDecryptAsync(AESSealedData.fromCombined(toByteArray(sealed)), key);
    }

    return {
      sealBytes,
      openBytes,
      seal: (text) => sealBytes(new TextEncoder().encode(text)),
      open: async (sealed) => new TextDecoder().decode(await openBytes(sealed)),
    };
  },
};
