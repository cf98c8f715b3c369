import type { Arrow } from '../../../domain/ride/types';
import { explainTrend } from '../trendReading';

const trendsAt = (speedMs: number, aboveM: number, arrow: Arrow) => ({
  speed: { value: speedMs, threshold: 5, arrow },
  elevation: { value: 100 + aboveM, threshold: 100, arrow },
});

test.each(['speed', 'elevation'] as const)('at the top of a climb, %s stands still', (measure) => {
  expect(explainTrend(measure, trendsAt(0, 8, 'flat'), 'metric', 60)).toEqual({
    lead: '',
    rest: 'Standing still',
  });
});

test.each([
  [8, 'up', '8 m above', ' the last 60\u00a0s'],
  [8, 'flat', '', '8 m above the last 60\u00a0s'],
  [-3, 'up', '', '3 m below the last 60\u00a0s'],
  [2, 'flat', '', 'Near the 60\u00a0s average'],
  [-1, 'up', '', 'Near the 60\u00a0s average'],
] as const)(
  '%d m off the average is told truly beside an arrow that is %s',
  (aboveM, arrow, lead, rest) => {
    expect(explainTrend('elevation', trendsAt(5, aboveM, arrow), 'metric', 60)).toEqual({
      lead,
      rest,
    });
  },
);
