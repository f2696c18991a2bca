import sharp from 'sharp';
import { directoryAssets } from '../../../../test/adapters/directoryAssets';
import { FONTS } from '../../../ui/theme';
import { createTextRasterizer } from './textRasterizer';
import { STYLES } from './textStyles';

/** Returns the width of each group of adjacent pixel columns that hold ink, from left to right. */
async function measureInkWidths(text) {
  const font = await directoryAssets.readFont(FONTS.semiBold);
  const rasterizer = createTextRasterizer(
    { semiBold: font },
    await directoryAssets.readFallbackFonts(text),
  );
  const { jpeg } = rasterizer.renderText(text, STYLES.body);
  const { data, info } = await sharp(Buffer.from(jpeg))
    .grayscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const columns = Array(info.width).fill(' ');
  data.forEach((brightness, index) => {
    if (brightness < 128) columns[index % info.width] = '#';
  });
  return columns
    .join('')
    .match(/#+/g)
    .map((group) => group.length);
}

test('the letters of an Arabic word are joined', async () => {
  expect(await measureInkWidths('خبز')).toHaveLength(1);
});

test('the first Arabic word is on the right', async () => {
  const [leftWidth, rightWidth] = await measureInkWidths('خبز ا');

  expect(rightWidth).toBeGreaterThan(4 * leftWidth);
});
