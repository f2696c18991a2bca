export interface Logger {
  /** Records a failure that the app has recovered from. message holds no personal data. */
  logError(message: string, error: unknown): void;
}
