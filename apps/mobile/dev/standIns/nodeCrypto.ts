import { randomBytes, randomUUID, subtle } from 'node:crypto';
import type { Crypto } from '../../src/services/crypto/crypto';

const NONCE_BYTES = 12;

/** The phone's cipher and layout (nonce, ciphertext, tag), from Node's own library. */
export const nodeCrypto: Crypto = {
  newId: () => randomUUID(),

  newKey: () => Promise.resolve(randomBytes(32).toString('hex')),

  async cipherFor(hexKey) {
    const key = await subtle.importKey('raw', Buffer.from(hexKey, 'hex'), 'AES-GCM', false, [
      'encrypt',
      'decrypt',
    ]);
    return {
      async seal(text) {
        const iv = randomBytes(NONCE_BYTES);
        const sealed = await subtle.encrypt({ name: 'AES-GCM', iv }, key, Buffer.from(text));
        return Buffer.concat([iv, Buffer.from(sealed)]).toString('base64');
      },
      async open(sealed) {
        const bytes = Buffer.from(sealed, 'base64');
        const iv = bytes.subarray(0, NONCE_BYTES);
        return Buffer.from(
          await subtle.decrypt({ name: 'AES-GCM', iv }, key, bytes.subarray(NONCE_BYTES))
        ).toString();
      },
    };
  },
};
