export const CHOICES_ALERT_TEXT = 'Choices are ready';

/** choicesReady is an alert for a parent. menuSent is a silent push that makes the tablet sync. */
export type PushType = 'choicesReady' | 'menuSent';

export interface PushMessage {
  token: string;
  type: PushType;
  sentMenuId: string;
}

export type PushResult =
  | { status: 'delivered' }
  /** The provider no longer knows the token. */
  | { status: 'unregistered' }
  /** The provider will never accept this message. */
  | { status: 'rejected'; reason: string }
  | { status: 'unavailable'; reason: string; retryAfterMs?: number };

export interface Notifier {
  /** A rejected promise is treated as the status unavailable. */
  sendPush(message: PushMessage): Promise<PushResult>;
}
