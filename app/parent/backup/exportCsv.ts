import { strToU8 } from 'fflate';
import Papa from 'papaparse';
import type { DeviceResources } from '../../sync/syncEngine';
import { MINUTE_MS } from '../../time/durations';
import { CONSUMPTION_LABELS } from '../journal/consumptionLabels';
import { getPlateTable, JOURNAL_MONTHS } from '../journal/journalTables';
import { getOffers, type Offer } from '../journal/offers';
import { comparePlates, CONSUMPTION_STATUSES, type Plate } from '../journal/plate';
import { SLOT_LABELS } from '../menus/slotLabels';
import { createStepCounter, type ProgressListener } from './progress';

const COLUMN_NAMES = [
  'Date',
  'Time',
  'Meal',
  'Menu',
  'Chosen',
  'Also offered',
  ...CONSUMPTION_STATUSES.map((status) => CONSUMPTION_LABELS[status]),
  'Note',
];

/** Papa Parse's default pattern misses a formula that has a second line. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** Writes one row per Plate to path, oldest first, with one month in memory at a time. */
export async function exportCsv(
  { store, services }: DeviceResources,
  path: string,
  onProgress?: ProgressListener,
): Promise<void> {
  const months = store.getRecords(JOURNAL_MONTHS).map((month) => month.id);
  const countStep = createStepCounter(months.length, onProgress);
  // Without a byte order mark, Excel reads UTF-8 in the system's legacy encoding.
  await services.files.writeFile(path, strToU8(Papa.BYTE_ORDER_MARK + formatRows([COLUMN_NAMES])));
  for (const month of months.sort()) {
    const plates = [...(await store.scanTable(getPlateTable(month)))].sort(comparePlates);
    await services.files.appendFile(path, strToU8(formatRows(plates.map(createRow))));
    countStep();
  }
}

function formatRows(rows: string[][]): string {
  return `${Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

function createRow(plate: Plate): string[] {
  const { menu, choice, consumptionStatuses, note } = plate;
  const offers = getOffers(plate);
  const chosenOffers = offers.filter((offer) => offer.isChosen);
  const localTime = new Date(choice.submittedAt + menu.utcOffsetMinutes * MINUTE_MS);
  return [
    menu.mealDate,
    localTime.toISOString().slice(11, 16),
    SLOT_LABELS[menu.slot],
    menu.title,
    joinNames(chosenOffers),
    joinNames(offers.filter((offer) => !offer.isChosen)),
    ...CONSUMPTION_STATUSES.map((status) =>
      joinNames(chosenOffers.filter(({ food }) => consumptionStatuses[food.id] === status)),
    ),
    note,
  ];
}

function joinNames(offers: Offer[]): string {
  return offers.map(({ food }) => food.name).join('; ');
}
