import { reachOf, type Frame } from './frame';
import { DETAIL_ZOOMS, type Line, type Piece, type Sketch, type Vertex } from './sketch';
import { nearestCopy, toWorld } from './world';

/** What one sketch may hand to a surface, however long it is. */
export const MAX_VERTICES = 4000;
export const MAX_LINES = 200;

const MAX_NEAR_VERTICES = 3000;

/** Beyond the frame a rough line does, to have something there while a gesture reveals it. */
const LEVELS_ROUGHER_OUTSIDE = 2;

const ROUGHEST = DETAIL_ZOOMS.length - 1;

/** The frozen lines: as exact as the zoom can show in the frame, and rough outside it. */
export function linesInFrame(frozen: Sketch['frozen'], frame: Frame): readonly Line[] {
  const isNear = nearTest(frame);
  const near: Piece[] = [];
  const far: Piece[] = [];
  for (const piece of frozen.flat()) (isNear(piece) ? near : far).push(piece);

  const firstTooRough = DETAIL_ZOOMS.findIndex((zoom) => zoom < frame.camera.zoom);
  const nearLevel = levelWithin(near, Math.max(0, firstTooRough - 1), MAX_NEAR_VERTICES);
  const spare = MAX_VERTICES - vertexCount(near, nearLevel);
  const farLevel = levelWithin(
    far,
    nearLevel + LEVELS_ROUGHER_OUTSIDE,
    MAX_VERTICES - MAX_NEAR_VERTICES,
  );
  const hasRoomForFar = frozen.length <= MAX_LINES && vertexCount(far, farLevel) <= spare;

  const nearPieces = new Set(near);
  const lines = joinUp(frozen, (piece) => {
    if (nearPieces.has(piece)) return piece.levels[nearLevel];
    return hasRoomForFar ? piece.levels[farLevel] : undefined;
  });
  return withinLimits(lines);
}

/** Neighbouring pieces become one line, which a segment's end or a piece left out breaks. */
function joinUp(frozen: Sketch['frozen'], lineOf: (piece: Piece) => Line | undefined): Line[] {
  const lines: Line[] = [];
  for (const pieces of frozen) {
    let line: Vertex[] | null = null;
    for (const piece of pieces) {
      const stretch = lineOf(piece);
      if (!stretch) line = null;
      else if (line) line.splice(-1, 1, ...stretch);
      else lines.push((line = [...stretch]));
    }
  }
  return lines;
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

/** The last resort, for a huge or shattered route seen whole. */
function withinLimits(all: readonly Line[]): readonly Line[] {
  const lines = spreadOver(all, MAX_LINES);
  const total = lines.reduce((count, line) => count + line.length, 0);
  if (total <= MAX_VERTICES) return lines;
  const share = (MAX_VERTICES - 2 * lines.length) / total;
  return lines.map((line) => spreadOver(line, 2 + Math.floor(line.length * share)));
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
