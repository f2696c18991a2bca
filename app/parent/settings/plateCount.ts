import type { Reader } from '../../storage/definitions';
import { JOURNAL_MONTHS } from '../journal/journalTables';

export function countPlates(reader: Reader): number {
  return reader.getRecords(JOURNAL_MONTHS).reduce((sum, month) => sum + month.plateCount, 0);
}

export function formatPlateCount(plateCount: number): string {
  return plateCount === 1 ? '1 plate' : `${plateCount} plates`;
}
