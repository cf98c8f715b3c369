import Papa from 'papaparse';

import type { Fix } from '../../src/domain/ride/types';

export type RecordedFix = Fix & { segment: number };

type Row = Partial<Record<string, string>>;

const REQUIRED_COLUMNS = ['time', 'lat', 'lon'];

/** Bike computers log no accuracy; this is a receiver's usual figure under open sky. */
const UNSTATED_ACCURACY_M = 5;

/**
 * Reads a CSV with the columns `time,lat,lon,altM,speedMs,accuracyM,segment`, in file order.
 * Throws an error that names the fault when the text is no such recording.
 */
export function readRecording(text: string): RecordedFix[] {
  const { data, meta } = Papa.parse<Row>(text, {
    header: true,
    delimiter: ',',
    skipEmptyLines: 'greedy',
  });
  const missing = REQUIRED_COLUMNS.filter((column) => !meta.fields?.includes(column));
  if (missing.length > 0) throw new Error(`The recording has no column for ${missing.join(', ')}`);
  return data.map((row, index) => {
    const fix = fixOf(row);
    if (Object.values(fix).some(Number.isNaN)) {
      throw new Error(`Row ${index + 1} of the recording has an unreadable time or number`);
    }
    return fix;
  });
}

function fixOf(row: Row): RecordedFix {
  return {
    epochMs: Date.parse(row.time ?? ''),
    lat: numberIn(row.lat) ?? NaN,
    lon: numberIn(row.lon) ?? NaN,
    altM: numberIn(row.altM),
    speedMs: numberIn(row.speedMs),
    accuracyM: numberIn(row.accuracyM) ?? UNSTATED_ACCURACY_M,
    courseDeg: null,
    segment: numberIn(row.segment) ?? 0,
  };
}

function numberIn(cell: string | undefined): number | null {
  return cell?.trim() ? Number(cell) : null;
}
