import CreditCard from 'lucide-react-native/icons/credit-card';
import { useEffect, useState, type ReactElement } from 'react';
import type { Subscription } from '../../../app/services/Billing';
import type { FakeBilling } from '../../fakes/fakeBilling';
import { readOfflineSetting, writeOfflineSetting } from '../offlineSetting';
import { getDeviceWindow } from './devices';

const POLL_INTERVAL_MS = 300;
const STATUS_OPTIONS = [
  { status: 'none', label: 'Free' },
  { status: 'trial', label: 'Trial' },
  { status: 'active', label: 'Active' },
  { status: 'expired', label: 'Expired' },
] as const;

/** Returns undefined while the phone restarts. */
function getBilling(): FakeBilling | undefined {
  return getDeviceWindow('phone').services?.billing;
}

export function BillingCard(): ReactElement {
  const [currentStatus, setCurrentStatus] = useState<Subscription['status']>();
  const [isOffline, setIsOffline] = useState(() => readOfflineSetting('store'));

  // Polled, because the status also changes with the clock and when the devices are reset.
  useEffect(() => {
    const readStatus = (): void => void getBilling()?.getStatus().then(setCurrentStatus);
    const interval = setInterval(readStatus, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, []);

  function toggleOffline(): void {
    setIsOffline(!isOffline);
    writeOfflineSetting('store', !isOffline);
    getBilling()?.setConnection(isOffline ? 'reachable' : 'unreachable');
  }

  return (
    <section className="card" aria-label="Subscription">
      <div className="device-controls">
        <h2>
          <CreditCard size={18} aria-hidden /> Subscription
        </h2>
        <label className="switch">
          Store reachable
          <input type="checkbox" role="switch" checked={!isOffline} onChange={toggleOffline} />
        </label>
        <div className="button-row">
          {STATUS_OPTIONS.map(({ status, label }) => (
            <button
              key={status}
              className={status === currentStatus ? 'button primary' : 'button'}
              aria-pressed={status === currentStatus}
              onClick={() => void getBilling()?.setStatus(status)}
            >
              {label}
            </button>
          ))}
        </div>
      </div>
    </section>
  );
}
