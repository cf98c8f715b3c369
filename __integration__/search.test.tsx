import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { HOME } from '../dev/rig/testRider';
import { distanceM } from '../src/domain/geo';
import type { Place } from '../src/domain/search/place';
import { Failure } from '../src/lib/failures';
import type { SearchScope } from '../src/services/ports/placeSearch';
import { cameraOf, drag, land } from './support/mapGestures';
import { settle, showPane, tap, typeInto } from './support/openApp';
import { north, openMapAtHome } from './support/searchMap';

const BAR = 'Search address or place';

const CAFE: Place = { ...north(5000), name: 'Mill Café', address: '12 Weir Lane', kind: 'cafe' };
const ROAD: Place = { ...north(-800), name: 'Mill Road', kind: 'road' };

interface Request extends SearchScope {
  query: string;
  answer(places: Place[] | Error): Promise<void>;
}

/** The server answers only when the test says so. */
async function openSearch(opening: Parameters<typeof openMapAtHome>[0] = {}) {
  const app = await openMapAtHome(opening);
  const requests: Request[] = [];
  app.phone.placeSearch = {
    search: (query, scope) =>
      new Promise((resolve, reject) => {
        const answer: Request['answer'] = (places) =>
          act(async () => (places instanceof Error ? reject(places) : resolve(places)));
        requests.push({ query, ...scope, answer });
      }),
  };

  async function submit(text: string, places?: Place[] | Error) {
    await typeInto(BAR, text);
    await pressEnter();
    if (places) await requests.at(-1)!.answer(places);
  }

  async function pick(place: Place) {
    await submit(place.name, [place]);
    fireEvent.press(within(screen.getByLabelText('Places')).getByRole('button'));
    await land();
  }

  return { ...app, requests, submit, pick };
}

async function pressEnter() {
  fireEvent(screen.getByLabelText(BAR), 'submitEditing');
  await settle();
}

function rowsOf(heading: string) {
  const rows = within(screen.getByLabelText(heading)).getAllByRole('button');
  return rows.map((row) => row.props.accessibilityLabel);
}

const isOpen = () => screen.queryByRole('button', { name: 'Water' }) !== null;

describe('while typing', () => {
  test('saved POIs match offline, despite typos and accents', async () => {
    const { addPoi } = await openSearch({ conditions: { isOffline: true } });
    await addPoi('Café Müller', 850);
    await addPoi('Bridge', 100);
    await typeInto(BAR, 'cafe muler');
    expect(rowsOf('Your POIs')).toEqual(['Café Müller, Saved 12 May 2027, 850 metres north']);

    await tap(/^Café Müller, Saved/);
    await land();
    expect(distanceM(cameraOf(), north(850))).toBeLessThan(1);
    await tap('Set as target');
    expect(
      screen.getByRole('button', { name: 'Target Café Müller, 850 metres north' }),
    ).toBeVisible();
  });

  test('a position is read on the phone, and saved as a typed POI', async () => {
    const { submit, requests, storedPois } = await openSearch();
    await submit('52,1 N 5,2 E');
    await land();
    expect(screen.getByRole('heading', { name: '52.10000° N, 5.20000° E' })).toBeVisible();
    await tap('Save as POI');
    expect(await storedPois()).toMatchObject([
      { name: 'POI 1', lat: 52.1, lon: 5.2, origin: 'manual' },
    ]);
    expect(requests).toEqual([]);
  });

  test.each([
    ['This link holds no position', 'https://maps.app.goo.gl/AbCd'],
    ['That is too long to search for', 'a pasted letter '.repeat(30)],
  ])('“%s” is said without sending the text', async (message, text) => {
    const { submit, requests } = await openSearch();
    await submit(text);
    expect(screen.getByText(message)).toBeVisible();
    expect(requests).toEqual([]);
  });

  test('recent picks outlast the app, newest first, and can be cleared', async () => {
    const first = await openSearch();
    for (const place of [CAFE, ROAD, CAFE]) await first.pick(place);
    const { phone } = await openSearch(first);
    await tap('Find nearby');
    expect(rowsOf('Recent').slice(1)).toEqual([
      'Mill Café, 12 Weir Lane, 5.0 kilometres north',
      'Mill Road, Road, 800 metres south',
    ]);
    await typeInto(BAR, 'road');
    expect(screen.queryByText('Mill Café')).toBeNull();
    await tap('Clear recent');
    expect(screen.queryByText('Mill Road')).toBeNull();
    expect(await phone.sql.all('SELECT * FROM recent_picks')).toEqual([]);
  });
});

