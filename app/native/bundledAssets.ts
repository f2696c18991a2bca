import { MainBundlePath, readFile, readFileAssets, readFileRes } from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import { Image, Platform } from 'react-native';
import type { BundledAssets } from '../services/BundledAssets';

export const bundledAssets: BundledAssets = {
  // The native projects link the fonts, so debug and release builds have them at the same path.
  async readFont(fontName) {
    const base64 =
      Platform.OS === 'android'
        ? await readFileAssets(`fonts/${fontName}.ttf`, 'base64')
        : await readFile(`${MainBundlePath}/${fontName}.ttf`, 'base64');
    return toByteArray(base64);
  },

  // uri is a Metro URL in a debug build, a file URL in an iOS release build, and the name of a
  // drawable resource in an Android release build.
  async readImage(source) {
    const uri = Image.resolveAssetSource(source)?.uri;
    if (!uri) throw new Error(`source must be a registered asset, received ${source}`);
    if (!uri.includes('://')) {
      // readFileRes selects the drawable resource type by the extension.
      return toByteArray(await readFileRes(`${uri}.webp`, 'base64'));
    }
    const response = await fetch(uri);
    if (!response.ok) throw new Error(`Reading asset ${uri} failed with status ${response.status}`);
    return new Uint8Array(await response.arrayBuffer());
  },

  readFallbackFonts: () => Promise.resolve([]),
};
