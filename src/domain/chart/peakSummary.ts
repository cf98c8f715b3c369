export interface ChartPoint {
  /** Seconds or metres from the start. */
  x: number;
  /** A speed or an elevation, in SI units. */
  y: number;
  /** The line breaks where this changes. */
  segment: number;
  /** The dashed line. Either every point of a chart has it, or none. */
  threshold?: number;
}

export interface PeakSummary<Point> {
  /** Points come in order of `x`. */
  add(point: Point): void;
  /** Real points only: both ends, and the highest and lowest of every stretch between them. */
  points(): Point[];
}

/** About one for every four pixels of a phone's chart. */
export const MAX_STRETCHES = 80;

interface Stretch<Point> {
  low: Point;
  high: Point;
}

/**
 * Thins a series of any length, or its latest `span`, in constant memory and time for each point.
 * Stretches are fixed to the x axis, so that the line does not shimmer as it scrolls.
 */
export function createPeakSummary<Point extends ChartPoint = ChartPoint>(
  span = Infinity,
): PeakSummary<Point> {
  let width = 1;
  let stretches: Stretch<Point>[] = [];
  let ends: { first: Point; last: Point } | undefined;

  function keep(point: Point): void {
    const open = stretches[stretches.length - 1];
    if (!open || Math.floor(open.low.x / width) !== Math.floor(point.x / width)) {
      stretches.push({ low: point, high: point });
    } else if (point.y < open.low.y) open.low = point;
    else if (point.y >= open.high.y) open.high = point;
  }

  return {
    add(point) {
      ends ??= { first: point, last: point };
      ends.last = point;
      keep(point);
      while (stretches[0] && inOrder(stretches[0])[1].x < point.x - span) {
        // One point from before the span stays, so that the line reaches the chart's edge.
        ends.first = inOrder(stretches[0])[1];
        stretches.shift();
      }
      while (Math.min(point.x - ends.first.x, span) > width * MAX_STRETCHES) {
        const peaks = stretches.flatMap(inOrder);
        width *= 2;
        stretches = [];
        peaks.forEach(keep);
      }
    },
    points: () =>
      ends ? [...new Set([ends.first, ...stretches.flatMap(inOrder), ends.last])] : [],
  };
}

function inOrder<Point extends ChartPoint>({ low, high }: Stretch<Point>): [Point, Point] {
  return low.x <= high.x ? [low, high] : [high, low];
}
