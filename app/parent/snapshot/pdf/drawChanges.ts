import {
  LOOKBACK_DAY_COUNT,
  RECENT_OFFER_COUNT,
  type FoodChanges,
} from '../../insights/foodChanges';
import {
  drawHeading,
  drawParagraph,
  ensureSpace,
  getColumn,
  SECTION_GAP,
  type PageLayout,
} from './pageLayout';
import { STYLES } from './textStyles';

const COLUMN_GAP = 21;
const MAX_LINE_COUNT = 3;

const LISTS = [
  {
    key: 'newlyChosen',
    title: 'Newly chosen',
    definition: `Offered but not chosen in the ${LOOKBACK_DAY_COUNT} days before, then chosen.`,
  },
  {
    key: 'notChosenLately',
    title: 'Not chosen lately',
    definition: `Chosen earlier, but not in its last ${RECENT_OFFER_COUNT} offers.`,
  },
] as const;

interface ChangeList {
  title: string;
  definition: string;
  lines: string[];
  /** The names that page 1 has no space for. */
  remainingNames: string[];
}

export function createChangeLists(layout: PageLayout, changes: FoodChanges): ChangeList[] {
  const { width } = getColumn(layout, 0, LISTS.length, COLUMN_GAP);
  return LISTS.map(({ key, title, definition }) => {
    const names = changes[key].map(({ food }) => food.name);
    const wrapNames = (count: number): string[] =>
      layout.typesetter.wrapText(formatNames(names, count), STYLES.body, width);
    let count = 1;
    while (count < names.length && wrapNames(count + 1).length <= MAX_LINE_COUNT) count += 1;
    return { title, definition, lines: wrapNames(count), remainingNames: names.slice(count) };
  });
}

export function measureChanges(lists: ChangeList[]): number {
  const lineCount = Math.max(...lists.map((list) => list.lines.length));
  return STYLES.heading.lineHeight + lineCount * STYLES.body.lineHeight + STYLES.caption.lineHeight;
}

export function drawChanges(layout: PageLayout, lists: ChangeList[]): void {
  const { typesetter } = layout;
  ensureSpace(layout, measureChanges(lists));
  lists.forEach(({ title, definition, lines }, index) => {
    const { x } = getColumn(layout, index, lists.length, COLUMN_GAP);
    const namesY = typesetter.drawLines([title], STYLES.heading, x, layout.y);
    const definitionY = typesetter.drawLines(lines, STYLES.body, x, namesY);
    typesetter.drawText(definition, STYLES.caption, x, definitionY + 1);
  });
  layout.y += measureChanges(lists) + SECTION_GAP;
}

export function drawRemainingChanges(layout: PageLayout, lists: ChangeList[]): void {
  for (const { title, remainingNames } of lists) {
    if (remainingNames.length === 0) continue;
    drawHeading(layout, `${title}, continued`, STYLES.body.lineHeight);
    drawParagraph(layout, remainingNames.join(', '), STYLES.body);
    layout.y += SECTION_GAP;
  }
}

function formatNames(names: string[], count: number): string {
  const list = names.slice(0, count).join(', ') || 'None in this range';
  return count < names.length ? `${list}, and ${names.length - count} more on a later page` : list;
}
