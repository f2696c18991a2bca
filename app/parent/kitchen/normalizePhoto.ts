import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  PHOTO_SIZE_PX,
} from '@child-meal-menu/contracts/images';
import { FilterMode, MipmapMode, Skia, type SkImage } from '@shopify/react-native-skia';
import { renderJpeg } from '../renderJpeg';

const JPEG_QUALITY = 85;

type NormalizeResult =
  { status: 'normalized'; bytes: Uint8Array } | { status: 'tooLarge' } | { status: 'invalid' };

/**
 * Re-encodes a picked image as an upright JPEG of at most PHOTO_SIZE_PX, without metadata.
 * Skia applies the EXIF orientation when it decodes.
 */
export function normalizePhoto(bytes: Uint8Array): NormalizeResult {
  if (bytes.length > MAX_PHOTO_BYTES) return { status: 'tooLarge' };
  // This reads only the header. The pixels are decoded when the image is drawn.
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) return { status: 'invalid' };
  try {
    if (image.width() * image.height() > MAX_PHOTO_PIXELS) return { status: 'tooLarge' };
    return { status: 'normalized', bytes: encodeScaledJpeg(image) };
  } finally {
    image.dispose();
  }
}

function encodeScaledJpeg(image: SkImage): Uint8Array {
  const scale = Math.min(1, PHOTO_SIZE_PX / Math.max(image.width(), image.height()));
  const width = Math.max(1, Math.round(image.width() * scale));
  const height = Math.max(1, Math.round(image.height() * scale));
  return renderJpeg(
    { width, height, backgroundColor: 'white', quality: JPEG_QUALITY },
    (canvas) => {
      canvas.drawImageRectOptions(
        image,
        Skia.XYWHRect(0, 0, image.width(), image.height()),
        Skia.XYWHRect(0, 0, width, height),
        FilterMode.Linear,
        MipmapMode.Linear,
      );
    },
  );
}
