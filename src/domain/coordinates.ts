import { readLink, splitOffLink } from './coordinates/links';
import { readPair } from './coordinates/pair';
import { withPlainCharacters } from './coordinates/spelling';
import { isOnEarth, type LatLon } from './geo';

/** Room for the longest map links. */
export const MAX_PASTED_LENGTH = 4000;

export type PositionReading =
  | { kind: 'position'; at: LatLon }
  | { kind: 'out-of-range' | 'link-without-position' | 'not-a-position' };

/** Reads a typed or pasted position. Text that could mean two things is not one. */
export function parseCoordinates(text: string): LatLon | null {
  const reading = readPosition(text);
  return reading.kind === 'position' ? reading.at : null;
}

/** As `parseCoordinates`, but says why the text is not a position. */
export function readPosition(text: string): PositionReading {
  if (text.length > MAX_PASTED_LENGTH) return { kind: 'not-a-position' };
  const { link, rest } = splitOffLink(withPlainCharacters(text));
  const at = (link ? readLink(link) : null) ?? readPair(rest);
  if (!at) return { kind: link ? 'link-without-position' : 'not-a-position' };
  return isOnEarth(at) ? { kind: 'position', at } : { kind: 'out-of-range' };
}

/** "48.85840° N, 2.29450° E": good to a metre, and the letters show how typed text was read. */
export function formatCoordinates({ lat, lon }: LatLon): string {
  const degrees = (angle: number): string => `${Math.abs(angle).toFixed(5)}°`;
  return `${degrees(lat)} ${lat < 0 ? 'S' : 'N'}, ${degrees(lon)} ${lon < 0 ? 'W' : 'E'}`;
}
