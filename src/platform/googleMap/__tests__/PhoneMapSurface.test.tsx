import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import {
  layOutCards,
  openMap,
  riderOffCentreDp,
} from '../../../../__integration__/support/mapPane';
import { showPane, tap, wait } from '../../../../__integration__/support/openApp';
import { dragged, zoomedAbout, type Camera } from '../../../domain/map/camera';
import { THEMES } from '../../../theme/tokens';
import { fromGoogleCamera, toGoogleCamera } from '../convert';
import { PhoneMapSurface } from '../PhoneMapSurface';
import FakeMapView from './fakeGoogleMaps';

jest.mock('react-native-maps', () => jest.requireActual('./fakeGoogleMaps'));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

const SECOND = { seconds: 1, kmh: 20 };
const EVENTS = {
  start: 'onRegionChangeStart',
  move: 'onRegionChange',
  idle: 'onRegionChangeComplete',
} as const;

const google = (): FakeMapView => screen.UNSAFE_getByType(FakeMapView).instance;
const camera = () => fromGoogleCamera(google().camera);

const dragBy = (x: number) => (from: Camera) => dragged(from, { x, y: 0 });
const zoomBy = (steps: number) => (from: Camera) => zoomedAbout(from, steps, { x: 120, y: 150 });

async function openGoogleMap() {
  const app = await openMap({ MapSurface: PhoneMapSurface });
  await act(async () => google().becomeReady());
  await app.ride(SECOND);
  return app;
}

/**
 * Plays native events. A `!` is `isGesture`, `hand` is the moment at which the hand changes the
 * camera, `fix` is a second of riding, and a number is a wait.
 */
async function play(
  app: Awaited<ReturnType<typeof openMap>>,
  script: string,
  change: (from: Camera) => Camera,
) {
  const surface = screen.getByTestId('google-surface');
  for (const word of script.split(' ')) {
    const event = EVENTS[word.replace('!', '') as keyof typeof EVENTS];
    if (event)
      await act(async () =>
        google().props[event]?.({} as never, { isGesture: word.endsWith('!') }),
      );
    else if (word === 'hand') google().camera = toGoogleCamera(change(camera()));
    else if (word === 'fix') await app.ride(SECOND);
    else if (word === 'down') fireEvent(surface, 'touchStart', { nativeEvent: { touches: [{}] } });
    else if (word === 'up') fireEvent(surface, 'touchEnd', { nativeEvent: { touches: [] } });
    else if (word === 'cancel') fireEvent(surface, 'touchCancel');
    await wait(Number(word) || 1);
  }
}

beforeEach(() => {
  Constants.expoConfig!.extra = { hasGoogleMapsKey: { ios: true, android: true } };
});

afterEach(() => jest.restoreAllMocks());

describe('gestures', () => {
  async function expectOutcomes(
    cases: [script: string, change: (from: Camera) => Camera, isTracking: boolean, zoom: number][],
  ) {
    const app = await openGoogleMap();
    for (const [script, change, isTracking, zoom] of cases) {
      await act(() => app.services.settings.update({ tracking: true }));
      google().orders.length = 0;
      await play(app, script, change);
      expect({ script, orders: google().orders }).toEqual({ script, orders: [] });
      await wait(400);
      await app.ride(SECOND);
      expect({
        script,
        isTracking: app.services.settings.store.getState().tracking,
        isCentred: riderOffCentreDp(app, camera()) < 0.01,
        zoom: camera().zoom,
      }).toEqual({ script, isTracking, isCentred: isTracking, zoom });
    }
  }

  test('in Android’s order of events, only a pan ends tracking, and no order interrupts the hand', () =>
    expectOutcomes([
      ['down fix start! hand move! fix up idle!', dragBy(100), false, 16],
      ['down start! hand move! up idle!', dragBy(10), true, 16],
      // A fling, which interrupts a glide and goes on after the finger has lifted.
      ['start move down start! move! up fix hand move! idle!', dragBy(300), false, 16],
      ['down start! hand move! fix up idle!', zoomBy(-2), true, 14],
      ['down up 150 down up 50 start! hand move! 500 idle!', zoomBy(1), true, 15],
    ]));

  test('so too in iOS’s, where the map cancels touches and rests in mid-drag', () =>
    expectOutcomes([
      ['down cancel start! hand move! fix idle!', dragBy(100), false, 16],
      ['down start! hand move! idle! fix start! hand move! up idle!', dragBy(15), false, 16],
      // The interrupted glide's end comes late; then an order has overwritten the flag.
      ['start move start! idle! move! fix hand move! idle!', dragBy(100), false, 16],
      ['start! start hand move fix idle', dragBy(100), false, 16],
      ['start! hand move! fix idle!', zoomBy(-2), true, 14],
      // Tapping a marker moves the camera to it, whatever `moveOnMarkerPress` says.
      ['down up start hand move idle', dragBy(100), true, 14],
    ]));

  test('a finger that is never heard to lift does not hold the map for ever', async () => {
    const app = await openGoogleMap();
    await play(app, 'down fix 10000', dragBy(0));
    expect(riderOffCentreDp(app, camera())).toBeCloseTo(0);
  });
});