describe('asking the server', () => {
  test('six letters ask nothing; submitting asks once; a refusal leaves the map and the POIs', async () => {
    const { addPoi, requests } = await openSearch();
    await addPoi('Bridge', 300);
    const camera = cameraOf();
    for (let typed = 1; typed <= 6; typed++) await typeInto(BAR, 'bridge'.slice(0, typed));
    await land();
    expect(requests).toEqual([]);

    await pressEnter();
    await pressEnter();
    expect(screen.getByText('Searching…')).toBeVisible();
    expect(requests).toMatchObject([{ query: 'bridge' }]);

    await requests[0]!.answer(new Failure('search-refused'));
    await land();
    expect(screen.getByText('Search needs a connection')).toBeVisible();
    expect(screen.getByText(/server refused/)).toBeVisible();
    expect(rowsOf('Your POIs')).toHaveLength(1);
    expect(cameraOf()).toEqual(camera);
  });

  test('offline, nothing is sent, and trying again works once back online', async () => {
    const { phone, requests } = await openSearch({ conditions: { isOffline: true } });
    await tap('Find nearby');
    await tap('Café');
    expect(screen.getByText('The phone is offline.')).toBeVisible();
    expect(requests).toEqual([]);
    phone.isOffline = false;
    await tap('Try again');
    await requests[0]!.answer([CAFE]);
    expect(rowsOf('Cafés near you')).toHaveLength(1);
    expect(screen.getByText('© OpenStreetMap contributors')).toBeVisible();
  });

  test('no match has its own message', async () => {
    const { submit } = await openSearch();
    await submit('zzz', []);
    expect(screen.getByText('No places found for “zzz”')).toBeVisible();
  });

  test('a late answer never replaces a newer one', async () => {
    const { submit, requests } = await openSearch();
    await submit('cafe');
    await submit('road', [ROAD]);
    expect(requests[0]!.signal?.aborted).toBe(true);
    await requests[0]!.answer([CAFE]);
    expect(rowsOf('Places')).toEqual(['Mill Road, Road, 800 metres south']);
  });

  test('a nearby search looks around the rider, or around the view once it is panned away', async () => {
    const { requests } = await openSearch();
    await tap('Find nearby');
    await tap('Water');
    expect(requests[0]!.kind).toBe('water');
    expect(distanceM(requests[0]!.near!, HOME)).toBeLessThan(1);

    await tap('Close search');
    await drag(0, 3000);
    await tap('Find nearby');
    await tap('Food');
    expect(distanceM(requests[1]!.near!, cameraOf())).toBeLessThan(1);
    await requests[1]!.answer([CAFE, ROAD]);
    expect(rowsOf('Food in this area')[0]).toMatch('800 metres');
  });

  test('a typed kind of place is looked for nearby, but a name that holds one is not', async () => {
    const { submit, requests } = await openSearch();
    await submit('Bike shop near me');
    await submit('Water Lane');
    expect(requests.map(({ kind }) => kind)).toEqual(['bike-shop', undefined]);
  });

  test('with no position, words are still searched for, and a nearby search says why not', async () => {
    const { submit, requests } = await openSearch({ hasFix: false });
    await submit('mill', [CAFE]);
    expect(rowsOf('Places')).toEqual(['Mill Café, 12 Weir Lane']);
    await tap('Toilets');
    expect(screen.getByText('Try again in a moment, or search for a town first.')).toBeVisible();
    expect(requests).toHaveLength(1);
  });
});

