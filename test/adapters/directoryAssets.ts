import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { BundledAssets } from '../../app/services/BundledAssets';

const PROJECT_DIRECTORY = join(__dirname, '../..');

/** Jest's tests draw no other script. The browser tests cover the rest. */
const FALLBACK_FONT_PATH =
  require.resolve('@expo-google-fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf');

export const directoryAssets: BundledAssets = {
  readFont: (fontName) => readBytes(join(PROJECT_DIRECTORY, 'assets/fonts', `${fontName}.ttf`)),
  readImage(source: unknown) {
    // React Native's Jest preset imports a picture as an object that holds its path.
    const { testUri } = source as { testUri: string };
    return readBytes(join(PROJECT_DIRECTORY, testUri.slice(testUri.lastIndexOf('catalog'))));
  },
  readFallbackFonts: async () => [await readBytes(FALLBACK_FONT_PATH)],
};

async function readBytes(path: string): Promise<Uint8Array> {
  return new Uint8Array(await readFile(path));
}
