import { readFile } from 'node:fs/promises';
import type { TileColor } from '@child-meal-menu/contracts/food';
import sharp from 'sharp';

export type Tile = { label: string; imagePath: string; tileColor: TileColor };
type Cell = Tile & { left: number; top: number; size: number };

const TILE_FILLS: Record<TileColor, string> = {
  cream: '#FBEFDC',
  mint: '#E3F1E7',
  sky: '#E3EDF9',
  rose: '#F9E6EA',
  lilac: '#ECE7F8',
};
const SHEET_WIDTH = 1604;
const GAP = 4;
const LABEL_HEIGHT = 22;

export function layOutGrid(tiles: Tile[], size: number, top = GAP): Cell[] {
  const columnCount = Math.floor(SHEET_WIDTH / (size + GAP));
  return tiles.map((tile, index) => ({
    ...tile,
    size,
    left: GAP + (index % columnCount) * (size + GAP),
    top: top + Math.floor(index / columnCount) * (size + LABEL_HEIGHT + GAP),
  }));
}

export function getBottom(cells: Cell[]): number {
  return Math.max(...cells.map(({ top, size }) => top + size + LABEL_HEIGHT + GAP));
}

export async function writeCells(sheetPath: string, cells: Cell[]): Promise<void> {
  const backgrounds = cells.map(
    ({ left, top, size, tileColor, label }) =>
      `<rect x="${left}" y="${top}" width="${size}" height="${size}" rx="${size / 12}" fill="${TILE_FILLS[tileColor]}"/>` +
      `<text x="${left + size / 2}" y="${top + size + 17}">${label}</text>`,
  );
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" width="${SHEET_WIDTH}" height="${getBottom(cells)}" font-family="sans-serif" font-size="18" text-anchor="middle">` +
    `<rect width="100%" height="100%" fill="#fff"/>${backgrounds.join('')}</svg>`;
  const pictures = await Promise.all(
    cells.map(async ({ imagePath, left, top, size }) => {
      const input = await sharp(await readFile(imagePath))
        .resize(size)
        .png()
        .toBuffer();
      return { input, left, top };
    }),
  );
  await sharp(Buffer.from(svg)).composite(pictures).toFile(sheetPath);
}
