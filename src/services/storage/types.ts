/** `setMany` and `removeMany` are each one transaction. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<string[]>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
