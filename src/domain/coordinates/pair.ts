import type { LatLon } from '../geo';
import { readAngle, type Angle } from './angle';
import { withOneSpelling } from './spelling';

const MAX_PAIR_LENGTH = 200;

/** Wherever one angle could end and the next begin. */
const GAPS = / ?[,;/|&] ?| (?:-|and) | |(?<=[nsew])-?|(?=[nsewφλ])/g;

/**
 * Tries every way of cutting the text into two angles, and answers only if all that make sense
 * agree. The range is not checked, so that it never decides between two readings.
 */
export function readPair(typed: string): LatLon | null {
  if (typed.length > MAX_PAIR_LENGTH) return null;
  const text = withOneSpelling(typed);
  const [reading, ...others] = [...text.matchAll(GAPS)].flatMap(({ 0: gap, index }) => {
    const first = readAngle(text.slice(0, index));
    const second = readAngle(text.slice(index + gap.length));
    if (!first || !second || !isPair(first, gap, second)) return [];
    const [lat, lon] = first.axis === 'lon' ? [second, first] : [first, second];
    return { lat: lat.degrees, lon: lon.degrees };
  });
  if (!reading) return null;
  return others.every(({ lat, lon }) => lat === reading.lat && lon === reading.lon)
    ? reading
    : null;
}

function isPair(first: Angle, gap: string, second: Angle): boolean {
  const both = (holds: (angle: Angle) => boolean): boolean => holds(first) && holds(second);
  if (first.axis || second.axis) {
    if (!first.axis || !second.axis || first.axis === second.axis) return false;
    if (both((angle) => angle.hasLabel)) return true;
    return first.letter === second.letter && !both(isLikeRoadNumber);
  }
  // With no letters to say so, a dash between the two may or may not be a minus.
  if (gap.includes('-')) return false;
  if (first.hasDegreeMark || second.hasDegreeMark) return both((angle) => angle.hasDegreeMark);
  return areBareNumbersAPair(first, gap, second);
}

/** "N7", "E20". */
function isLikeRoadNumber({ letter, partCount, hasFraction, hasDegreeMark }: Angle): boolean {
  return letter === 'before' && partCount === 1 && !hasFraction && !hasDegreeMark;
}

/** Postcodes, house numbers, times and telephone numbers are bare numbers too. */
function areBareNumbersAPair(first: Angle, gap: string, second: Angle): boolean {
  if (first.partCount !== second.partCount) return false;
  if (first.hasFraction && second.hasFraction) return true;
  if (first.partCount === 2 || !/[,;]/.test(gap)) return false;
  // "48,85" is as likely one number as two.
  return gap !== ',' || first.hasFraction || second.hasFraction || second.degrees < 0;
}
