import type { Food } from '@child-meal-menu/contracts/food';
import type { Texture } from '@child-meal-menu/contracts/tags';

const TEXTURE_PROBABILITIES: Record<Texture, number> = {
  crunchy: 0.8,
  crispy: 0.7,
  smooth: 0.55,
  soft: 0.5,
  chewy: 0.2,
  mixed: 0.1,
};
const UNTAGGED_PROBABILITY = 0.3;
const NEW_FOOD_PROBABILITY = 0.7;

/** The child first chose each of these foods about this many days ago. */
const DAYS_SINCE_FIRST_CHOICE: Record<string, number> = { strawberries: 22, 'cheese-pizza': 14 };
const DROPPED_FOOD = { id: 'yogurt-cup', daysAgo: 20 };

/** Returns how likely the generated child was to want food, daysAgo days before today. */
export function getChoiceProbability(food: Food, daysAgo: number): number {
  if (food.color === 'green') return 0;
  if (food.id === DROPPED_FOOD.id && daysAgo <= DROPPED_FOOD.daysAgo) return 0;
  const firstChoiceDaysAgo = DAYS_SINCE_FIRST_CHOICE[food.id];
  if (firstChoiceDaysAgo) return daysAgo <= firstChoiceDaysAgo ? NEW_FOOD_PROBABILITY : 0;
  const [mainTexture] = food.textures;
  return mainTexture ? TEXTURE_PROBABILITIES[mainTexture] : UNTAGGED_PROBABILITY;
}
