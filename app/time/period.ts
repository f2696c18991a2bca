/** Returns the end of the period if now is inside it. A clock that was set back is outside it. */
export function getPeriodEnd(start: number | null, durationMs: number, now: number): number | null {
  return start !== null && now >= start && now < start + durationMs ? start + durationMs : null;
}
