import type { z } from 'zod';
import type { Cipher } from '../crypto/crypto';
import type { DeviceServices } from '../deviceServices';
import { Turns } from '../turns';

const INSTALLED_MARKER = 'installed';

interface Opened<Value> {
  values: Value[];
  /** `json` has another shape than was asked for, or is undefined if it could not be decrypted. */
  unreadable: { name: string; json: unknown }[];
}

/** JSON and files on disk, encrypted with a key that stays in the secure store. */
export class Vault {
  private cipher?: Cipher;
  private readonly turns = new Turns();

  constructor(
    private readonly device: Pick<
      DeviceServices,
      'crypto' | 'fileStorage' | 'secureStore' | 'storage'
    >
  ) {}

  /** Whether `unlock` would find its key, and so would neither erase nor make one. */
  async hasKey(): Promise<boolean> {
    return (await this.isInstalled()) && (await this.device.secureStore.get('storageKey')) !== null;
  }

  async unlock(): Promise<void> {
    const { crypto, secureStore, storage } = this.device;
    // iOS keeps the secure store when an app is deleted, so a fresh install has to empty it.
    if (!(await this.isInstalled())) {
      await secureStore.remove('sessionToken');
      await secureStore.remove('storageKey');
      await storage.write([[INSTALLED_MARKER, 'yes']]);
    }

    let key = await secureStore.get('storageKey');
    if (key === null) {
      key = await crypto.newKey();
      await secureStore.set('storageKey', key);
    }
    this.cipher = await crypto.cipherFor(key);
  }

  /** For a key that cannot be read. It goes first, so that nothing is lost if the phone will not let it go. */
  async destroy(): Promise<void> {
    const { fileStorage, secureStore, storage } = this.device;
    await secureStore.remove('storageKey');
    await fileStorage.removeAll();
    await storage.remove([...(await storage.keys())]);
  }

  write(items: [name: string, value: unknown][]): Promise<void> {
    return this.inTurn(async (cipher) => {
      const sealed = items.map(async ([name, value]): Promise<[string, string]> => [
        name,
        await cipher.seal(JSON.stringify(value)),
      ]);
      await this.device.storage.write(await Promise.all(sealed));
    });
  }

  /** Ignores a failed write, so that the app works with a full disk. Only for data that is safe to lose. */
  writeIfRoom(items: [name: string, value: unknown][]): void {
    this.write(items).catch(() => undefined);
  }

  /** Skips a value that cannot be decrypted or has another shape, and leaves it on disk. */
  async readAll<Value>(prefix: string, schema: z.ZodType<Value>): Promise<Value[]> {
    return (await this.openAll(prefix, schema)).values;
  }

  /** Like `readAll`, but also returns the values that cannot be read. */
  openAll<Value>(prefix: string, schema: z.ZodType<Value>): Promise<Opened<Value>> {
    return this.inTurn(async (cipher) => {
      const stored = await this.device.storage.read(await this.namesUnder(prefix));
      const items = await Promise.all(
        stored.map(async ([name, sealed]) => ({ name, json: await jsonIn(cipher, sealed ?? '') }))
      );
      const opened: Opened<Value> = { values: [], unreadable: [] };
      for (const item of items) {
        const parsed = schema.safeParse(item.json);
        if (parsed.success) opened.values.push(parsed.data);
        else opened.unreadable.push(item);
      }
      return opened;
    });
  }

  remove(names: string[]): Promise<void> {
    return this.inTurn(() => this.device.storage.remove(names));
  }

  removeAll(prefix: string): Promise<void> {
    return this.inTurn(async () => this.device.storage.remove(await this.namesUnder(prefix)));
  }

  writeFile(name: string, bytes: Uint8Array): Promise<void> {
    return this.inTurn(async (cipher) =>
      this.device.fileStorage.write(name, await cipher.sealBytes(bytes))
    );
  }

  /** Rejects if the file is missing or cannot be decrypted. */
  readFile(name: string): Promise<Uint8Array> {
    return this.inTurn(async (cipher) =>
      cipher.openBytes(await this.device.fileStorage.read(name))
    );
  }

  removeFiles(names: string[]): Promise<void> {
    return this.inTurn(async () => {
      for (const name of names) await this.device.fileStorage.remove(name);
    });
  }

  /** Resolves once every write that was asked for has landed or failed. */
  untilWritten(): Promise<void> {
    return this.turns.take(() => Promise.resolve());
  }

  async namesUnder(prefix: string): Promise<string[]> {
    return (await this.device.storage.keys()).filter((name) => name.startsWith(prefix));
  }

  private async isInstalled(): Promise<boolean> {
    return (await this.device.storage.keys()).includes(INSTALLED_MARKER);
  }

  /** One at a time, in the order asked: a slow write must not land after a later removal. */
  private inTurn<Result>(work: (cipher: Cipher) => Promise<Result>): Promise<Result> {
    const { cipher } = this;
    if (!cipher) return Promise.reject(new Error('The vault is locked'));
    return this.turns.take(() => work(cipher));
  }
}

async function jsonIn(cipher: Cipher, sealed: string): Promise<unknown> {
  try {
    return JSON.parse(await cipher.open(sealed));
  } catch {
    return undefined;
  }
}
