import { LIBRARY_IMAGES } from '@child-meal-menu/catalog/images';
import { THUMBNAIL_ATLAS, THUMBNAIL_RECTS } from '@child-meal-menu/catalog/thumbnails';
import type { Food, FoodImage } from '@child-meal-menu/contracts/food';
import {
  ClipOp,
  FilterMode,
  MipmapMode,
  Skia,
  type SkImage,
  type SkRect,
} from '@shopify/react-native-skia';
import type { DeviceResources } from '../../../sync/syncEngine';
import { LIGHT_THEME } from '../../../ui/theme';
import { createStepCounter, type ProgressListener } from '../../backup/progress';
import type { Insights } from '../../insights/insightsAggregator';
import { renderJpeg } from '../../renderJpeg';
import { getPlateFoods } from '../plateFoods';

const TILE_SIZE_PX = 80;
const PLATE_FOOD_SIZE_PX = 144;
const JPEG_QUALITY = 80;
const ARTWORK_INSET_RATIO = 0.05;

export type PictureSources = Pick<DeviceResources, 'images' | 'services'>;

/** Square JPEGs. A food with initials, or whose photo this phone lacks, has none. */
type JpegsByFoodId = Map<string, Uint8Array | null>;

export interface FoodPictures {
  tiles: JpegsByFoodId;
  plateFoods: JpegsByFoodId;
}

interface Frame {
  size: number;
  /** Outside the rounded corners. */
  backgroundColor: string;
  fillColor: string;
}

export async function renderFoodPictures(
  sources: PictureSources,
  insights: Insights,
  onProgress?: ProgressListener,
): Promise<FoodPictures> {
  const [plateFoods, tiles] = await Promise.all([
    renderPlateFoods(sources, insights),
    renderTiles(sources, insights, onProgress),
  ]);
  return { plateFoods, tiles };
}

async function renderPlateFoods(
  sources: PictureSources,
  insights: Insights,
): Promise<JpegsByFoodId> {
  const { plateWell } = LIGHT_THEME.colors;
  const frame = { size: PLATE_FOOD_SIZE_PX, backgroundColor: plateWell, fillColor: plateWell };
  const jpegs: JpegsByFoodId = new Map();
  for (const food of getPlateFoods(insights)) {
    jpegs.set(food.id, await renderFullPicture(sources, food, frame));
  }
  return jpegs;
}

/** Library foods are drawn from the atlas, so that one image is decoded for all of them. */
async function renderTiles(
  sources: PictureSources,
  { foods }: Insights,
  onProgress?: ProgressListener,
): Promise<JpegsByFoodId> {
  // The last step is the layout of the pages.
  const countStep = createStepCounter(foods.length + 1, onProgress);
  const atlas = decodeImage(await sources.services.bundledAssets.readImage(THUMBNAIL_ATLAS));
  if (!atlas) throw new Error('THUMBNAIL_ATLAS does not decode');
  const jpegs: JpegsByFoodId = new Map();
  for (const { food } of foods) {
    const fillColor = LIGHT_THEME.tileColors[food.tileColor];
    const frame = { size: TILE_SIZE_PX, backgroundColor: 'white', fillColor };
    const atlasRect = food.image.type === 'library' && THUMBNAIL_RECTS.get(food.image.libraryId);
    const jpeg = atlasRect
      ? renderImageRect(atlas, atlasRect, food, frame)
      : await renderFullPicture(sources, food, frame);
    jpegs.set(food.id, jpeg);
    countStep();
  }
  atlas.dispose();
  return jpegs;
}

async function renderFullPicture(
  sources: PictureSources,
  food: Food,
  frame: Frame,
): Promise<Uint8Array | null> {
  const bytes = await readImageBytes(sources, food.image);
  const image = bytes && decodeImage(bytes);
  if (!image) return null;
  const side = Math.min(image.width(), image.height());
  const square = Skia.XYWHRect((image.width() - side) / 2, (image.height() - side) / 2, side, side);
  const jpeg = renderImageRect(image, square, food, frame);
  image.dispose();
  return jpeg;
}

function renderImageRect(
  image: SkImage,
  sourceRect: SkRect,
  food: Food,
  { size, backgroundColor, fillColor }: Frame,
): Uint8Array {
  const inset = food.image.type === 'library' ? size * ARTWORK_INSET_RATIO : 0;
  const options = { width: size, height: size, backgroundColor, quality: JPEG_QUALITY };
  return renderJpeg(options, (canvas) => {
    const outline = Skia.RRectXY(Skia.XYWHRect(0, 0, size, size), size / 4, size / 4);
    canvas.clipRRect(outline, ClipOp.Intersect, true);
    canvas.drawColor(Skia.Color(fillColor));
    canvas.drawImageRectOptions(
      image,
      sourceRect,
      Skia.XYWHRect(inset, inset, size - 2 * inset, size - 2 * inset),
      FilterMode.Linear,
      MipmapMode.Linear,
    );
  });
}

function decodeImage(bytes: Uint8Array): SkImage | null {
  return Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
}

async function readImageBytes(
  { images, services }: PictureSources,
  image: FoodImage,
): Promise<Uint8Array | null> {
  if (image.type === 'initials') return null;
  const bundledSource = image.type === 'library' ? LIBRARY_IMAGES.get(image.libraryId) : undefined;
  if (bundledSource !== undefined) return services.bundledAssets.readImage(bundledSource);
  return images.hasImage(image) ? images.readImage(image) : null;
}
