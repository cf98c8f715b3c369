import { screen } from '@testing-library/react-native';
import { StatusBar } from 'react-native';
import { UnistylesRuntime } from 'react-native-unistyles';
import { getTimes } from 'suncalc';
import { createTestRider, HOME } from '../dev/rig/testRider';
import { inTimeZone } from '../dev/rig/timeZone';
import { openApp, tap, wait } from './support/openApp';

const TROMSO = { lat: 69.65, lon: 18.96 };
const AUCKLAND = { lat: -36.85, lon: 174.76 };
const STANDING = { seconds: 3, kmh: 0 };

// Unistyles' mock never changes its colours, so these tests watch which theme is asked for.
const setTheme = jest.spyOn(UnistylesRuntime, 'setTheme');
const themesSet = () => setTheme.mock.calls.flat();

beforeEach(() => setTheme.mockClear());

test('the colours turn by themselves at sunset, mid-ride, at the time that Options gave', () =>
  inTimeZone('Europe/Amsterdam', async () => {
    const { sunset } = getTimes(new Date('2027-05-12T12:00Z'), HOME.lat, HOME.lon);
    jest.setSystemTime(Number(sunset) - 20_000);
    const { ride } = await openApp();
    await tap('Start');
    await tap('Options');
    await ride({ seconds: 18, kmh: 20 });
    expect(screen.getByText(/^Night colours from 21:2\d$/)).toBeVisible();
    expect(themesSet()).toEqual(['day']);

    await ride({ seconds: 4, kmh: 20 });
    expect(screen.getByText(/^Day colours from 05:4\d$/)).toBeVisible();
    expect(themesSet()).toEqual(['day', 'night']);
    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');

    await tap('Day', 'radio');
    expect(themesSet()).toEqual(['day', 'night', 'day']);
  }));

test.each([
  ['2027-06-21T22:45Z', 'day', 'Day colours: the sun is not setting here'],
  ['2027-12-21T10:45Z', 'night', 'Night colours: the sun is not rising here'],
])('Tromsø at %s has the %s colours', async (now, scheme, outlook) => {
  jest.setSystemTime(new Date(now));
  const { ride } = await openApp({ rider: createTestRider(TROMSO) });
  await tap('Options');
  expect(screen.getByText('Follows the phone until your position is known')).toBeVisible();
  await ride(STANDING);
  expect(themesSet().at(-1)).toBe(scheme);
  expect(screen.getByText(outlook)).toBeVisible();
});

test('a night start is dark before any fix, until a fix shows that the rider has flown', async () => {
  const first = await openApp();
  await first.ride(STANDING);
  jest.setSystemTime(new Date('2027-05-20T23:00Z'));
  setTheme.mockClear();
  const { services, rider, ride } = await openApp(first);
  expect(themesSet()).toEqual(['night']);
  expect(services.settings.store.getState().lastPosition).toEqual({ lat: 52.1, lon: 5.1 });

  rider.at = AUCKLAND;
  await ride(STANDING);
  expect(themesSet()).toEqual(['night', 'day']);
});

test('the colours follow a clock that is put back', async () => {
  jest.setSystemTime(new Date('2027-05-12T23:00Z'));
  await openApp({ settings: { lastPosition: HOME } });
  jest.setSystemTime(new Date('2027-05-12T11:00Z'));
  await wait(1000);
  expect(themesSet()).toEqual(['night', 'day']);
});
