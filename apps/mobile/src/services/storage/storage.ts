/** Plain text on the phone's disk. Anything personal is written through the vault. */
export interface Storage {
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<readonly (readonly [key: string, value: string | null])[]>;
  write(items: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** Like `Storage`, for values that are too large for it. */
export interface FileStorage {
  /** Rejects if there is no such file. */
  read(name: string): Promise<string>;
  write(name: string, base64: string): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}
