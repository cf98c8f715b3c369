import fc from 'fast-check';
import { readRows } from '../readRows';

const AT = { lat: '52.09', lon: '5.12' };
const TOWN = { suburb: 'Northfield', town: 'Alderford', state: 'Wessex', country: 'Albion' };
const STREET = { house_number: '12', road: 'Weir Lane', ...TOWN };

test.each([
  [
    'a named place',
    { name: 'Mill House', category: 'amenity', type: 'cafe', address: STREET },
    ['Mill House', '12 Weir Lane, Alderford', 'cafe'],
  ],
  [
    'a house',
    { name: '', category: 'building', type: 'detached', address: STREET },
    ['12 Weir Lane', 'Northfield, Alderford', 'address'],
  ],
  [
    'an unnamed tap',
    {
      name: '',
      category: 'amenity',
      type: 'drinking_water',
      address: { road: 'Weir Lane', ...TOWN },
    },
    ['Drinking water', 'Weir Lane, Alderford', 'water'],
  ],
  [
    'a road, in the json format',
    {
      name: 'Weir Lane',
      class: 'highway',
      type: 'cycleway',
      address: { road: 'Weir Lane', ...TOWN },
    },
    ['Weir Lane', 'Northfield, Alderford', 'road'],
  ],
  [
    'a town mapped as a boundary',
    {
      name: 'Alderford',
      category: 'boundary',
      type: 'administrative',
      addresstype: 'town',
      address: { ...TOWN, suburb: undefined },
    },
    ['Alderford', 'Wessex, Albion', 'settlement'],
  ],
  [
    'a postcode',
    {
      category: 'place',
      type: 'postcode',
      display_name: 'Alderford, AL1, Albion',
      address: { town: 'Alderford', postcode: 'AL1' },
    },
    ['AL1', 'Alderford', 'region'],
  ],
  [
    'a sight from an older server',
    {
      class: 'tourism',
      type: 'museum',
      display_name: 'Old Mill, 12, Weir Lane, Northfield, Alderford',
    },
    ['Old Mill', '12 Weir Lane, Northfield', 'sight'],
  ],
  [
    'a house from an older server',
    { class: 'place', type: 'house', display_name: '12a, Weir Lane, Northfield, Alderford' },
    ['12a Weir Lane', 'Northfield, Alderford', 'address'],
  ],
  [
    'a place with no address',
    { category: 'craft', type: 'cooper', display_name: 'Cooperage' },
    ['Cooperage', undefined, undefined],
  ],
])('%s gets a short name, address and kind', (_, fields, expected) => {
  const [place] = readRows([{ ...AT, ...fields }]);
  expect([place?.name, place?.address, place?.kind]).toEqual(expected);
});

test('a bounding box comes south, north, west, east, and one around the world is dropped', () => {
  const boxes = [
    ['1', '2', '3', '4'],
    ['-50', '51', '-178', '172'],
  ];
  const places = readRows(boxes.map((boundingbox) => ({ ...AT, name: 'Land', boundingbox })));
  expect(places.map(({ bounds }) => bounds)).toEqual([
    { south: 1, north: 2, west: 3, east: 4 },
    undefined,
  ]);
});

test('whatever the other fields hold, a row with a name and a position is a place', () => {
  const fields = [
    'display_name',
    'category',
    'type',
    'addresstype',
    'address',
    'boundingbox',
    'importance',
  ];
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...fields), fc.jsonValue()), (junk) => {
      expect(readRows([{ ...junk, ...AT, name: 'Mill' }])).toMatchObject([
        { name: 'Mill', lat: 52.09 },
      ]);
    }),
    { seed: 6 },
  );
});
