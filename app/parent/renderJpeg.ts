import { ImageFormat, Skia, type SkCanvas } from '@shopify/react-native-skia';

interface JpegOptions {
  width: number;
  height: number;
  backgroundColor: string;
  quality: number;
}

/** Encodes what drawContent draws. JPEG has no alpha channel, so backgroundColor fills the rest. */
export function renderJpeg(
  { width, height, backgroundColor, quality }: JpegOptions,
  drawContent: (canvas: SkCanvas) => void,
): Uint8Array {
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`Cannot allocate a surface of ${width} x ${height} px`);
  const canvas = surface.getCanvas();
  canvas.clear(Skia.Color(backgroundColor));
  drawContent(canvas);
  const image = surface.makeImageSnapshot();
  const bytes = image.encodeToBytes(ImageFormat.JPEG, quality);
  image.dispose();
  surface.dispose();
  return bytes;
}
