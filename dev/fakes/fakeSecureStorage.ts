import type { SecureStorage } from '../../app/services/SecureStorage';

export interface FakeSecureStorage extends SecureStorage {
  secrets: Map<string, string>;
  /** While the keychain is locked, every call rejects. */
  setLocked(isLocked: boolean): void;
}

export function createFakeSecureStorage(): FakeSecureStorage {
  const secrets = new Map<string, string>();
  let isLocked = false;

  function getUnlockedSecrets(): Map<string, string> {
    if (isLocked) {
      throw new Error('The keychain is locked');
    }
    return secrets;
  }

  return {
    secrets,
    readSecret: async (key) => getUnlockedSecrets().get(key) ?? null,
    async writeSecret(key, secret) {
      getUnlockedSecrets().set(key, secret);
    },
    async deleteSecret(key) {
      getUnlockedSecrets().delete(key);
    },
    setLocked(nextIsLocked) {
      isLocked = nextIsLocked;
    },
  };
}
