import type { LatLon } from '../geo';
import { lensOf, worldWidthDp } from './camera';
import { isInFrame, reachOf, type Frame } from './frame';
import type { Line, Vertex } from './sketch';
import { fromWorld, nearestCopy, toWorld, type Point } from './world';

export interface DirectionMark extends LatLon {
  id: string;
  bearingDeg: number;
}

const SPACING_DP = 96;

/** Where a route passes twice, the first pass has the marks. */
const MIN_GAP_DP = 56;

const MAX_MARKS = 40;

/** Marks lie at fixed distances along the route, so they stay put as the frame moves on. */
export function directionMarks(lines: readonly Line[], frame: Frame): DirectionMark[] {
  const dp = 1 / worldWidthDp(Math.round(frame.camera.zoom));
  const spacing = SPACING_DP * dp;
  const centre = toWorld(frame.camera);
  const reach = reachOf(frame);
  const lens = lensOf(frame.camera);
  const taken: Point[] = [];
  const marks: DirectionMark[] = [];

  function markEdge(from: Vertex, to: Vertex, lineIndex: number): void {
    const [dx, dy] = [to.x - from.x, to.y - from.y];
    const length = Math.hypot(dx, dy);
    const span = to.along - from.along;
    const fromX = nearestCopy(from.x, centre.x);
    // An edge can be a thousand screens long, so only its part near the frame is walked.
    const closest = ((centre.x - fromX) * dx + (centre.y - from.y) * dy) / length;
    const start = from.along + span * Math.max(0, (closest - reach) / length);
    const end = from.along + span * Math.min(1, (closest + reach) / length);
    // A scribble that was simplified away is far longer than the edge that stands for it.
    const stride = Math.max(1, Math.floor(span / length));
    for (let n = Math.max(1, Math.ceil(start / spacing)); n * spacing < end; n += stride) {
      const share = (n * spacing - from.along) / span;
      const at = { x: fromX + dx * share, y: from.y + dy * share };
      if (marks.length === MAX_MARKS || !isInFrame(frame, lens(at))) continue;
      if (taken.some(({ x, y }) => Math.hypot(x - at.x, y - at.y) < MIN_GAP_DP * dp)) continue;
      taken.push(at);
      const bearingDeg = (Math.atan2(dx, -dy) * 180) / Math.PI;
      marks.push({ ...fromWorld(at), id: `${lineIndex}:${n}`, bearingDeg });
    }
  }

  lines.forEach((line, lineIndex) =>
    line.forEach((to, index) => {
      const from = line[index - 1];
      const passesMark = from && Math.ceil(from.along / spacing) * spacing < to.along;
      if (passesMark) markEdge(from, to, lineIndex);
    }),
  );
  return marks;
}
