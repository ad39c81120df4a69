export interface SecretStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Calls `listener` when another browser tab changes `key`. Returns the unsubscribe function. */
  subscribe(key: string, listener: () => void): () => void;
}
