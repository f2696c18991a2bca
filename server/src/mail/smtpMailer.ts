import { createTransport } from 'nodemailer';
import { isLoopbackUrl } from '../settings/isLoopbackUrl';
import type { Mailer, MailMessage } from './Mailer';

const SENDER_NAME = 'Child Meal Menu';
const TIMEOUT_MS = 10_000;

export interface SmtpSettings {
  url: string;
  senderAddress: string;
}

interface SmtpError {
  code?: string;
  command?: string;
  responseCode?: number;
}

export function createSmtpMailer({ url, senderAddress }: SmtpSettings): Mailer {
  const transport = createTransport({
    url,
    // Without this, smtp:// sends sign-in codes in plain text if the server offers no STARTTLS.
    requireTLS: !isLoopbackUrl(url),
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  async function sendMail({ to, ...content }: MailMessage): Promise<void> {
    await transport
      .sendMail({
        ...content,
        from: { name: SENDER_NAME, address: senderAddress },
        // An object is one recipient, whereas a string is parsed as a list.
        to: { name: '', address: to },
        headers: { 'Auto-Submitted': 'auto-generated' },
      })
      .catch(({ code, command, responseCode }: SmtpError) => {
        // The original message quotes the server's reply, which often holds the recipient.
        throw new Error(`SMTP delivery failed: ${JSON.stringify({ code, command, responseCode })}`);
      });
  }

  return { sendMail };
}
