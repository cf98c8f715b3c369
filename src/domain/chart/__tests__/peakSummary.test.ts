import fc from 'fast-check';
import { createPeakSummary, MAX_STRETCHES, type ChartPoint } from '../peakSummary';

const anySeries = fc
  .array(fc.tuple(fc.constantFrom(0, 0.5, 1, 1, 1, 7, 400), fc.integer({ min: -400, max: 3000 })), {
    minLength: 1,
    maxLength: 2000,
    size: 'max',
  })
  .map((steps) => {
    let x = 0;
    return steps.map(([step, y]): ChartPoint => ({ x: (x += step), y, segment: 0 }));
  });

function thin(series: ChartPoint[], span?: number) {
  const summary = createPeakSummary(span);
  series.forEach(summary.add);
  return summary.points();
}

const extremesOf = (points: ChartPoint[]) =>
  [Math.min, Math.max].map((pick) => pick(...points.map(({ y }) => y)));

test('thinning keeps both ends, the highest and the lowest, in order and within a bound', () => {
  const keeps = fc.property(anySeries, (series) => {
    const kept = thin(series);
    expect(kept).toContain(series[0]);
    expect(kept).toContain(series.at(-1));
    expect(extremesOf(kept)).toEqual(extremesOf(series));
    expect(kept).toEqual([...kept].sort((a, b) => a.x - b.x));
    expect(kept.length).toBeLessThanOrEqual(2 * MAX_STRETCHES + 4);
  });
  fc.assert(keeps, { seed: 4, numRuns: 40 });
});

test('a span keeps no more of the past than it takes to reach the edge', () => {
  const slides = fc.property(anySeries, (series) => {
    const kept = thin(series, 300);
    const fromX = series.at(-1)!.x - 300;
    expect(kept.filter(({ x }) => x < fromX).length).toBeLessThanOrEqual(2);
    expect(kept[0]!.x).toBeLessThanOrEqual(Math.max(fromX, series[0]!.x));
    expect(kept.length).toBeLessThanOrEqual(2 * MAX_STRETCHES + 4);
  });
  fc.assert(slides, { seed: 4, numRuns: 40 });
});

test('every one-second sprint and stop of ten hours survives', () => {
  const yAt = (x: number) => ({ 1000: 15 + x / 1e5, 2000: 0 })[x % 3600] ?? 6;
  const series = Array.from({ length: 36_000 }, (_, x) => ({ x, y: yAt(x), segment: 0 }));
  expect(thin(series).filter(({ y }) => y !== 6)).toEqual(series.filter(({ y }) => y !== 6));
});
