import type { Clock } from '../services/Clock';

export const clock: Clock = {
  now: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
