import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';
import { useSyncExternalStore, type ReactElement } from 'react';
import type { DevConnection } from '../devConnection';
import { resetDevices } from '../deviceStorage';
import logoUrl from '../favicon.svg';
import { BillingCard } from './BillingCard';
import { ClockCard } from './ClockCard';
import { DeviceControls } from './DeviceControls';
import { DeviceFrame } from './DeviceFrame';
import { DEVICE_NAMES, restartDevice } from './devices';
import { InboxCard } from './InboxCard';
import { PushesCard } from './PushesCard';

async function resetPreview(nextState: 'demo' | 'fresh'): Promise<void> {
  await resetDevices(nextState);
  DEVICE_NAMES.forEach(restartDevice);
}

export function PreviewPage({ connection }: { connection: DevConnection }): ReactElement {
  const { emails, pushes } = useSyncExternalStore(connection.addListener, connection.getState);
  return (
    <div className="page">
      <header>
        <img src={logoUrl} alt="" width={52} height={52} />
        <div className="titles">
          <h1>Child Meal Menu</h1>
          <p>Send a menu from the phone, then choose on the tablet.</p>
        </div>
        <button className="button" onClick={() => void resetPreview('demo')}>
          <Users size={18} aria-hidden /> Reset demo
        </button>
        <button className="button primary" onClick={() => void resetPreview('fresh')}>
          <Sparkles size={18} aria-hidden /> Start fresh
        </button>
      </header>
      <main>
        {DEVICE_NAMES.map((name) => (
          <DeviceFrame key={name} deviceName={name} />
        ))}
      </main>
      <aside aria-label="Preview controls">
        <section className="card" aria-label="Devices">
          {DEVICE_NAMES.map((name) => (
            <DeviceControls key={name} deviceName={name} />
          ))}
        </section>
        <ClockCard connection={connection} />
        <BillingCard />
        <InboxCard emails={emails} />
        <PushesCard pushes={pushes} />
      </aside>
    </div>
  );
}
