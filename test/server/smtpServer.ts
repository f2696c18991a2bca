import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { createFakeMailer, type FakeMailer } from '../../dev/fakes/fakeMailer';
import { listenOnLoopback } from './listenOnLoopback';

interface TestSmtpServer {
  /** As host:port. */
  address: string;
  emails: Email[];
  /** Holds one message for each envelope recipient. */
  inbox: FakeMailer;
  stop(): Promise<void>;
}

/** A real SMTP server on loopback, without TLS. */
export async function startSmtpServer(options: SMTPServerOptions = {}): Promise<TestSmtpServer> {
  const emails: Email[] = [];
  const inbox = createFakeMailer();
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const email = await PostalMime.parse((await buffer(stream)).toString());
      const { subject = '', text = '', html = '' } = email;
      emails.push(email);
      for (const { address } of envelope.rcptTo) {
        await inbox.sendMail({ to: address, subject, text, html });
      }
      done();
    },
    ...options,
  });
  const address = await listenOnLoopback(smtpServer.server);
  return { address, emails, inbox, stop: () => new Promise((done) => smtpServer.close(done)) };
}
