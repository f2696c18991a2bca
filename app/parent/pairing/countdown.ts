/** Formats remainingMs as minutes and seconds, such as "14:32". */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.floor(remainingMs / 1000);
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
