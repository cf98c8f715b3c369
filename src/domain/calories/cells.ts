import { parseISO } from 'date-fns/parseISO';
import { accept, refuse, type Parsed } from '../parsed';

// Each refusal here is the rest of a sentence that begins with the cell.

export type DecimalMark = '.' | ',';

const EXAMPLE_HOUR = 'Use the form 2027-05-09T07:00:00Z.';

const YEAR_FIRST =
  /^(\d{4})[-/.]?(\d\d)[-/.]?(\d\d)[T\s]+(\d\d?)(:?\d\d(?::?\d\d(?:[.,]\d+)?)?)\s*(Z|UTC|GMT)?([+-](?:0\d|1[0-4])(?::?\d\d)?)?$/i;
const YEAR_LAST = /^\d\d?[-/.]\d\d?[-/.]\d\d/;

const FIRST_YEAR = 1970;
const LAST_YEAR = 2999;

/** Four times what the heaviest and fastest rider can burn in an hour. */
const MAX_KCAL = 10_000;

const PLAIN_NUMBER = /^\+?(?:\d+(?:[.,]\d*)?|[.,]\d+)(?:e[+-]?\d+)?$/i;
/** A thousands mark that can be nothing else: a space, an apostrophe, or one of two marks. */
const SURE_GROUPING = /^(\d\d?)(?:[\s'’](?=\d{3}\b)|,(?=\d{3}\.)|\.(?=\d{3},))/;
/** A fraction or over a thousand, according to the country. */
const EITHER_WAY = /^[1-9]([.,])\d{3}$/;

const MAX_ID_LENGTH = 200;
/** A spreadsheet may start a new cell, and so a formula, after a semicolon, tab or line break. */
const UNSAFE_IN_ID = /[;\u0000-\u001f\ufffd]/;
const FORMULA_GUARD = /^'(?=[=+\-@])/;

/** True of a damaged or ambiguous date too, so that its line is never taken for a title. */
export function looksLikeHour(cell: string): boolean {
  return YEAR_FIRST.test(cell) || /^\d+[-/.]\d+[-/.]\d/.test(cell);
}

/** Gives the one spelling of the instant that is stored, so that duplicates compare equal. */
export function readHourStart(cell: string): Parsed<string> {
  const [, year, month, day, hour, minutesOn, utc, offset] = YEAR_FIRST.exec(cell) ?? [];
  if (!hour) {
    const fault = YEAR_LAST.test(cell) ? 'is an ambiguous date' : 'is not a date and time';
    return refuse(`${fault}. ${EXAMPLE_HOUR}`);
  }
  // Read as local time when it was UTC, every record would come back twice, hours apart.
  if (!utc && !offset) return refuse('has no time zone. Add Z for UTC, or an offset like +02:00.');
  const time = `${hour.padStart(2, '0')}${minutesOn}${offset ?? 'Z'}`;
  const instant = parseISO(`${year}-${month}-${day}T${time}`);
  const isReal = instant.getUTCFullYear() >= FIRST_YEAR && instant.getUTCFullYear() <= LAST_YEAR;
  if (!isReal) return refuse(`is not a possible date. ${EXAMPLE_HOUR}`);
  return accept(instant.toISOString());
}

/** The mark of a number that can only be a fraction. */
export function decimalMarkOf(cell: string): DecimalMark | null {
  if (!/^\d+[.,]\d+$/.test(cell) || EITHER_WAY.test(cell)) return null;
  return cell.includes(',') ? ',' : '.';
}

export function readKcal(cell: string, decimalMark: DecimalMark | null): Parsed<number> {
  const doubtfulMark = EITHER_WAY.exec(cell)?.[1];
  if (doubtfulMark && doubtfulMark !== decimalMark) {
    return refuse('is an ambiguous number. Use two decimals and no thousands mark.');
  }
  const plain = cell.replace(SURE_GROUPING, '$1');
  const kcal = PLAIN_NUMBER.test(plain) ? Number(plain.replace(',', '.')) : NaN;
  return kcal <= MAX_KCAL ? accept(kcal) : refuse(`is not a number of kcal from 0 to ${MAX_KCAL}.`);
}

export function readTrackId(cell: string): Parsed<string> {
  if (cell.length > MAX_ID_LENGTH || UNSAFE_IN_ID.test(cell)) return refuse('is not a track id.');
  // An id that would act as a formula was written behind an apostrophe.
  return accept(cell.replace(FORMULA_GUARD, ''));
}
