import { distanceM } from '../../../src/domain/geo';
import { NEARBY_KINDS } from '../../../src/domain/search/place';
import { TOWN_CENTRE } from '../../town/plan';
import { createTownSearch } from '../placeSearch';

const near = TOWN_CENTRE;
const { search } = createTownSearch({ isOffline: async () => false });

beforeAll(() => jest.useFakeTimers());

async function answer(...question: Parameters<typeof search>) {
  const places = search(...question);
  await jest.runAllTimersAsync();
  return places;
}

test.each([
  ['mill', 'Mill House Café'],
  ['castle', 'Alderford Castle'],
  ['12 Weir Lane', '12 Weir Lane'],
  ['high street 40, alderford', '40 High Street'],
  ['Paris', 'Paris'],
  ['lodz', 'Łódź'],
])('"%s" finds %s', async (query, name) => {
  expect(await answer(query, { near })).toContainEqual(expect.objectContaining({ name }));
});

test.each(['atlantis', ' , '])('"%s" finds nothing', async (query) => {
  expect(await answer(query)).toEqual([]);
});

test.each(NEARBY_KINDS)('a nearby search for %s lists that kind, nearest first', async (kind) => {
  const places = await answer('', { near, kind });
  const distancesM = places.map((place) => distanceM(near, place));
  expect(new Set(places.map((place) => place.kind))).toEqual(new Set([kind]));
  expect(distancesM).toEqual([...distancesM].sort((a, b) => a - b));
});

test('a search fails if the phone is offline when the answer is due', async () => {
  const places = createTownSearch({ isOffline: async () => true }).search('mill');
  jest.runAllTimers();
  await expect(places).rejects.toMatchObject({ kind: 'search-offline' });
});
