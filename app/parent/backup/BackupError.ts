export type BackupErrorCode = 'truncated' | 'damaged' | 'foreign' | 'newerFormat' | 'tooLarge';

/** A fault of the backup file itself, as opposed to a failure of the device's storage. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
