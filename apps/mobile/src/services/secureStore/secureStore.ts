export type SecretName = 'sessionToken' | 'retiredToken' | 'storageKey';

export interface SecureStore {
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
