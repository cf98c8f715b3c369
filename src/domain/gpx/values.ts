import type { Range } from '../numbers';

export const LATITUDES: Range = { min: -90, max: 90 };
export const LONGITUDES: Range = { min: -180, max: 180 };

/** The years 1 to 9999, which are those that both SQLite and the GPX schema take. */
const EPOCHS_MS: Range = { min: -62_135_596_800_000, max: 253_402_300_799_999 };

// `Number` alone reads a blank as 0, and takes hexadecimal.
const DECIMAL = /^\s*[-+.\d][-+.\de]*\s*$/i;

const TIME =
  /^\s*(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:\.(\d+))?(?:Z|([+-]\d\d):?(\d\d)?)?\s*$/i;

function within(value: number, { min, max }: Range): number | null {
  return value >= min && value <= max ? value : null;
}

export function readNumber(text: string | undefined, range: Range): number | null {
  return text && DECIMAL.test(text) ? within(Number(text), range) : null;
}

/** GPX times without an offset are UTC. Engines agree on only one form, so each is put into it. */
export function readEpochMs(text: string): number | null {
  const parts = TIME.exec(text);
  if (!parts) return null;
  const seconds = `${parts[3] ?? ':00'}.${`${parts[4] ?? ''}000`.slice(0, 3)}`;
  const offset = parts[5] ? `${parts[5]}:${parts[6] ?? '00'}` : 'Z';
  return within(Date.parse(`${parts[1]}T${parts[2]}${seconds}${offset}`), EPOCHS_MS);
}
