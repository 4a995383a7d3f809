/** Plain text on the phone's disk. The app writes to it only through the vault. */
export interface Storage {
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<readonly (readonly [key: string, value: string | null])[]>;
  write(items: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}
