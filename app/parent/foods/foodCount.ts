export function formatFoodCount(count: number): string {
  return count === 1 ? '1 food' : `${count} foods`;
}
