/** Persistent string storage. Each call is atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** Every key that holds one user's data starts with this prefix, so signing out can remove them all. */
export function getUserKeyPrefix(uid: string): string {
  return `user/${uid}/`;
}

/** Returns undefined for missing or corrupt text. */
export function parseStoredJson(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}
