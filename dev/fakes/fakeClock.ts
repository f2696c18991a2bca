import type { Clock } from '../../app/services/Clock';

export interface FakeClock extends Clock {
  /** Jumps forward, as for a device that slept, then fires each due timer in order of due time. */
  advanceTime(durationMs: number): void;
  /** A paused clock moves only by advanceTime. On resuming, it catches up with the real time. */
  setPaused(isPaused: boolean): void;
  /** Returns how far this clock is ahead of the system clock while it is not paused. */
  getOffsetMs(): number;
  cancelTimers(): void;
}

interface Timer {
  dueAt: number;
  callback: () => void;
}

/** The largest delay of the system's setTimeout. A larger one would fire at once. */
const MAX_SYSTEM_DELAY_MS = 2 ** 31 - 1;

/** Returns a clock that starts at startTimestamp and runs in real time. */
export function createFakeClock(startTimestamp?: number): FakeClock {
  let offsetMs = startTimestamp === undefined ? 0 : startTimestamp - Date.now();
  let pausedAt: number | null = null;
  const timeoutByTimer = new Map<Timer, ReturnType<typeof setTimeout>>();

  function now(): number {
    return (pausedAt ?? Date.now()) + offsetMs;
  }

  function cancelTimer(timer: Timer): void {
    const timeout = timeoutByTimer.get(timer);
    if (timeout !== undefined) {
      clearTimeout(timeout);
      timeoutByTimer.delete(timer);
    }
  }

  function scheduleTimer(timer: Timer): void {
    const delayMs = Math.min(Math.max(timer.dueAt - now(), 0), MAX_SYSTEM_DELAY_MS);
    const timeout = setTimeout(() => fireOrRescheduleTimer(timer), delayMs);
    timeoutByTimer.set(timer, timeout);
  }

  function fireOrRescheduleTimer(timer: Timer): void {
    cancelTimer(timer);
    if (timer.dueAt <= now()) {
      timer.callback();
    } else {
      scheduleTimer(timer);
    }
  }

  function advanceTime(durationMs: number): void {
    offsetMs += durationMs;
    const timers = [...timeoutByTimer.keys()].sort((first, second) => first.dueAt - second.dueAt);
    for (const timer of timers) {
      // An earlier callback may have cancelled this timer.
      if (timeoutByTimer.has(timer)) {
        fireOrRescheduleTimer(timer);
      }
    }
  }

  return {
    now,
    setTimeout(callback, delayMs) {
      const timer = { dueAt: now() + delayMs, callback };
      scheduleTimer(timer);
      return () => cancelTimer(timer);
    },
    advanceTime,
    setPaused(isPaused) {
      pausedAt = isPaused ? Date.now() : null;
      advanceTime(0);
    },
    getOffsetMs: () => offsetMs,
    cancelTimers: () => [...timeoutByTimer.keys()].forEach(cancelTimer),
  };
}
