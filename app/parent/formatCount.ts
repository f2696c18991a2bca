/** Returns "1 food" or "3 foods". noun is singular, and its plural must be regular. */
export function formatCount(count: number, noun: string): string {
  return count === 1 ? `1 ${noun}` : `${count} ${noun}s`;
}
