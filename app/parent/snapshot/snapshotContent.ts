import type { Insights } from '../insights/insightsAggregator';
import type { PaperSize } from './paperSize';

/** Everything that a Snapshot can show. The PDF code receives no other data of the family's. */
export interface SnapshotContent {
  nickname: string;
  insights: Insights;
  questions: string;
  includesNotes: boolean;
  paperSize: PaperSize;
  createdAt: number;
}
