import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStorage } from '../services/SecureStorage';

/** A push can wake a locked device, so neither platform requires authentication for a read. */
const PROTECTION_OPTIONS = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

export const secureStorage: SecureStorage = {
  async readSecret(key) {
    const entry = await getGenericPassword({ service: key });
    return entry ? entry.password : null;
  },
  async writeSecret(key, secret) {
    const result = await setGenericPassword(key, secret, { ...PROTECTION_OPTIONS, service: key });
    if (!result) throw new Error(`setGenericPassword returned false for key ${key}`);
  },
  async deleteSecret(key) {
    await resetGenericPassword({ service: key });
  },
};
