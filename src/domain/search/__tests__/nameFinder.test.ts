import fc from 'fast-check';
import { emphasise } from '../emphasis';
import { createNameFinder } from '../nameFinder';

const NAMES = [
  'Windmill',
  'Old Mill picnic spot',
  'Mill',
  'Hill top',
  'Bridge',
  'Łódź',
  'Café Müller',
  'Weißer See',
  'St John’s',
  '東京駅',
];

function find(query: string, names = NAMES) {
  return createNameFinder(names.map((name) => ({ name })))(query, 5).map(({ name }) => name);
}

test('the whole name leads, then the start of a word, then its inside', () => {
  expect(find('mill')).toEqual(['Mill', 'Old Mill picnic spot', 'Windmill']);
});

test.each([
  ['picnic old', 'Old Mill picnic spot'],
  ['lodz', 'Łódź'],
  ['CAFE MULLER', 'Café Müller'],
  ['weisser', 'Weißer See'],
  ["st. john's", 'St John’s'],
  ['東京', '東京駅'],
  ['brdge', 'Bridge'],
  ['brigde', 'Bridge'],
  ['cafe mueller', 'Café Müller'],
  ['picknik', 'Old Mill picnic spot'],
])('“%s” finds %s', (query, name) => expect(find(query)).toEqual([name]));

test.each(['berlin', 'xyz', 'q', '.*', '()'])('“%s” finds nothing', (query) => {
  expect(find(query)).toEqual([]);
});

test('a mistyped name is found at the far end of 2,000 similar ones', () => {
  const taps = Array.from({ length: 2000 }, (_, index) => `Water tap ${index}`);
  expect(find('watre tower', [...taps, 'Water tower'])[0]).toBe('Water tower');
});

test.each([
  ['Windmill Mill', 'mill', 'Windmill [Mill]'],
  ['Weißer See', 'see weiss', '[Weiß]er [See]'],
  ['Cafe\u0301 🚲 stop', 'cafe st', '[Cafe\u0301] 🚲 [st]op'],
  ['Bridge', 'brdge', 'Bridge'],
])('in %s, the match for “%s” stands out', (name, query, marked) => {
  const stretches = emphasise(name, query);
  expect(stretches.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('')).toBe(
    marked,
  );
});

test('emphasis never changes a name', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(5), (name, from) => {
      expect(
        emphasise(name, name.slice(from))
          .map(({ text }) => text)
          .join(''),
      ).toBe(name);
    }),
    { seed: 6 },
  );
});
