import { act, screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';
import type { Settings } from '../src/domain/settings';
import { layOut, openApp, showPane, tap, wait } from './support/openApp';

const HIDDEN_TOO = { includeHiddenElements: true };

const chart = (name: 'Speed' | 'Elevation') =>
  screen.getByLabelText(new RegExp(`^${name} chart`), HIDDEN_TOO);
const pathsOf = (name: 'Speed' | 'Elevation') =>
  within(chart(name))
    .UNSAFE_getAllByType(Path)
    .map(({ props }) => props);
const dashedLines = () =>
  pathsOf('Speed')
    .filter(({ strokeDasharray }) => strokeDasharray)
    .map(({ d }) => d);

async function showTrends() {
  await showPane('Trends');
  await layOut(324, 180);
}

/** Two minutes at 15 km/h on the flat, then a spurt up a hill. */
async function openMidRide(settings?: Partial<Settings>) {
  const app = await openApp({ settings });
  await tap('Start');
  await app.ride({ seconds: 120, kmh: 15 }, 20);
  await app.ride({ seconds: 10, kmh: 15, toKmh: 25, climbM: 4 });
  await app.ride({ seconds: 20, kmh: 25, climbM: 12 });
  await showTrends();
  const change = (patch: Partial<Settings>) => act(() => app.services.settings.update(patch));
  return { ...app, change };
}

test('before any ride the pane explains itself and leads to Start', async () => {
  await openApp();
  await showTrends();
  expect(screen.getByText('No ride to chart yet')).toBeVisible();
  await tap('Go to Computer');
  await tap('Start');
  await showTrends();
  expect(screen.getByText('Waiting for GPS')).toBeVisible();
});

test('each card has its value, arrow, explanation and threshold', async () => {
  await openMidRide();
  expect(screen.getByLabelText('Speed 25.0 kilometres per hour, rising')).toBeVisible();
  expect(screen.getByText(/^[56]\.\d km\/h faster than the last 60 s$/)).toBeVisible();
  expect(
    screen.getByLabelText(/^Dashed line, 60 second average, 1[89]\.\d kilometres/),
  ).toBeVisible();
  expect(screen.getByLabelText(/^Elevation 11\d metres, rising$/)).toBeVisible();
  expect(screen.getByText(/^\d+ m above the last 60 s$/)).toBeVisible();
});

test('a new window redraws the dashed line at once', async () => {
  const app = await openMidRide();
  const before = dashedLines();
  await app.change({ thresholdWindowS: 10 });
  expect(dashedLines()).not.toEqual(before);
  expect(screen.getByLabelText(/^Dashed line, 10 second average, 25\.0 kilometres/)).toBeVisible();
  await app.change({ thresholdWindowS: 60 });
  expect(dashedLines()).toEqual(before);
});

test('the pane follows the units, the line width and the trend font, but not the main font', async () => {
  const app = await openMidRide({ units: 'imperial', lineWidthPx: 7, mainFontPt: 60 });
  const tick = () => within(chart('Speed')).getByText('10', HIDDEN_TOO);
  expect(pathsOf('Speed')).toContainEqual(expect.objectContaining({ strokeWidth: 7 }));
  expect(screen.getByText('15.5')).toHaveStyle({ fontSize: 36 });
  expect(tick()).toHaveStyle({ fontSize: 12 });
  await app.change({ trendFontPt: 20 });
  expect(screen.getByText('15.5')).toHaveStyle({ fontSize: 60 });
  expect(tick()).toHaveStyle({ fontSize: 20 });
});

test('the last five minutes leave out an earlier sprint that the whole ride keeps', async () => {
  const app = await openMidRide();
  await app.ride({ seconds: 10, kmh: 25, toKmh: 18 });
  await app.ride({ seconds: 400, kmh: 18 }, 100);
  expect(chart('Speed')).toHaveAccessibleName(/and 25\.\d kilometres per hour over 9 minutes/);
  await tap('5 min', 'radio');
  expect(chart('Speed')).toHaveAccessibleName(
    /between 18\.0 and 18\.0 .* over 5 minutes 0 seconds/,
  );
});

test('a pause breaks the lines and takes up no time', async () => {
  const app = await openMidRide();
  await act(app.services.recorder.pause);
  await app.ride({ seconds: 600, kmh: 25 }, 100);
  expect(screen.getByText(/^Paused\./)).toBeVisible();
  await act(app.services.recorder.resume);
  await app.ride({ seconds: 40, kmh: 25 });
  expect(chart('Speed')).toHaveAccessibleName(/over 3 minutes \d seconds/);
  expect(dashedLines()).toHaveLength(2);
});

test('nothing is redrawn while hidden, and the pane catches up on return', async () => {
  const app = await openMidRide();
  await showPane('Computer');
  const before = dashedLines();
  await app.ride({ seconds: 60, kmh: 25 }, 20);
  expect(dashedLines()).toEqual(before);
  await showPane('Trends');
  expect(dashedLines()).not.toEqual(before);
});

test('a recovered ride has the charts that it had before', async () => {
  const app = await openMidRide();
  await act(app.services.recorder.pause);
  const before = dashedLines();
  await openApp(app);
  await tap('Resume ride');
  await showTrends();
  expect(dashedLines()).toEqual(before);
});

test('the ride stays after Stop, until the next Start', async () => {
  const app = await openMidRide();
  const before = dashedLines();
  await act(app.services.recorder.stop);
  await app.ride({ seconds: 20, kmh: 25 });
  expect(dashedLines()).toEqual(before);
  expect(screen.getByLabelText(/^Average speed 16\.\d kilometres per hour$/)).toBeVisible();
  await act(app.services.recorder.start);
  await wait(1);
  expect(screen.queryByRole('img', { name: /chart/ })).toBeNull();
});
