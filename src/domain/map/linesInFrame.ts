import { reachOf, type Frame } from './frame';
import { DETAIL_ZOOMS, type Line, type Piece, type Sketch, type Vertex } from './sketch';
import { nearestCopy, toWorld } from './world';

/** What one sketch may hand to a surface, however long it is. */
export const MAX_VERTICES = 3000;
export const MAX_LINES = 200;

/** Beyond the frame a rough line does, to have something there while a gesture reveals it. */
const LEVELS_ROUGHER_OUTSIDE = 2;

const ROUGHEST = DETAIL_ZOOMS.length - 1;

/** A line for each frozen segment: as exact as the zoom can show in the frame, rough outside it. */
export function linesInFrame(frozen: Sketch['frozen'], frame: Frame): Line[] {
  const isNear = nearTest(frame);
  const segments = withinLineLimit(frozen, isNear);
  const near: Piece[] = [];
  const far: Piece[] = [];
  for (const piece of segments.flat()) (isNear(piece) ? near : far).push(piece);

  const exactLevel = Math.max(0, DETAIL_ZOOMS.findIndex((zoom) => zoom < frame.camera.zoom) - 1);
  const nearLevel = levelWithin(near, exactLevel, MAX_VERTICES - vertexCount(far, ROUGHEST));
  const spare = MAX_VERTICES - vertexCount(near, nearLevel);
  const farLevel = levelWithin(far, nearLevel + LEVELS_ROUGHER_OUTSIDE, spare);

  return segments.map((pieces) => {
    const line: Vertex[] = [];
    for (const piece of pieces) {
      line.pop();
      line.push(...(piece.levels[isNear(piece) ? nearLevel : farLevel] ?? []));
    }
    return spreadOver(line, MAX_VERTICES);
  });
}

function nearTest(frame: Frame): (piece: Piece) => boolean {
  const { x, y } = toWorld(frame.camera);
  const reach = reachOf(frame);
  return ({ box: { left, top, right, bottom } }) => {
    if (y < top - reach || y > bottom + reach) return false;
    const nearX = nearestCopy(x, (left + right) / 2);
    return nearX >= left - reach && nearX <= right + reach;
  };
}

function withinLineLimit(
  frozen: Sketch['frozen'],
  isNear: (piece: Piece) => boolean,
): Sketch['frozen'] {
  const segments = frozen.filter((pieces) => pieces.length > 0);
  if (segments.length <= MAX_LINES) return segments;
  return spreadOver(
    segments.filter((pieces) => pieces.some(isNear)),
    MAX_LINES,
  );
}

function levelWithin(pieces: readonly Piece[], wanted: number, budget: number): number {
  let level = Math.min(wanted, ROUGHEST);
  while (level < ROUGHEST && vertexCount(pieces, level) > budget) level++;
  return level;
}

function vertexCount(pieces: readonly Piece[], level: number): number {
  return pieces.reduce((count, { levels }) => count + (levels[level]?.length ?? 0), 0);
}

/** At most `count` evenly spread items, the first and last among them. */
function spreadOver<Item>(items: readonly Item[], count: number): readonly Item[] {
  if (items.length <= count) return items;
  const stride = Math.ceil((items.length - 1) / (count - 1));
  return items.filter((_, index) => index % stride === 0 || index === items.length - 1);
}
