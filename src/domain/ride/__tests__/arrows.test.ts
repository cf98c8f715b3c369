import { pauseRide, readRide, resumeRide } from '../ride';
import { extendHistory, NO_HISTORY, rollingAverage } from '../rollingAverage';
import { at, expectNear, outside, play, road, RULES, type Stretch } from './riding';

const SURGE: Stretch[] = [
  [60, 15],
  [10, 15, 20],
  [90, 20],
];

const tones = (stretches: Stretch[]) =>
  play(road(stretches)).beeps.map(({ direction }) => direction);

test.each([[[1]], [[0.5]], [[5]], [[1, 0.2, 2.7]]])(
  '15 to 20 km/h shows up and beeps once, with fixes every %j s',
  (everyS) => {
    for (const speedMs of [undefined, null, 0]) {
      const fixes = road(SURGE, everyS).map((fix) =>
        speedMs === undefined ? fix : { ...fix, speedMs },
      );
      const { seen, beeps } = play(fixes);
      const arrows = seen.map(({ speed }) => speed.arrow);
      expect(arrows.filter((arrow, index) => arrow !== arrows[index - 1])).toEqual([
        'flat',
        'up',
        'flat',
      ]);
      expect(beeps).toEqual([{ measure: 'speed', direction: 'up' }]);
    }
  },
);

test('a 5% climb at 8 km/h turns the elevation arrow, which has its own switch', () => {
  const fixes = road([[180, 8]]).map((fix, second) => ({
    ...fix,
    altM: (second * 0.05 * 8) / 3.6,
  }));
  expect(play(fixes).beeps).toEqual([{ measure: 'elevation', direction: 'up' }]);
  const silent = play(fixes, { rules: { ...RULES, elevBeep: false } });
  expect(silent.last.elevation.arrow).toBe('up');
  expect(silent.beeps).toEqual([]);
});

test('a rise and then a fall play both tones', () => {
  expect(
    tones([
      [60, 18],
      [10, 24],
      [10, 14],
    ]),
  ).toEqual(['up', 'down']);
});

test('a flicker through flat does not repeat the tone, but a later surge does', () => {
  expect(
    tones([
      [60, 18],
      [6, 22],
      [8, 18],
      [6, 22],
    ]),
  ).toEqual(['up']);
  expect(
    tones([
      [60, 18],
      [6, 22],
      [60, 18],
      [6, 22],
    ]),
  ).toEqual(['up', 'up']);
});

test('braking for a red light beeps, and pulling away does not', () => {
  expect(
    tones([
      [60, 20],
      [6, 20, 0],
      [30, 0],
      [8, 0, 20],
      [90, 20],
    ]),
  ).toEqual(['down']);
});

test('a dropout does not beep, going or coming', () => {
  expect(play(road([[200, 20]]).filter(outside(60, 100))).beeps).toEqual([]);
});

test.each([
  [3, 1],
  [3.1, 0],
])('a turn that arrives %f s late plays %i beeps', (lateS, count) => {
  const fixes = road(SURGE);
  const turnMs = play(fixes).steps.find(({ beeps }) => beeps.length > 0)!.nowMs;
  const clock = ({ epochMs }: { epochMs: number }) =>
    epochMs < turnMs ? epochMs : Math.max(epochMs, turnMs + lateS * 1000);
  expect(play(fixes, { clock }).beeps).toHaveLength(count);
});

test('a new window takes effect at once, from the history already there, and in silence', () => {
  const fixes = road([
    [100, 15],
    [72, 20],
  ]);
  const { ride, last } = play(fixes.slice(0, 171));
  const rules = { ...RULES, thresholdWindowS: 120 };
  const { speed } = readRide(ride, rules, at(170));
  expect([last.speed.arrow, speed.arrow]).toEqual(['flat', 'up']);
  expectNear(speed.threshold, (50 * 15 + 70 * 20) / 120 / 3.6, 0.02);
  expect(play(fixes.slice(171), { from: ride, rules })).toMatchObject({
    beeps: [],
    last: { speed: { arrow: 'up' } },
  });
});

test('after Resume the threshold starts afresh, and the arrows wait for 5 s of data', () => {
  const fixes = road([
    [60, 10],
    [20, 10, 40],
  ]);
  const { ride, last } = play(fixes.slice(0, 70));
  const { seen } = play(fixes.slice(70), { from: resumeRide(pauseRide(ride, at(69)), at(70)) });
  expect(last.speed.arrow).toBe('up');
  expectNear(seen[0]!.speed.threshold, seen[0]!.speed.value!, 0.001);
  expect(seen.findIndex(({ speed }) => speed.arrow !== 'flat')).toBe(6);
});

test('a change that waits for a fix that never comes is shown after 2 s', () => {
  const { ride, last } = play(
    road([
      [60, 15],
      [1, 22],
    ]),
  );
  expect(last.speed.arrow).toBe('flat');
  expect(readRide(ride, RULES, at(63)).speed.arrow).toBe('up');
});

test('the threshold weighs values by time, not by number', () => {
  const history = [
    [0, 9],
    [20, 2],
    [21, 8],
    [22, 8],
  ]
    .map(([second, speedMs]) => ({
      epochMs: at(second!),
      segment: 0,
      speedMs: speedMs!,
      altM: null,
    }))
    .reduce(extendHistory, NO_HISTORY);
  expect(rollingAverage(history, 'speed', 10)).toBe((8 * 2 + 2 * 8) / 10);
  expect(rollingAverage(history, 'elevation', 10)).toBeNull();
});
