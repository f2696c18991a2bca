/** PostgreSQL notification channels. The payload of each is a family id. */
export const FAMILY_CHANGED_CHANNEL = 'family_changed';
export const DEVICE_REVOKED_CHANNEL = 'device_revoked';
