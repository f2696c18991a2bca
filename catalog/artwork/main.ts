// Usage: npm run artwork [-- food-id ...]
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Drawing } from './kit/drawing';
import { createRandom, type Random } from './kit/random';
import {
  CATALOG_DIRECTORY,
  getImagePath,
  listBaseNames,
  readCatalogEntries,
} from './render/catalogFiles';
import { isImageCurrent, writeImage } from './render/image';
import { writeContactSheet, type Tile } from './render/sheet';
import { formatSvg } from './render/svg';

type FoodModule = { drawFood: (random: Random) => Drawing };

const SHEET_DIRECTORY = path.join(CATALOG_DIRECTORY, 'artwork', 'sheets');
const FOODS_PER_SHEET = 16;

async function renderIfChanged(foodId: string): Promise<void> {
  const { drawFood } = (await import(`./foods/${foodId}.ts`)) as FoodModule;
  const svg = formatSvg(drawFood(createRandom()));
  if (!(await isImageCurrent(getImagePath(foodId), svg))) {
    console.log(`Rendering ${foodId}`);
    await writeImage(getImagePath(foodId), svg);
  }
}

async function writeSheets(foodIds: string[]): Promise<void> {
  const tileColors = new Map(readCatalogEntries().map(({ id, tileColor }) => [id, tileColor]));
  const tiles = foodIds.map((foodId): Tile => ({
    label: foodId,
    imagePath: getImagePath(foodId),
    tileColor: tileColors.get(foodId) ?? 'sky',
  }));
  await mkdir(SHEET_DIRECTORY, { recursive: true });
  for (let start = 0; start < tiles.length; start += FOODS_PER_SHEET) {
    const sheetPath = path.join(SHEET_DIRECTORY, `sheet-${start / FOODS_PER_SHEET + 1}.png`);
    await writeContactSheet(sheetPath, tiles.slice(start, start + FOODS_PER_SHEET));
    console.log(`Wrote ${sheetPath}`);
  }
}

const requestedIds = process.argv.slice(2);
const selectedIds = requestedIds.length > 0 ? requestedIds : listBaseNames('artwork/foods', '.ts');
for (const foodId of selectedIds) {
  await renderIfChanged(foodId);
}
await writeSheets(selectedIds);
