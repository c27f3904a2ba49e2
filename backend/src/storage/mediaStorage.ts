/** Stores immutable files by key, such as `avatars/<uuid>.jpg`. */
export interface MediaStorage {
  /** Throws `storage_unavailable` if the file cannot be written. */
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Returns null if `key` does not exist. */
  readFile(key: string): Promise<Buffer | null>;
  /** Succeeds if `key` does not exist. */
  deleteFile(key: string): Promise<void>;
}
