import type { SecureStorage } from '../../../app/services/SecureStorage';

/** Keeps secrets in localStorage, unencrypted. namespace separates the devices of one origin. */
export function createLocalSecureStorage(namespace: string): SecureStorage {
  const keyPrefix = `${namespace}/secrets/`;
  return {
    readSecret: async (key) => localStorage.getItem(keyPrefix + key),
    writeSecret: async (key, secret) => localStorage.setItem(keyPrefix + key, secret),
    deleteSecret: async (key) => localStorage.removeItem(keyPrefix + key),
  };
}
