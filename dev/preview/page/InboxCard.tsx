import Mail from 'lucide-react-native/icons/mail';
import type { MouseEvent, ReactElement } from 'react';
import { DEMO_EMAIL_DOMAIN, type DevEmail } from '../../devProtocol';
import { getDeviceWindow } from './devices';

const VISIBLE_EMAIL_COUNT = 2;

function openLinkOnPhone(event: MouseEvent<HTMLAnchorElement>): void {
  event.preventDefault();
  getDeviceWindow('phone').services?.links.receiveUrl(event.currentTarget.href);
}

export function InboxCard({ emails }: { emails: DevEmail[] }): ReactElement {
  const visibleEmails = emails
    .filter(({ recipient }) => !recipient.endsWith(DEMO_EMAIL_DOMAIN))
    .slice(-VISIBLE_EMAIL_COUNT)
    .reverse();
  return (
    <section className="card" aria-label="Inbox">
      <h2>
        <Mail size={18} aria-hidden /> Inbox
      </h2>
      {visibleEmails.length === 0 && (
        <p>Ask for a sign-in link on the phone, and it arrives here.</p>
      )}
      {visibleEmails.map(({ recipient, signInCode, signInUrl }) => (
        <article key={signInUrl} className="message">
          <div>
            <h3 className="sign-in-code">{signInCode}</h3>
            <p>To {recipient}</p>
          </div>
          <a className="button" href={signInUrl} onClick={openLinkOnPhone}>
            Open link
          </a>
        </article>
      ))}
    </section>
  );
}
