export const REPEAT_TAP_WINDOW_MS = 400;

/** A negative interval means that the clock was set back, and is not a repeat. */
export function isRepeatTap(previousTapAt: number | null, tapAt: number): boolean {
  if (previousTapAt === null) {
    return false;
  }
  const intervalMs = tapAt - previousTapAt;
  return intervalMs >= 0 && intervalMs < REPEAT_TAP_WINDOW_MS;
}
