import emojiUrl from '@expo-google-fonts/noto-emoji/600SemiBold/NotoEmoji_600SemiBold.ttf?url';
import arabicUrl from '@expo-google-fonts/noto-sans-arabic/600SemiBold/NotoSansArabic_600SemiBold.ttf?url';
import devanagariUrl from '@expo-google-fonts/noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf?url';
import hebrewUrl from '@expo-google-fonts/noto-sans-hebrew/600SemiBold/NotoSansHebrew_600SemiBold.ttf?url';
import koreanUrl from '@expo-google-fonts/noto-sans-kr/600SemiBold/NotoSansKR_600SemiBold.ttf?url';
import chineseUrl from '@expo-google-fonts/noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf?url';
import thaiUrl from '@expo-google-fonts/noto-sans-thai/600SemiBold/NotoSansThai_600SemiBold.ttf?url';
import greekUrl from '@expo-google-fonts/noto-sans/600SemiBold/NotoSans_600SemiBold.ttf?url';
import type { BundledAssets } from '../../../app/services/BundledAssets';
import { FONTS } from '../../../app/ui/theme';
import boldUrl from '../../../assets/fonts/Nunito-Bold.ttf?url';
import extraBoldUrl from '../../../assets/fonts/Nunito-ExtraBold.ttf?url';
import semiBoldUrl from '../../../assets/fonts/Nunito-SemiBold.ttf?url';

const FONT_URLS: Record<string, string> = {
  [FONTS.semiBold]: semiBoldUrl,
  [FONTS.bold]: boldUrl,
  [FONTS.extraBold]: extraBoldUrl,
};

/** Stand-ins for a phone's system fonts, which CanvasKit lacks. */
const FALLBACK_FONTS = [
  { url: arabicUrl, pattern: /\p{scx=Arabic}/u },
  { url: chineseUrl, pattern: /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]/u },
  { url: devanagariUrl, pattern: /\p{scx=Devanagari}/u },
  { url: emojiUrl, pattern: /[\p{Extended_Pictographic}\p{Regional_Indicator}]/u },
  { url: greekUrl, pattern: /[\p{scx=Greek}\p{Mark}\u0180-\u02ff]/u },
  { url: hebrewUrl, pattern: /\p{scx=Hebrew}/u },
  { url: koreanUrl, pattern: /\p{sc=Hangul}/u },
  { url: thaiUrl, pattern: /\p{scx=Thai}/u },
];

export const browserAssets: BundledAssets = {
  async readFont(fontName) {
    const url = FONT_URLS[fontName];
    if (!url) throw new Error(`fontName must be a bundled font, received ${fontName}`);
    return fetchBytes(url);
  },
  // Vite imports a picture as its URL.
  readImage: (source) => fetchBytes(String(source)),
  readFallbackFonts: (text) =>
    Promise.all(
      FALLBACK_FONTS.filter(({ pattern }) => pattern.test(text)).map(({ url }) => fetchBytes(url)),
    ),
};

async function fetchBytes(url: string): Promise<Uint8Array> {
  const response = await fetch(url);
  if (!response.ok) throw new Error(`Fetching ${url} failed with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
