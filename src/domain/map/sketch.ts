import simplify from 'simplify-js';
import type { LatLon } from '../geo';
import { worldWidthDp } from './camera';
import { boxAround, joinBoxes, nearestCopy, toWorld, type Box, type Point } from './world';

/** A point of a line, in the world. `x` runs on unbroken across the date line. */
export interface Vertex extends Point {
  /** The length of the line up to here, as a share of the world's width. */
  along: number;
}

export type Line = readonly Vertex[];

/** A stretch of line that never changes again, simplified once for each of `DETAIL_ZOOMS`. */
export interface Piece {
  box: Box;
  levels: readonly Line[];
}

/** A trail or a route, made ready for drawing. Each piece starts where the one before it ends. */
export interface Sketch {
  /** By segment. The tail belongs to the last one. */
  frozen: readonly (readonly Piece[])[];
  tail: Line;
}

export const EMPTY_SKETCH: Sketch = { frozen: [[]], tail: [] };

/** The zoom up to which each level looks exact. At the last, a piece is one straight line. */
export const DETAIL_ZOOMS = [17, 15, 13, 11, 9, 6, -Infinity];

const TOLERANCE_DP = 0.6;

const PIECE_POINTS = 120;

/** Carries the last segment on. Only the tail changes, until it is long enough to freeze. */
export function extendSketch(sketch: Sketch, places: readonly LatLon[]): Sketch {
  const pieces: Piece[] = [];
  let tail = sketch.tail.slice();
  for (const place of places) {
    const vertex = vertexAfter(tail[tail.length - 1], place);
    tail.push(vertex);
    if (tail.length > PIECE_POINTS) {
      pieces.push(freeze(tail));
      tail = [vertex];
    }
  }
  return { frozen: withPieces(sketch.frozen, pieces), tail };
}

/** Ends the segment, so that nothing is drawn from it to the next point. */
export function liftPen(sketch: Sketch): Sketch {
  const { frozen, tail } = sketch;
  const closed = withPieces(frozen, tail.length > 0 ? [freeze(tail)] : []);
  return { frozen: closed.at(-1)?.length ? closed.concat([[]]) : closed, tail: [] };
}

export function sketchOf(lines: readonly (readonly LatLon[])[]): Sketch {
  return lines.reduce((sketch, line) => liftPen(extendSketch(sketch, line)), EMPTY_SKETCH);
}

/** Null when nothing has been sketched. */
export function boxOfSketches(sketches: readonly Sketch[]): Box | null {
  const boxes = sketches.flatMap(({ frozen, tail }) => [
    ...frozen.flat().map(({ box }) => box),
    ...(tail.length > 0 ? [boxAround(tail)] : []),
  ]);
  return boxes.length > 0 ? boxes.reduce(joinBoxes) : null;
}

function vertexAfter(last: Vertex | undefined, place: LatLon): Vertex {
  const { x, y } = toWorld(place);
  if (!last) return { x, y, along: 0 };
  const nearX = nearestCopy(x, last.x);
  return { x: nearX, y, along: last.along + Math.hypot(nearX - last.x, y - last.y) };
}

function withPieces(frozen: Sketch['frozen'], pieces: Piece[]): Sketch['frozen'] {
  if (pieces.length === 0) return frozen;
  return frozen.slice(0, -1).concat([(frozen.at(-1) ?? []).concat(pieces)]);
}

function freeze(line: Line): Piece {
  let finer = line.slice();
  const levels = DETAIL_ZOOMS.map(
    // simplify-js hands back the very objects that it keeps.
    (zoom) => (finer = simplify(finer, TOLERANCE_DP / worldWidthDp(zoom), true) as Vertex[]),
  );
  return { box: boxAround(line), levels };
}
