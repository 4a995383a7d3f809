export interface Cipher {
  seal(text: string): Promise<string>;
  /** Rejects if the key is wrong or the text was altered. */
  open(sealed: string): Promise<string>;
  /** Gives base64. */
  sealBytes(bytes: Uint8Array): Promise<string>;
  openBytes(sealed: string): Promise<Uint8Array>;
}

export interface Crypto {
  newId(): string;
  newKey(): Promise<string>;
  cipherFor(key: string): Promise<Cipher>;
}
