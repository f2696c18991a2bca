import { useCallback, useState } from 'react';
import { useServices } from '../services/ServicesContext';
import { getPeriodEnd } from './period';
import { useRenderAt } from './useRenderAt';

/** Returns a flag that clears itself durationMs after it was last set, and its setter. */
export function useTimedFlag(durationMs: number): [boolean, (isSet: boolean) => void] {
  const { clock } = useServices();
  const [startedAt, setStartedAt] = useState<number | null>(null);
  const endsAt = getPeriodEnd(startedAt, durationMs, clock.now());
  useRenderAt(endsAt);
  const setFlag = useCallback(
    (isSet: boolean) => setStartedAt(isSet ? clock.now() : null),
    [clock],
  );
  return [endsAt !== null, setFlag];
}
