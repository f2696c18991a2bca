import { FONTS } from '../../../ui/theme';
import type { ProgressListener } from '../../backup/progress';
import type { SnapshotContent } from '../snapshotContent';
import { formatRange } from '../snapshotText';
import { renderFoodPictures, type PictureSources } from './foodPictures';
import { createTextRasterizer } from './textRasterizer';
import { writeSnapshotPdf } from './writeSnapshotPdf';

export async function createSnapshotPdf(
  sources: PictureSources,
  content: SnapshotContent,
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const { bundledAssets } = sources.services;
  const [semiBold, extraBold, fallbackFonts, pictures] = await Promise.all([
    bundledAssets.readFont(FONTS.semiBold),
    bundledAssets.readFont(FONTS.extraBold),
    bundledAssets.readFallbackFonts(collectVariableText(content)),
    renderFoodPictures(sources, content.insights, onProgress),
  ]);
  const fontBytes = { semiBold, extraBold };
  const rasterizer = createTextRasterizer(fontBytes, fallbackFonts);
  return writeSnapshotPdf(content, { fontBytes, pictures, rasterizer });
}

/** Returns the text that can be in any script: the family's own, and dates in the device's locale. */
function collectVariableText({ nickname, questions, insights }: SnapshotContent): string {
  const { foods, newlyChosen, notChosenLately, notes, range } = insights;
  return [
    nickname,
    questions,
    formatRange(range),
    ...[...foods, ...newlyChosen, ...notChosenLately].map(
      ({ food }) => food.name + food.servingNote,
    ),
    ...notes.map((note) => note.text),
  ].join('');
}
