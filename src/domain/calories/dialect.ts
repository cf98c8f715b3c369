import Papa from 'papaparse';
import { decimalMarkOf, type DecimalMark } from './cells';

/** How the program that last saved a calorie file spells things. */
export interface Dialect {
  delimiter: string;
  /** A CR before an LF is trimmed off with the last cell, so mixed line endings read alike. */
  newline: '\n' | '\r';
  decimalMark: DecimalMark | null;
}

const SAMPLE_LENGTH = 8192;

/** Each delimiter, with the decimal mark that goes with it when the numbers do not tell. */
const USUAL_MARKS: Record<string, DecimalMark | null> = { ',': '.', ';': ',', '\t': null };

/** Papa's own guess goes by the number of cells, which titles and decimal commas throw off. */
export function dialectOf(text: string): Dialect {
  const sample = text.trimStart().slice(0, SAMPLE_LENGTH);
  const newline = sample.includes('\n') || !sample.includes('\r') ? '\n' : '\r';
  const { delimiter, numbers } = Object.keys(USUAL_MARKS)
    .map((tried) => ({ delimiter: tried, numbers: numbersIn(sample, tried, newline) }))
    .reduce((best, next) => (next.numbers.length > best.numbers.length ? next : best));
  const decimalMark = numbers.map(decimalMarkOf).find(Boolean) ?? USUAL_MARKS[delimiter] ?? null;
  return { delimiter, newline, decimalMark };
}

/** The numbers in those rows that are wide enough to be records. */
function numbersIn(sample: string, delimiter: string, newline: Dialect['newline']): string[] {
  return Papa.parse<string[]>(sample, { delimiter, newline })
    .data.flatMap((row) => (row.length >= 3 ? row : []))
    .map((cell) => cell.trim())
    .filter((cell) => /^[+-]?\d[\d.,\s'’]*$/.test(cell));
}
