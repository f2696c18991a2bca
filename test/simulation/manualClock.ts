import type { Clock } from '../../app/services/Clock';

export interface ManualClock extends Clock {
  /** Jumps forward, then fires each due timer in order of due time. */
  advanceTime(durationMs: number): void;
}

/** Returns a clock that moves only in advanceTime. */
export function createManualClock(startTimestamp: number): ManualClock {
  const timers = new Set<{ dueAt: number; callback: () => void }>();
  let now = startTimestamp;

  return {
    now: () => now,
    setTimeout(callback, delayMs) {
      const timer = { dueAt: now + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime(durationMs) {
      now += durationMs;
      for (const timer of [...timers].sort((left, right) => left.dueAt - right.dueAt)) {
        // delete returns false if an earlier callback has cancelled this timer.
        if (timer.dueAt <= now && timers.delete(timer)) timer.callback();
      }
    },
  };
}
