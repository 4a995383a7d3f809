import type { SecretName, SecureStore } from '../../src/services/secureStore/secureStore';
import type { FileStorage, Storage } from '../../src/services/storage/storage';

/** A plain object in tests, and the tab's `sessionStorage` in the preview. */
type Items = Record<string, string>;

export class StandInStorage implements Storage {
  isFull = false;

  constructor(readonly items: Items = {}) {}

  keys(): Promise<string[]> {
    return Promise.resolve(Object.keys(this.items));
  }

  read(keys: string[]): Promise<[string, string | null][]> {
    return Promise.resolve(keys.map((key) => [key, this.items[key] ?? null]));
  }

  write(items: [string, string][]): Promise<void> {
    if (this.isFull) return Promise.reject(new Error('The disk is full'));
    for (const [key, value] of items) this.items[key] = value;
    return Promise.resolve();
  }

  remove(keys: string[]): Promise<void> {
    for (const key of keys) delete this.items[key];
    return Promise.resolve();
  }
}

export class StandInFileStorage implements FileStorage {
  constructor(readonly items: Items = {}) {}

  read(name: string): Promise<string> {
    const base64 = this.items[name];
    return base64 ? Promise.resolve(base64) : Promise.reject(new Error('There is no such file'));
  }

  write(name: string, base64: string): Promise<void> {
    this.items[name] = base64;
    return Promise.resolve();
  }

  remove(name: string): Promise<void> {
    delete this.items[name];
    return Promise.resolve();
  }

  async removeAll(): Promise<void> {
    for (const name of Object.keys(this.items)) await this.remove(name);
  }
}

export class StandInSecureStore implements SecureStore {
  /** These fail until they are removed, as when Android's keystore has lost their key. */
  readonly unreadable = new Set<SecretName>();

  constructor(readonly items: Items = {}) {}

  get(name: SecretName): Promise<string | null> {
    if (this.unreadable.has(name)) return Promise.reject(new Error('Decryption failed'));
    return Promise.resolve(this.items[name] ?? null);
  }

  set(name: SecretName, value: string): Promise<void> {
    this.items[name] = value;
    return Promise.resolve();
  }

  remove(name: SecretName): Promise<void> {
    this.unreadable.delete(name);
    delete this.items[name];
    return Promise.resolve();
  }
}
