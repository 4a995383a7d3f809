export interface Cipher {
  seal(text: string): Promise<string>;
  /** Rejects if the key is wrong or the text was altered. */
  open(sealed: string): Promise<string>;
}

export interface Crypto {
  newId(): string;
  newKey(): Promise<string>;
  cipherFor(key: string): Promise<Cipher>;
}
