import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Calls callback once after delayMs. The result cancels it. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
}
