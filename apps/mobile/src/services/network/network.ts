export interface Network {
  /** Returns a function that stops the watching. */
  watch(onChange: (isOnline: boolean) => void): () => void;
}
