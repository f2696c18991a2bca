import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import type { DevPush } from '../../devProtocol';
import { getDeviceWindow } from './devices';

const VISIBLE_PUSH_COUNT = 3;

function openAlertOnPhone(): void {
  getDeviceWindow('phone').services?.push.openAlert();
}

export function PushesCard({ pushes }: { pushes: DevPush[] }): ReactElement {
  const visibleEntries = [...pushes.entries()].slice(-VISIBLE_PUSH_COUNT).reverse();
  return (
    <section className="card" aria-label="Pushes">
      <h2>
        <Bell size={18} aria-hidden /> Pushes
      </h2>
      {pushes.length === 0 && <p>Send a menu, and its pushes are listed here.</p>}
      {visibleEntries.map(([index, { alertText }]) => (
        <article key={index} className="message">
          <div>
            <h3>{alertText ?? 'Silent push'}</h3>
            <p>{alertText === null ? 'To the tablet' : 'To the phone'}</p>
          </div>
          {alertText !== null && (
            <button className="button" onClick={openAlertOnPhone}>
              Open
            </button>
          )}
        </article>
      ))}
    </section>
  );
}
