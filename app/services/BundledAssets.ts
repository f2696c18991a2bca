/** The bytes of files that ship inside the app. */
export interface BundledAssets {
  /** fontName is the name of a file in assets/fonts, without its extension. */
  readFont(fontName: string): Promise<Uint8Array>;
  /** source is the default export of a WebP file. */
  readImage(source: number): Promise<Uint8Array>;
  /** Returns the fonts that Skia needs for text besides the system's. A phone needs none. */
  readFallbackFonts(text: string): Promise<Uint8Array[]>;
}
