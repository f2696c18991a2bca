/** Returns the next number of a seeded sequence, from `minimum` (default 0) to `maximum` (default 1). */
export type Random = (minimum?: number, maximum?: number) => number;

const SEED = 7;

/** Creates a linear congruential generator, so that a food always produces the same picture. */
export function createRandom(): Random {
  let state = SEED;
  return (minimum = 0, maximum = 1) => {
    state = (state * 1664525 + 1013904223) % 2 ** 32;
    return minimum + ((maximum - minimum) * state) / 2 ** 32;
  };
}
