import Clock from 'lucide-react-native/icons/clock';
import { useEffect, useState, type ReactElement } from 'react';
import type { DevConnection } from '../devConnection';

const REFRESH_INTERVAL_MS = 1000;
const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const CLOCK_STEPS = [
  { label: '+15 min', durationMs: 15 * MINUTE_MS },
  { label: '+1 hour', durationMs: 60 * MINUTE_MS },
  { label: '+1 day', durationMs: DAY_MS },
  { label: '+1 week', durationMs: 7 * DAY_MS },
];
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  month: 'short',
  day: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
});

export function ClockCard({ connection }: { connection: DevConnection }): ReactElement {
  const { clock, sendCommand } = connection;
  const [timestamp, setTimestamp] = useState(clock.now);

  useEffect(
    () => clock.setTimeout(() => setTimestamp(clock.now()), REFRESH_INTERVAL_MS),
    [clock, timestamp],
  );

  return (
    <section className="card" aria-label="Clock">
      <h2>
        <Clock size={18} aria-hidden /> Clock <time>{TIME_FORMAT.format(timestamp)}</time>
      </h2>
      <div className="button-row">
        {CLOCK_STEPS.map(({ label, durationMs }) => (
          <button
            key={label}
            className="button"
            onClick={() => sendCommand({ type: 'advanceClock', durationMs })}
          >
            {label}
          </button>
        ))}
      </div>
    </section>
  );
}
