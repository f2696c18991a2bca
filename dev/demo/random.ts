/** Returns a number from 0 up to, but excluding, 1. */
export type GetRandom = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator. seed must be a positive integer. */
export function createRandom(seed: number): GetRandom {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}

/** Returns up to count random items, in their original order. */
export function sampleItems<Item>(
  items: readonly Item[],
  count: number,
  getRandom: GetRandom,
): Item[] {
  const sample: Item[] = [];
  items.forEach((item, index) => {
    if (getRandom() < (count - sample.length) / (items.length - index)) sample.push(item);
  });
  return sample;
}
