import type { Mailer, MailMessage } from '../../server/src/mail/Mailer';

export interface RecordedEmail extends MailMessage {
  /** The sign-in link and its code, read from the message's text. */
  link: string;
  code: string;
}

export interface FakeMailer extends Mailer {
  /** Oldest first. */
  messages: RecordedEmail[];
  /** While false, sendMail rejects. */
  isReachable: boolean;
  getLastMessage(recipient: string): RecordedEmail;
}

/** Records messages instead of sending them. */
export function createFakeMailer(onMessage?: (message: RecordedEmail) => void): FakeMailer {
  const mailer: FakeMailer = {
    messages: [],
    isReachable: true,

    sendMail(message: MailMessage): Promise<void> {
      if (!mailer.isReachable) {
        return Promise.reject(new Error('The fake mail server is unreachable'));
      }
      const [link = '', code = ''] = /\S+#code=(\w+)/.exec(message.text) ?? [];
      const recordedEmail = { ...message, link, code };
      mailer.messages.push(recordedEmail);
      onMessage?.(recordedEmail);
      return Promise.resolve();
    },

    getLastMessage(recipient: string): RecordedEmail {
      const address = recipient.trim().toLowerCase();
      const message = mailer.messages.filter(({ to }) => to === address).pop();
      if (!message) {
        throw new Error(`No message was sent to recipient ${address}`);
      }
      return message;
    },
  };
  return mailer;
}
