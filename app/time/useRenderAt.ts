import { useEffect, useReducer } from 'react';
import { useServices } from '../services/ServicesContext';

/** Renders again at timestamp, and on returning to the foreground, since timers pause in sleep. */
export function useRenderAt(timestamp: number | null): void {
  const { clock, lifecycle } = useServices();
  const [renderCount, requestRender] = useReducer((count: number) => count + 1, 0);

  useEffect(() => lifecycle.addForegroundListener(() => requestRender()), [lifecycle]);

  // renderCount sets the timer again if it fired before the clock reached timestamp.
  useEffect(
    () =>
      timestamp === null ? undefined : clock.setTimeout(requestRender, timestamp - clock.now()),
    [clock, timestamp, renderCount],
  );
}
