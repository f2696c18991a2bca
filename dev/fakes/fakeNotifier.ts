import {
  CHOICES_ALERT_TEXT,
  type Notifier,
  type PushMessage,
  type PushResult,
} from '../../server/src/push/Notifier';

export interface RecordedPush extends PushMessage {
  /** The push as an iOS device receives it. */
  payload: { aps: { alert?: string; 'content-available'?: number }; sentMenuId: string };
}

export interface FakeNotifier extends Notifier {
  /** The delivered pushes, oldest first. */
  messages: RecordedPush[];
  /** Pushes to these tokens are not delivered. They get the result, or reject with the error. */
  failureByToken: Map<string, PushResult | Error>;
  getMessages(token: string): RecordedPush[];
}

/** Records pushes instead of sending them. */
export function createFakeNotifier(onMessage?: (message: RecordedPush) => void): FakeNotifier {
  const messages: RecordedPush[] = [];
  const failureByToken = new Map<string, PushResult | Error>();

  function sendPush(message: PushMessage): Promise<PushResult> {
    const failure = failureByToken.get(message.token);
    if (failure) {
      return failure instanceof Error ? Promise.reject(failure) : Promise.resolve(failure);
    }
    const aps =
      message.type === 'choicesReady' ? { alert: CHOICES_ALERT_TEXT } : { 'content-available': 1 };
    const recordedPush = { ...message, payload: { aps, sentMenuId: message.sentMenuId } };
    messages.push(recordedPush);
    onMessage?.(recordedPush);
    return Promise.resolve({ status: 'delivered' });
  }

  function getMessages(token: string): RecordedPush[] {
    return messages.filter((message) => message.token === token);
  }

  return { messages, failureByToken, sendPush, getMessages };
}
