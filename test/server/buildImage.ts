import sharp, { type Sharp } from 'sharp';

/** A plain orange image, to be given a format. */
export function buildImage(width = 40, height = 20): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } });
}

export function buildJpeg(width?: number, height?: number): Promise<Buffer> {
  return buildImage(width, height).jpeg().toBuffer();
}
