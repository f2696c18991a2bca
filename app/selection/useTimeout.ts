import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../services/ServicesContext';

/** Calls callback once, delayMs after delayMs last changed. null cancels the timer. */
export function useTimeout(callback: () => void, delayMs: number | null): void {
  const { clock } = useServices();
  const handleTimeout = useEffectEvent(callback);

  useEffect(
    () => (delayMs === null ? undefined : clock.setTimeout(() => handleTimeout(), delayMs)),
    [clock, delayMs],
  );
}