describe('a picked result', () => {
  test('stays in view as fixes arrive and the pane is left and shown again', async () => {
    const { pick, ride, services } = await openSearch();
    await pick(CAFE);
    await ride({ seconds: 10, kmh: 20 });
    await showPane('Computer');
    await showPane('Map');
    await land();
    expect(distanceM(cameraOf(), CAFE)).toBeLessThan(1);
    expect(screen.getByTestId('map-pin-picked')).toBeVisible();
    expect(services.settings.store.getState().tracking).toBe(false);
  });

  test('is shown at a zoom that fits it', async () => {
    const { pick } = await openSearch();
    await pick(CAFE);
    expect(cameraOf().zoom).toBeGreaterThanOrEqual(15);
    await pick({
      name: 'Big City',
      lat: 50,
      lon: 4,
      bounds: { south: 49.9, north: 50.1, west: 3.8, east: 4.2 },
    });
    expect(cameraOf().zoom).toBeLessThan(11);
  });

  test('is saved once, however often it is tapped, picked or targeted', async () => {
    const { pick, storedPois } = await openSearch();
    await pick(CAFE);
    fireEvent.press(screen.getByRole('button', { name: 'Save as POI' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save as POI' }));
    await settle();
    expect(screen.getByRole('button', { name: 'Mill Café pin' })).toBeVisible();
    await pick(CAFE);
    await tap('Set as target');
    expect(await storedPois()).toMatchObject([
      { name: 'Mill Café', origin: 'search', isTarget: 1 },
    ]);
  });

  test('that cannot be saved says so, and can be saved later', async () => {
    const { pick, phone, storedPois } = await openSearch();
    await pick(CAFE);
    phone.isDiskFull = true;
    await tap('Set as target');
    expect(screen.getByText('The change was not saved')).toBeVisible();
    phone.isDiskFull = false;
    await tap('Set as target');
    expect(await storedPois()).toMatchObject([{ isTarget: 1 }]);
    expect(screen.queryByLabelText('Chosen place')).toBeNull();
  });

  test('leaves its list to come back to, without asking again', async () => {
    const { submit, requests } = await openSearch();
    await submit('mill', [ROAD, CAFE]);
    await tap(/^Mill Road/);
    fireEvent(screen.getByLabelText(BAR), 'focus');
    expect(rowsOf('Places')).toHaveLength(2);
    expect(requests).toHaveLength(1);
  });
});

describe('in the middle of a search', () => {
  test('leaving the pane gives it up and keeps the text; leaving the app keeps it open', async () => {
    const { submit, requests, phone } = await openSearch();
    await submit('mill');
    await act(async () => phone.setInFront(false));
    await act(async () => phone.setInFront(true));
    expect(screen.getByText('Searching…')).toBeVisible();

    await showPane('Computer');
    await requests[0]!.answer([CAFE]);
    await showPane('Map');
    expect(isOpen()).toBe(false);
    expect(screen.getByLabelText(BAR)).toHaveDisplayValue('mill');
  });

  test('hiding the bar leaves nothing of search over the map', async () => {
    const { submit, requests, services } = await openSearch();
    await submit('mill');
    await act(() => services.settings.update({ showSearch: false }));
    await requests[0]!.answer([CAFE]);
    expect(screen.queryByLabelText(BAR)).toBeNull();
    expect(isOpen()).toBe(false);
  });

  test('Android’s back button closes search, then the result, and only then the pane', async () => {
    const handlers = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
    const listen = jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
      handlers.add(handler);
      return { remove: () => void handlers.delete(handler) };
    });
    const goBack = () =>
      act(async () => [...handlers].reverse().some((handler) => handler({} as never)));
    const { pick } = await openSearch();
    await pick(CAFE);
    await tap('Find nearby');

    await goBack();
    expect(isOpen()).toBe(false);
    expect(screen.getByLabelText('Chosen place')).toBeVisible();
    await goBack();
    expect(screen.queryByLabelText('Chosen place')).toBeNull();
    expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
    await goBack();
    expect(screen.getByRole('tab', { name: 'Computer' })).toBeSelected();
    listen.mockRestore();
  });
});

test('a result a few metres from a POI of the same name is known to be saved', async () => {
  const { addPoi, submit } = await openSearch();
  await addPoi('Mill Cafe', 5010);
  await submit('mill', [CAFE]);
  await tap(/^Mill Café, 12 Weir Lane/);
  expect(screen.getByText('Saved')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Save as POI' })).toBeNull();
});
