import { LIBRARY_IMAGES } from '@child-meal-menu/catalog/images';
import type { Food, FoodImage } from '@child-meal-menu/contracts/food';
import { ClipOp, FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia';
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

/** Square JPEGs by food id. A food with initials, or whose photo this phone lacks, has none. */
export interface FoodPictures {
  tiles: Map<string, Uint8Array | null>;
  plateFoods: Map<string, Uint8Array | null>;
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
  const { colors, tileColors } = LIGHT_THEME;
  const pictures: FoodPictures = { tiles: new Map(), plateFoods: new Map() };
  // The last step is the layout of the pages.
  const countStep = createStepCounter(insights.foods.length + 1, onProgress);
  for (const food of getPlateFoods(insights)) {
    const frame = {
      size: PLATE_FOOD_SIZE_PX,
      backgroundColor: colors.plateWell,
      fillColor: colors.plateWell,
    };
    pictures.plateFoods.set(food.id, await renderPicture(sources, food, frame));
  }
  for (const { food } of insights.foods) {
    const frame = {
      size: TILE_SIZE_PX,
      backgroundColor: 'white',
      fillColor: tileColors[food.tileColor],
    };
    pictures.tiles.set(food.id, await renderPicture(sources, food, frame));
    countStep();
  }
  return pictures;
}

async function renderPicture(
  sources: PictureSources,
  food: Food,
  { size, backgroundColor, fillColor }: Frame,
): Promise<Uint8Array | null> {
  const bytes = await readImageBytes(sources, food.image);
  const image = bytes && Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) return null;
  const side = Math.min(image.width(), image.height());
  const inset = food.image.type === 'library' ? size * ARTWORK_INSET_RATIO : 0;
  const options = { width: size, height: size, backgroundColor, quality: JPEG_QUALITY };
  const jpeg = renderJpeg(options, (canvas) => {
    const outline = Skia.RRectXY(Skia.XYWHRect(0, 0, size, size), size / 4, size / 4);
    canvas.clipRRect(outline, ClipOp.Intersect, true);
    canvas.drawColor(Skia.Color(fillColor));
    canvas.drawImageRectOptions(
      image,
      Skia.XYWHRect((image.width() - side) / 2, (image.height() - side) / 2, side, side),
      Skia.XYWHRect(inset, inset, size - 2 * inset, size - 2 * inset),
      FilterMode.Linear,
      MipmapMode.Linear,
    );
  });
  image.dispose();
  return jpeg;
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
