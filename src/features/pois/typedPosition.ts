import { formatCoordinates, readPosition } from '../../domain/coordinates';
import type { LatLon } from '../../domain/geo';
import { LINK_ADVICE } from '../places/linkAdvice';

interface TypedPosition {
  at: LatLon | null;
  hint: string;
  problem: string | null;
}

const PROBLEMS = {
  'not-a-position': 'Enter a latitude and a longitude, such as 48.8584, 2.2945',
  'out-of-range': 'Latitude comes first and goes up to 90°. Longitude goes up to 180°.',
  'link-without-position': `This link holds no position. ${LINK_ADVICE}`,
};

export function checkTypedPosition(text: string): TypedPosition {
  const reading = readPosition(text);
  return reading.kind === 'position'
    ? { at: reading.at, hint: `Read as ${formatCoordinates(reading.at)}`, problem: null }
    : { at: null, hint: 'Latitude and longitude, or a map link', problem: PROBLEMS[reading.kind] };
}
