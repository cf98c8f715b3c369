import { nextPoiName, tidyPoiName } from '../poi';

test.each([
  [[], 'POI 1'],
  [['Bridge'], 'POI 1'],
  [['POI 3', 'Bridge', 'poi 7'], 'POI 8'],
  [['POI 1', 'POI 99999999999999999999'], 'POI 2'],
])('after %j comes %s', (names, next) => {
  expect(nextPoiName(names.map((name) => ({ name })))).toBe(next);
});

test('a name becomes one line of at most 80 whole characters', () => {
  expect(tidyPoiName('  Old\n\tMill\u0000 ')).toBe('Old Mill');
  expect(tidyPoiName(`a${'🚲'.repeat(100)}`)).toBe(`a${'🚲'.repeat(79)}`);
});
