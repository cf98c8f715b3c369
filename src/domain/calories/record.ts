import Papa from 'papaparse';
import type { CalorieBurn } from '../ride/types';

/** What one ride burned in one local hour. `hourStart` is always spelt as `toISOString` does. */
export interface CalorieRecord extends CalorieBurn {
  trackId: string;
}

/** One `hourStart,kcal,trackId` line a record, each ended, so that pages can be joined. */
export function writeRecords(records: readonly CalorieRecord[]): string {
  // Not three decimals: much of the world reads 1.234 as over a thousand.
  const rows = records.map(({ hourStart, kcal, trackId }) => [hourStart, kcal.toFixed(2), trackId]);
  const text = Papa.unparse(rows, { newline: '\n', escapeFormulae: true });
  return text && `${text}\n`;
}
