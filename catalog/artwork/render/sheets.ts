import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { mapRange } from '../kit/geometry';
import { createRandom } from '../kit/random';
import { CATALOG_DIRECTORY, getImagePath, readCatalogEntries } from './catalogFiles';
import { getBottom, layOutGrid, writeCells, type Tile } from './grid';

const SHEET_DIRECTORY = path.join(CATALOG_DIRECTORY, 'artwork', 'sheets');
const LARGE_SIZE = 396;
const THUMBNAIL_SIZE = 96;
const FOODS_PER_CONTACT_SHEET = 16;
const FOODS_PER_BLIND_SHEET = 64;

function createTiles(foodIds: string[]): Tile[] {
  const tileColors = new Map(readCatalogEntries().map(({ id, tileColor }) => [id, tileColor]));
  return foodIds.map((foodId) => ({
    label: foodId,
    imagePath: getImagePath(foodId),
    tileColor: tileColors.get(foodId) ?? 'sky',
  }));
}

function splitIntoPages(tiles: Tile[], pageSize: number): Tile[][] {
  return mapRange(Math.ceil(tiles.length / pageSize), (index) =>
    tiles.slice(index * pageSize, (index + 1) * pageSize),
  );
}

/** Writes sheet-<n>.png: each food large with its id, then again as a thumbnail. */
export async function writeContactSheets(foodIds: string[]): Promise<void> {
  await mkdir(SHEET_DIRECTORY, { recursive: true });
  const pages = splitIntoPages(createTiles(foodIds), FOODS_PER_CONTACT_SHEET);
  for (const [index, tiles] of pages.entries()) {
    const largeCells = layOutGrid(tiles, LARGE_SIZE);
    const unlabelledTiles = tiles.map((tile) => ({ ...tile, label: '' }));
    const thumbnailCells = layOutGrid(unlabelledTiles, THUMBNAIL_SIZE, getBottom(largeCells));
    const sheetPath = path.join(SHEET_DIRECTORY, `sheet-${index + 1}.png`);
    await writeCells(sheetPath, [...largeCells, ...thumbnailCells]);
    console.log(`Wrote ${sheetPath}`);
  }
}

/** Writes blind-<n>.png, with shuffled and numbered thumbnails, and the answers in blind-key.txt. */
export async function writeBlindSheets(foodIds: string[]): Promise<void> {
  await mkdir(SHEET_DIRECTORY, { recursive: true });
  const random = createRandom();
  const shuffledIds = foodIds
    .map((foodId) => ({ foodId, rank: random() }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ foodId }) => foodId);
  const numberedTiles = createTiles(shuffledIds).map((tile, index) => ({
    ...tile,
    label: String(index + 1),
  }));
  for (const [index, tiles] of splitIntoPages(numberedTiles, FOODS_PER_BLIND_SHEET).entries()) {
    await writeCells(
      path.join(SHEET_DIRECTORY, `blind-${index + 1}.png`),
      layOutGrid(tiles, THUMBNAIL_SIZE),
    );
  }
  const answers = shuffledIds.map((foodId, index) => `${index + 1} ${foodId}\n`);
  await writeFile(path.join(SHEET_DIRECTORY, 'blind-key.txt'), answers);
}
