import fc from 'fast-check';
import {
  breaksIn,
  layOutChart,
  LINE_HEIGHT_EM,
  minChartHeight,
  strokeShareOf,
  type ChartData,
} from '../chartLayout';

const FRAME = { width: 324, height: 180, fontPt: 12 };

function chartOf(lastX: number, ys: [number, number], rest: Partial<ChartData> = {}): ChartData {
  const points = ys.map((y, index) => ({ x: index * lastX, y, segment: 0 }));
  return { measure: 'elevation', along: 'time', units: 'metric', points, ...rest };
}

function labelsOf(data: ChartData) {
  const { xTicks, yTicks } = layOutChart(data, FRAME);
  const [x, y] = [xTicks, yTicks].map((ticks) => ticks.map(({ label }) => label).join(' | '));
  return { x, y };
}

test('speed starts from zero, in round figures of the rider’s units', () => {
  expect(labelsOf(chartOf(60, [6, 9], { measure: 'speed' })).y).toBe('0 | 10 | 20 | 30 | 40');
  expect(labelsOf(chartOf(60, [6, 8], { measure: 'speed', units: 'imperial' })).y).toBe(
    '0 | 5 | 10 | 15 | 20',
  );
  expect(labelsOf(chartOf(60, [0, 0], { measure: 'speed' })).y).toBe('0 | 2 | 4 | 6 | 8 | 10');
});

test('flat ground looks flat, above sea level or below it', () => {
  expect(labelsOf(chartOf(60, [99.8, 100.3])).y).toBe('90 | 95 | 100 | 105 | 110');
  expect(labelsOf(chartOf(60, [-6, -4])).y).toBe('−15 | −10 | −5 | 0 | 5');
});

test('the x axis names its units', () => {
  expect(labelsOf(chartOf(0, [0, 0])).x).toBe('0 | 15 s | 30 s');
  expect(labelsOf(chartOf(3120, [0, 0])).x).toBe('0 | 15 min | 30 min | 45 min');
  expect(labelsOf(chartOf(6000, [0, 0])).x).toBe('0 | 30 min | 1 h | 1 h 30');
  expect(labelsOf(chartOf(2500, [0, 0], { along: 'distance', units: 'imperial' })).x).toBe(
    '0 | 0.5 mi | 1 mi | 1.5 mi',
  );
});

test('at any font size, labels stay inside the chart and clear of each other', () => {
  const anyHeight = fc.integer({ min: -430, max: 5900 });
  const anyChart = fc.record({
    lastX: fc.oneof(fc.nat(4000), fc.nat(200_000)),
    ys: fc.tuple(anyHeight, anyHeight),
    along: fc.constantFrom('time', 'distance'),
    units: fc.constantFrom('metric', 'imperial'),
    isSliding: fc.boolean(),
    fontPt: fc.integer({ min: 8, max: 24 }),
    width: fc.integer({ min: 254, max: 400 }),
  });
  const fits = fc.property(anyChart, ({ lastX, ys, isSliding, fontPt, width, ...rest }) => {
    const xRange =
      isSliding && rest.along === 'time' ? { min: lastX, max: lastX + 300 } : undefined;
    const frame = { width, height: minChartHeight(fontPt), fontPt };
    const { xTicks, yTicks } = layOutChart(chartOf(lastX, ys, { ...rest, xRange }), frame);
    const half = (fontPt * LINE_HEIGHT_EM) / 2;
    const across = [
      0,
      ...xTicks.flatMap((tick) => [tick.labelLeft, tick.labelLeft + tick.labelWidth]),
      width,
    ];
    const down = [
      0,
      ...[...yTicks].reverse().flatMap(({ at }) => [at - half, at + half]),
      frame.height - 2 * half,
    ];
    for (const edges of [across, down]) expect(edges).toEqual([...edges].sort((a, b) => a - b));
    expect(xTicks.some(({ label }) => label !== '0')).toBe(true);
  });
  fc.assert(fits, { seed: 4, numRuns: 1000 });
});

test('the line breaks between segments, unless that would leave little of it', () => {
  const pointsIn = (segments: number[]) => segments.map((segment, x) => ({ x, y: 0, segment }));
  expect(breaksIn(pointsIn([0, 0, 1, 1, 4]))).toEqual([2, 4]);
  expect(breaksIn(pointsIn(Array.from({ length: 100 }, (_, index) => index)))).toEqual([]);
});

test('only a crowded line is drawn finer than the rider chose', () => {
  const shareOf = (stops: number) => {
    const points = Array.from({ length: 2 * stops + 1 }, (_, x) => ({
      x,
      y: x % 2 ? 0 : 11,
      segment: 0,
    }));
    return strokeShareOf(
      points,
      layOutChart(chartOf(0, [0, 0], { measure: 'speed', points }), FRAME),
    );
  };
  expect([0, 4, 60].map(shareOf)).toEqual([1, 1, 0.3]);
});
