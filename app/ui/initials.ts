/** The font size, relative to the side of the tile. */
export const INITIALS_SIZE_RATIO = 0.36;

export function getInitials(name: string): string {
  const words = name.normalize().trim().split(/\s+/, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
