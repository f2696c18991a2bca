import { useEffect, useState } from 'react';
import { useServices } from '../services/ServicesContext';

/** Returns the clock's time, read again every intervalMs and on returning to the foreground. */
export function useNow(intervalMs: number): number {
  const { clock, lifecycle } = useServices();
  const [reading, setReading] = useState(() => ({ now: clock.now() }));

  useEffect(() => {
    const readClock = (): void => setReading({ now: clock.now() });
    const cancelTimer = clock.setTimeout(readClock, intervalMs);
    const removeListener = lifecycle.addForegroundListener(readClock);
    return () => {
      cancelTimer();
      removeListener();
    };
  }, [clock, lifecycle, intervalMs, reading]);

  return reading.now;
}
