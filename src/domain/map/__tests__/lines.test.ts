import fc from 'fast-check';
import { displace, type LatLon } from '../../geo';
import { fitCamera, lensOf, project } from '../camera';
import { directionMarks } from '../directionMarks';
import { isInFrame, type Frame } from '../frame';
import { linesInFrame, MAX_LINES, MAX_VERTICES } from '../linesInFrame';
import { boxOfSketches, EMPTY_SKETCH, extendSketch, sketchOf, type Line } from '../sketch';

const HERE = { lat: 52.09, lon: 5.12 };
const VIEW = { width: 390, height: 600 };

const frameAt = ({ lat, lon }: LatLon, zoom: number): Frame => ({
  ...VIEW,
  camera: { lat, lon, zoom, headingDeg: 0 },
});

const bends = (length: number, from = HERE) =>
  Array.from({ length }, (_, n) =>
    displace(from, 5 * n, 60 * Math.sin(n / 9) + 900 * Math.sin(n / 400)),
  );

function dpFromLines(place: LatLon, lines: readonly Line[], { camera }: Frame) {
  const { x, y } = project(camera, place);
  const gaps = lines.flatMap((line) =>
    line.map(lensOf(camera)).map((to, index, points) => {
      const from = points[index - 1] ?? to;
      const [dx, dy] = [to.x - from.x, to.y - from.y];
      const share = Math.max(
        0,
        Math.min(1, ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy) || 0),
      );
      return Math.hypot(from.x + dx * share - x, from.y + dy * share - y);
    }),
  );
  return Math.min(...gaps);
}

const tenHours = bends(36_000);
const longRide = sketchOf([tenHours]);

test('a fix changes only a short tail, and what is frozen is never touched again', () => {
  let sketch = extendSketch(EMPTY_SKETCH, tenHours.slice(0, 1000));
  const firstPiece = sketch.frozen[0]![0];
  const frozenStates = new Set();
  for (const point of tenHours.slice(1000, 1600)) {
    sketch = extendSketch(sketch, [point]);
    frozenStates.add(sketch.frozen);
    expect(sketch.tail.length).toBeLessThanOrEqual(120);
  }
  expect(frozenStates.size).toBe(6);
  expect(sketch.frozen[0]![0]).toBe(firstPiece);
  expect(sketch).toEqual(extendSketch(EMPTY_SKETCH, tenHours.slice(0, 1600)));
});

test('any part of 36,000 points is drawn within 1 dp at any zoom up to 17, with capped vertices', () => {
  fc.assert(
    fc.property(fc.nat(35_999), fc.integer({ min: 2, max: 17 }), (index, zoom) => {
      const frame = frameAt(tenHours[index]!, zoom);
      const lines = linesInFrame(longRide.frozen, frame);
      expect(lines.flat().length).toBeLessThanOrEqual(MAX_VERTICES);
      for (const place of tenHours.slice(index, index + 12)) {
        expect(dpFromLines(place, lines, frame)).toBeLessThan(1);
      }
    }),
    { seed: 5, numRuns: 25 },
  );
});

test('a hundred laps in one view, or a thousand segments, stay within the limits', () => {
  const laps = Array.from({ length: 36_000 }, (_, n) =>
    displace(HERE, 300 * Math.cos(n / 57) + (n % 3), 300 * Math.sin(n / 57)),
  );
  const shards = Array.from({ length: 1000 }, (_, n) => tenHours.slice(n * 10, n * 10 + 9));
  for (const [lines, zoom] of [
    [[laps], 17],
    [shards, 8],
  ] as const) {
    const drawn = linesInFrame(sketchOf(lines).frozen, frameAt(HERE, zoom));
    expect(drawn.length).toBeGreaterThan(0);
    expect(drawn.length).toBeLessThanOrEqual(MAX_LINES);
    expect(drawn.flat().length).toBeLessThanOrEqual(MAX_VERTICES);
  }
});

test('a route with more pieces than the cap has vertices is exact nearby, and capped when whole', () => {
  const huge = Array.from({ length: 15 }, () => longRide.frozen[0]!);
  const close = frameAt(tenHours[500]!, 16);
  expect(dpFromLines(tenHours[500]!, linesInFrame(huge, close), close)).toBeLessThan(1);
  const whole = linesInFrame(huge, frameAt(HERE, 4));
  expect(whole).toHaveLength(15);
  expect(whole.flat().length).toBeLessThanOrEqual(MAX_VERTICES);
});

test('nothing is drawn between segments', () => {
  const sketch = sketchOf([bends(200), [], bends(200, displace(HERE, 3000, 0))]);
  expect(linesInFrame(sketch.frozen, frameAt(HERE, 12))).toHaveLength(2);
});

test('segments either side of the date line are fitted as neighbours', () => {
  const lines = [
    bends(300, { lat: -16.8, lon: 179.995 }),
    bends(300, { lat: -16.8, lon: -179.99 }),
  ];
  const frame = { ...VIEW, camera: fitCamera(boxOfSketches([sketchOf(lines)])!, VIEW) };
  expect(frame.camera.zoom).toBeGreaterThan(13);
  expect(lines.flat().every((place) => isInFrame(frame, project(frame.camera, place)))).toBe(true);
});

describe('direction marks', () => {
  const marksOf = (route: LatLon[], frame: Frame) =>
    directionMarks(linesInFrame(sketchOf([route]).frozen, frame), frame);

  test('they point along the route, even midway along an edge of 500 km', () => {
    const marks = marksOf(
      [displace(HERE, -250_000, 0), displace(HERE, 250_000, 0)],
      frameAt(HERE, 20),
    );
    expect(marks.map(({ bearingDeg }) => Math.round(bearingDeg))).toEqual([90, 90, 90, 90]);
  });

  test('they stay where they are as the frame moves on', () => {
    const route = bends(600);
    const first = marksOf(route, frameAt(route[250]!, 16));
    const kept = marksOf(route, frameAt(route[280]!, 16)).filter((mark) =>
      first.some(({ id }) => id === mark.id),
    );
    expect(kept.length).toBeGreaterThan(2);
    expect(first).toEqual(expect.arrayContaining(kept));
  });

  test('an out-and-back has one set of them, and a route that never moves has none', () => {
    const there = [displace(HERE, 0, -2000), displace(HERE, 0, 2000)];
    expect(marksOf([...there, there[0]!], frameAt(HERE, 16))).toEqual(
      marksOf(there, frameAt(HERE, 16)),
    );
    expect(marksOf([HERE, HERE, HERE], frameAt(HERE, 16))).toEqual([]);
  });
});
