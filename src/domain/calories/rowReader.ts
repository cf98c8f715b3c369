import { refuse, type Refusal } from '../parsed';
import { looksLikeHour, readHourStart, readKcal, readTrackId, type DecimalMark } from './cells';
import type { CalorieRecord } from './record';

export type RowReading =
  | { kind: 'record'; record: CalorieRecord }
  /** A blank row, a title, a header, a comment or a total. */
  | { kind: 'passed-over' }
  | Refusal;

/** Where each field is in a row, and how many cells the row may fill. */
type Columns = Record<keyof CalorieRecord | 'width', number>;

const OUR_COLUMNS: Columns = { hourStart: 0, kcal: 1, trackId: 2, width: 3 };

const PASSED_OVER: RowReading = { kind: 'passed-over' };

const COMMENT_OR_TOTAL = /^(#|(total|sum):?$)/i;

const MAX_QUOTED_LENGTH = 40;

/** Reads the rows of one file, in order. A header may move the columns and add others. */
export function createRowReader(decimalMark: DecimalMark | null): (row: string[]) => RowReading {
  let columns = OUR_COLUMNS;
  let isPastTitle = false;

  return (row) => {
    const cells = filledCellsOf(row);
    if (cells.length === 0) return PASSED_OVER;
    const reading = readRecord(cells, columns, decimalMark);
    if (reading.kind === 'record') {
      isPastTitle = true;
      return reading;
    }
    const header = columnsNamedIn(cells);
    if (header) {
      columns = header;
      isPastTitle = true;
      return PASSED_OVER;
    }
    const mayBeWords = !isPastTitle || COMMENT_OR_TOTAL.test(cells[0] ?? '');
    return mayBeWords && !looksLikeRecord(cells) ? PASSED_OVER : reading;
  };
}

/** Spreadsheets pad every row to the widest one. */
function filledCellsOf(row: readonly string[]): string[] {
  const cells = row.map((cell) => cell.trim());
  while (cells.at(-1) === '') cells.pop();
  // A spreadsheet that expects tabs or semicolons holds each of our lines in one cell.
  const [only = '', ...others] = cells;
  const parts = only.split(',');
  return others.length === 0 && parts.length === OUR_COLUMNS.width ? filledCellsOf(parts) : cells;
}

function columnsNamedIn(cells: readonly string[]): Columns | null {
  const names = cells.map((cell) => cell.toLowerCase().replace(/[\s_-]/g, ''));
  const columns = {
    hourStart: names.indexOf('hourstart'),
    kcal: names.indexOf('kcal'),
    trackId: names.indexOf('trackid'),
    width: names.length,
  };
  return Object.values(columns).includes(-1) ? null : columns;
}

/** A damaged record must be named, not lost as a title or, with "#VALUE!", as a comment. */
function looksLikeRecord([first = '', second = '', ...rest]: readonly string[]): boolean {
  const isDateAlone = !second && !first.includes(':');
  if (looksLikeHour(first) && !isDateAlone) return true;
  return rest.length > 0 && /^[\d.,]+$/.test(second);
}

function readRecord(
  cells: readonly string[],
  columns: Columns,
  decimalMark: DecimalMark | null,
): RowReading {
  const hourCell = cells[columns.hourStart];
  const kcalCell = cells[columns.kcal];
  const idCell = cells[columns.trackId];
  if (!hourCell || !kcalCell || !idCell) {
    return refuseQuoting(cells.join(), 'needs an hourStart, a kcal and a trackId.');
  }
  if (cells.length > columns.width) {
    return refuseQuoting(
      cells.join(),
      `has ${cells.length} values, where ${columns.width} belong.`,
    );
  }
  const hour = readHourStart(hourCell);
  if (hour.kind === 'refused') return refuseQuoting(hourCell, hour.reason);
  const kcal = readKcal(kcalCell, decimalMark);
  if (kcal.kind === 'refused') return refuseQuoting(kcalCell, kcal.reason);
  const id = readTrackId(idCell);
  if (id.kind === 'refused') return refuseQuoting(idCell, id.reason);
  return { kind: 'record', record: { hourStart: hour.value, kcal: kcal.value, trackId: id.value } };
}

function refuseQuoting(text: string, reason: string): Refusal {
  const start = text.slice(0, MAX_QUOTED_LENGTH).replace(/\s+/g, ' ');
  return refuse(`“${start}${text.length > MAX_QUOTED_LENGTH ? '…' : ''}” ${reason}`);
}
