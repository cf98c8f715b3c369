import type { TrackPoint } from '../../track';
import { createGpxReader } from '../gpxReader';

/** Reads a document in steps of the given lengths, taken in turn. */
export function readAll(text: string, stepLengths: readonly number[] = [text.length]) {
  const reader = createGpxReader();
  let points: TrackPoint[] = [];
  for (let from = 0, step = 0; from < text.length; step++) {
    const batch = reader.read(text.slice(from, (from += stepLengths[step % stepLengths.length]!)));
    points = batch.startsOver ? batch.points : points.concat(batch.points);
  }
  return { ...reader.finish(), points };
}
