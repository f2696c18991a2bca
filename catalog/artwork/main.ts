// Usage: npm run artwork [-- food-id ...]
import type { Drawing } from './kit/drawing';
import { createRandom, type Random } from './kit/random';
import { getImagePath, listBaseNames } from './render/catalogFiles';
import { isImageCurrent, writeImage } from './render/image';
import { listIndexedFoodIds, writeImageIndex } from './render/imageIndex';
import { writeBlindSheets, writeContactSheets } from './render/sheets';
import { formatSvg } from './render/svg';
import { writeThumbnailAtlas } from './render/thumbnailAtlas';

type FoodModule = { drawFood: (random: Random) => Drawing };

async function renderChangedFoods(foodIds: string[]): Promise<void> {
  for (const foodId of foodIds) {
    const { drawFood } = (await import(`./foods/${foodId}.ts`)) as FoodModule;
    const svg = formatSvg(drawFood(createRandom()));
    if (!(await isImageCurrent(getImagePath(foodId), svg))) {
      console.log(`Rendering ${foodId}`);
      await writeImage(getImagePath(foodId), svg);
    }
  }
}

const requestedIds = process.argv.slice(2);
const isFullRun = requestedIds.length === 0;
const selectedIds = isFullRun ? listBaseNames('artwork/foods', '.ts') : requestedIds;
await renderChangedFoods(selectedIds);
await writeContactSheets(selectedIds);
if (isFullRun) {
  await writeBlindSheets(selectedIds);
  await writeImageIndex();
  await writeThumbnailAtlas(listIndexedFoodIds());
}
