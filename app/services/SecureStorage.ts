/** The keychain or keystore. Its contents stay on this device and out of backups. */
export interface SecureStorage {
  /** Returns null if key has no secret, and rejects if the keychain cannot be read. */
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, secret: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}