test('following leaves the zoom alone, unless a button has changed it', async () => {
  const { ride } = await openGoogleMap();
  await ride(SECOND);
  expect(google().orders.at(-1)).toEqual({ center: expect.anything(), heading: 0, duration: 1000 });
  await tap('Zoom in');
  await ride(SECOND);
  expect(google().orders.at(-1)).toMatchObject({ zoom: 17, duration: 1000 });
});

test('padding waits for the map, keeps the logo above the cards, and re-places the camera', async () => {
  await openMap({ MapSurface: PhoneMapSurface });
  expect(google().props).toMatchObject({
    mapPadding: undefined,
    initialCamera: { heading: 0, pitch: 0 },
    customMapStyle: [],
  });
  expect(google().orders).toEqual([]);
  await act(async () => google().becomeReady());
  await tap('Zoom in');
  layOutCards(220);
  expect(google().props.mapPadding).toMatchObject({ bottom: 220 });
  expect(google().orders.at(-1)).toEqual({ center: expect.anything(), heading: 0, zoom: 3 });
});

test('Android gets a fresh view, on the rider and at their zoom, on coming back to the pane', async () => {
  const app = await openGoogleMap();
  jest.replaceProperty(Platform, 'OS', 'android');
  const first = google();
  await tap('Zoom in');
  await showPane('Computer');
  await app.ride({ seconds: 30, kmh: 20 });
  await showPane('Map');
  await act(async () => google().becomeReady());
  expect(google()).not.toBe(first);
  expect([riderOffCentreDp(app, camera()), camera().zoom]).toEqual([0, 17]);
});

test('a fix hands Google only the trail’s tail, and a new ride unmounts the lines', async () => {
  const { ride, services } = await openGoogleMap();
  await act(() => services.recorder.start());
  await ride({ seconds: 130, kmh: 20 }, 130);
  const green = () =>
    screen
      .getAllByTestId('polyline')
      .map(({ props }) => props)
      .filter(({ strokeColor }) => strokeColor === THEMES.day.colors.trail);
  const [frozen, tail] = green();
  await ride(SECOND);
  expect(green()[0]).toBe(frozen);
  expect(green()[1]!.coordinates).toHaveLength(tail!.coordinates.length + 1);
  await act(() => services.recorder.stop());
  await act(() => services.recorder.start());
  expect(screen.queryByTestId('polyline')).toBeNull();
});

test.each(['android', 'ios'] as const)(
  'on %s a long press adds a pin that can be tapped',
  async (os) => {
    jest.replaceProperty(Platform, 'OS', os);
    await openGoogleMap();
    const coordinate = { latitude: 52.091, longitude: 5.121 };
    await act(async () => google().props.onLongPress?.({ nativeEvent: { coordinate } } as never));
    await tap('Add POI here');
    await wait(600);
    const pin = screen.getByLabelText('POI 1 pin');
    expect(pin.props.coordinate).toEqual(coordinate);
    expect(['image' in pin.props, pin.children.length]).toEqual(
      os === 'android' ? [true, 0] : [false, 1],
    );
    expect(screen.getAllByTestId('marker').filter(({ props }) => props.tracksViewChanges)).toEqual(
      [],
    );
    fireEvent.press(pin);
    expect(screen.getByRole('heading', { name: 'POI 1' })).toBeOnTheScreen();
  },
);

describe('the plain surface stands in', () => {
  test('without a key for this platform, when Google’s view is never mounted', async () => {
    Constants.expoConfig!.extra = { hasGoogleMapsKey: { ios: false, android: true } };
    await openMap({ MapSurface: PhoneMapSurface });
    expect(screen.getByTestId('map-surface')).toBeOnTheScreen();
    expect(screen.queryByTestId('google-surface')).toBeNull();
  });

  test('while Google’s view is late, which then starts on the rider', async () => {
    const app = await openMap({ MapSurface: PhoneMapSurface });
    await app.ride({ seconds: 5, kmh: 20 });
    expect(screen.getByTestId('map-surface')).toBeOnTheScreen();
    await act(async () => google().becomeReady());
    expect(screen.queryByTestId('map-surface')).toBeNull();
    expect([riderOffCentreDp(app, camera()), camera().zoom]).toEqual([0, 16]);
  });

  test('when Google’s view throws', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(FakeMapView.prototype, 'render').mockImplementation(() => {
      throw new Error('No native view');
    });
    await openMap({ MapSurface: PhoneMapSurface });
    expect(screen.getByTestId('map-surface')).toBeOnTheScreen();
  });
});
