import { MAX_POI_NAME_LENGTH, tidyName } from '../names';
import { nextPoiName } from '../poi';

test.each([
  [[], 'POI 1'],
  [['Bridge'], 'POI 1'],
  [['POI 3', 'Bridge', 'poi 7'], 'POI 8'],
  [['POI 1', 'POI 99999999999999999999'], 'POI 2'],
])('after %j comes %s', (names, next) => {
  expect(nextPoiName(names.map((name) => ({ name })))).toBe(next);
});

test('a name becomes one line of at most 80 whole characters', () => {
  expect(tidyName('  Old\n\tMill\u0000 ', MAX_POI_NAME_LENGTH)).toBe('Old Mill');
  expect(tidyName(`a${'🚲'.repeat(100)}`, MAX_POI_NAME_LENGTH)).toBe(`a${'🚲'.repeat(79)}`);
});
