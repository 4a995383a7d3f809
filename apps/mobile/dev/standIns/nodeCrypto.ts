import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import type { Crypto } from '../../src/services/crypto/crypto';

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/**
 * The phone's cipher and layout (nonce, ciphertext, tag), from Node's own library. It waits for no
 * other thread, so what a test has seen on screen is on disk by the time it restarts the app.
 */
export const nodeCrypto: Crypto = {
  newId: () => randomUUID(),

  newKey: () => Promise.resolve(randomBytes(32).toString('hex')),

  cipherFor(hexKey) {
    const key = Buffer.from(hexKey, 'hex');
    return Promise.resolve({
      seal: (text) => Promise.resolve(seal(key, text)),
      open: (sealed) => new Promise((resolve) => resolve(open(key, sealed).toString())),
      sealBytes: (bytes) => Promise.resolve(seal(key, bytes)),
      openBytes: (sealed) => new Promise((resolve) => resolve(open(key, sealed))),
    });
  },
};

function seal(key: Buffer, content: string | Uint8Array): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv('aes-256-gcm', key, nonce);
  const parts = [nonce, cipher.update(content), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

function open(key: Buffer, sealed: string): Buffer {
  const bytes = Buffer.from(sealed, 'base64');
  const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(0, NONCE_BYTES));
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const parts = [decipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), decipher.final()];
  return Buffer.concat(parts);
}
