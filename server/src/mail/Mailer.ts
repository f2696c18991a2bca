export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects if the mail server did not accept message. The error is logged, so it holds no address. */
  sendMail(message: MailMessage): Promise<void>;
}
