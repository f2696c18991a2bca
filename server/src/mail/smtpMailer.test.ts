import { addCleanup } from '../../../test/cleanup';
import { startSmtpServer } from '../../../test/server/smtpServer';
import { createSignInEmail } from '../session/signInEmail';
import { createSmtpMailer } from './smtpMailer';

const MESSAGE = createSignInEmail('https://menu.example.com', 'kim@example.com', 'BCDF2345');

async function startMailer(options = {}, buildUrl = (address: string) => `smtp://${address}`) {
  const smtp = await startSmtpServer(options);
  addCleanup(smtp.stop);
  const url = buildUrl(smtp.address);
  return { smtp, mailer: createSmtpMailer({ url, senderAddress: 'sign-in@example.com' }) };
}

test('the sign-in email arrives with its link in both text and HTML', async () => {
  const { smtp, mailer } = await startMailer();

  await mailer.sendMail(MESSAGE);

  expect(smtp.inbox.messages).toMatchObject([
    {
      to: 'kim@example.com',
      subject: 'Sign in to Child Meal Menu',
      link: 'https://menu.example.com/sign-in#code=BCDF2345',
      html: expect.stringContaining('https://menu.example.com/sign-in#code=BCDF2345'),
    },
  ]);
});

test('the sender is the product at the configured address', async () => {
  const { smtp, mailer } = await startMailer();

  await mailer.sendMail(MESSAGE);

  expect(smtp.emails[0].from).toEqual({ name: 'Child Meal Menu', address: 'sign-in@example.com' });
});

test('the credentials in the URL authenticate the mailer', async () => {
  const onAuth = jest.fn((_credentials, _session, done) => done(null, { user: 'mailer' }));
  const { mailer } = await startMailer({ onAuth }, (address) => `smtp://mailer:p%40ss@${address}`);

  await mailer.sendMail(MESSAGE);

  expect(onAuth.mock.calls[0][0]).toMatchObject({ username: 'mailer', password: 'p@ss' });
});

test('a refusal is reported without the address of the recipient', async () => {
  const { mailer } = await startMailer({
    onRcptTo: ({ address }, _session, done) => done(new Error(`No mailbox for ${address}`)),
  });

  await expect(mailer.sendMail(MESSAGE)).rejects.toEqual(
    new Error('SMTP delivery failed: {"code":"EENVELOPE","command":"RCPT TO","responseCode":550}'),
  );
});

test('a server that refuses the connection fails the delivery', async () => {
  const { mailer } = await startMailer({ onConnect: (_session, done) => done(new Error('Busy')) });

  await expect(mailer.sendMail(MESSAGE)).rejects.toThrow('SMTP delivery failed');
});
