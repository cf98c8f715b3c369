import { act, fireEvent, screen } from '@testing-library/react-native';
import { displace } from '../src/domain/geo';
import { openApp, settle, showPane, tap, wait } from './support/openApp';

const figure = (label: string | RegExp) => screen.getByLabelText(label);

test('acceptance 2: 1 km in 4 minutes reads 1.00 km and 15 km/h after Stop, and is listed', async () => {
  const { ride } = await openApp();
  await tap('Start');
  await ride({ seconds: 241, kmh: 15 });
  await tap('Stop');
  await tap('Save ride');

  expect(figure('Distance 1.00 kilometres')).toBeVisible();
  expect(figure(/^Average speed (14\.9|15\.[01]) kilometres per hour/)).toBeVisible();
  expect(figure(/^Elapsed time 4 minutes/)).toBeVisible();
  expect(screen.getByText('Morning ride saved to Tracks')).toBeOnTheScreen();
  await showPane('Tracks');
  expect(screen.getByText('Morning ride')).toBeVisible();
});

test('acceptance 3: rising from 15 to 20 km/h turns the arrow up with exactly one beep', async () => {
  const { phone, ride } = await openApp({ settings: { speedBeep: true } });
  await tap('Start');
  await ride({ seconds: 60, kmh: 15 });
  expect(figure('Speed 15.0 kilometres per hour, steady')).toBeVisible();

  await ride({ seconds: 10, kmh: 15, toKmh: 20 });
  await ride({ seconds: 10, kmh: 20 });
  expect(figure(/^Speed (19\.\d|20\.\d) kilometres per hour, rising/)).toBeVisible();
  expect(screen.getByText(/^3\.\d km\/h faster than the last 60 s$/)).toBeVisible();

  await ride({ seconds: 120, kmh: 20 });
  expect(phone.beeps).toEqual([{ measure: 'speed', direction: 'up' }]);
});

test('the arrow still turns when playback throws', async () => {
  const { ride } = await openApp({
    settings: { speedBeep: true },
    conditions: { isSpeakerBroken: true },
  });
  await tap('Start');
  await ride({ seconds: 30, kmh: 25 });
  await ride({ seconds: 10, kmh: 25, toKmh: 12 });
  expect(figure(/^Speed .*, falling/)).toBeVisible();
});

test('a climb shows its arrow, its reason, its gradient and the height gained', async () => {
  const { ride } = await openApp();
  await tap('Start');
  await ride({ seconds: 240, kmh: 15, climbM: 50 });
  expect(figure(/^Elevation 1(49|50) metres, rising/)).toBeVisible();
  expect(screen.getByText(/^[67] m above the last 60 s$/)).toBeVisible();
  expect(screen.getByText(/^\+5% · (48|49|50) m climbed$/)).toBeVisible();
});

test('a new threshold window applies at once, from the history already there', async () => {
  const { ride, services } = await openApp();
  await tap('Start');
  await ride({ seconds: 60, kmh: 15 });
  await ride({ seconds: 5, kmh: 15, toKmh: 22 });
  await ride({ seconds: 25, kmh: 22 });
  expect(figure(/^Speed .*, rising/)).toBeVisible();
  await act(() => services.settings.update({ thresholdWindowS: 10 }));
  expect(figure(/^Speed .*, steady/)).toBeVisible();
});

test('speed and elevation are live before Start, and turn to dashes when fixes cease', async () => {
  const { ride } = await openApp();
  expect(figure('GPS searching')).toBeVisible();
  await ride({ seconds: 10, kmh: 18 });
  expect(figure('GPS good')).toBeVisible();
  expect(figure(/^Speed 18\.0/)).toBeVisible();
  expect(figure('Distance 0.00 kilometres')).toBeVisible();

  await wait(5000);
  expect(figure('GPS lost')).toBeVisible();
  expect(figure('Speed no reading')).toBeVisible();
  expect(figure('Elevation no reading')).toBeVisible();
});

test('travel during a pause adds no distance and no time', async () => {
  const { ride, rider } = await openApp();
  await tap('Start');
  await ride({ seconds: 121, kmh: 15 });
  await tap('Pause');
  await wait(600_000);
  rider.at = displace(rider.at, 2000, 0);
  await tap('Resume');
  await ride({ seconds: 121, kmh: 15 });
  expect(figure('Distance 1.00 kilometres')).toBeVisible();
  expect(figure('Elapsed time 4 minutes 2 seconds')).toBeVisible();
});

test('a stray tap on Stop, even a double one, leaves the ride recording', async () => {
  const { ride } = await openApp();
  await tap('Start');
  await ride({ seconds: 21, kmh: 18 });
  await tap('Stop');
  fireEvent.press(screen.getByRole('button', { name: 'Save ride' }));
  await ride({ seconds: 20, kmh: 18 });
  await tap('Keep riding');
  expect(screen.getByText('Recording')).toBeVisible();
  expect(figure('Distance 0.20 kilometres')).toBeVisible();
});

test('a double tap on Start does not pause the ride', async () => {
  const { ride } = await openApp();
  await ride({ seconds: 1, kmh: 0 });
  await tap('Start');
  fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
  await settle();
  expect(screen.getByText('Recording')).toBeVisible();
  expect(screen.getByText('Since 09:14')).toBeVisible();
});

test('a ride with one point is discarded, and the rider is told why', async () => {
  const { phone, ride } = await openApp();
  await tap('Start');
  await ride({ seconds: 1, kmh: 15 });
  await tap('Stop');
  await tap('Save ride');
  expect(screen.getByText('It had fewer than 2 GPS points.')).toBeOnTheScreen();
  expect(
    await phone.sql.all('SELECT id FROM tracks UNION SELECT trackId FROM track_points'),
  ).toEqual([]);
});

test('the next Start clears the figures of the last ride', async () => {
  const { ride } = await openApp({ settings: { units: 'imperial' } });
  await tap('Start');
  await ride({ seconds: 241, kmh: 15 }, 10);
  await tap('Stop');
  await tap('Save ride');
  expect(figure('Distance 0.62 miles')).toBeVisible();
  await tap('Start');
  expect(figure('Distance 0.00 miles')).toBeVisible();
});

describe.each(['recording', 'paused'])('a ride killed while %s', (phase) => {
  async function killAndReopen() {
    const app = await openApp();
    await tap('Start');
    await app.ride({ seconds: 600, kmh: 18 }, 20);
    if (phase === 'paused') await tap('Pause');
    jest.setSystemTime(Date.now() + 3_600_000);
    return openApp(app);
  }

  test('is offered with its distance and time, and saves with every point', async () => {
    const { phone } = await killAndReopen();
    expect(screen.getByText('Unfinished ride')).toBeVisible();
    expect(figure(/^Ridden (2\.99|3\.00) kilometres/)).toBeVisible();
    expect(figure('Time 10 minutes 0 seconds')).toBeVisible();
    await tap('Save ride');
    expect(await phone.sql.all('SELECT state, pointCount FROM tracks')).toEqual([
      { state: 'saved', pointCount: 600 },
    ]);
    expect(screen.queryByText('Unfinished ride')).toBeNull();
  });

  test('resumes in a new segment, without the dead time', async () => {
    const { phone, ride, rider } = await killAndReopen();
    rider.at = displace(rider.at, 5000, 0);
    await tap('Resume ride');
    await ride({ seconds: 60, kmh: 18 });
    expect(figure('Elapsed time 11 minutes 0 seconds')).toBeVisible();
    expect(figure(/^Distance 3\.(29|30) kilometres/)).toBeVisible();
    expect(
      await phone.sql.all('SELECT count(*) AS points FROM track_points GROUP BY segment'),
    ).toEqual([{ points: 600 }, { points: 60 }]);
  });
});

test('a full disk is shown, the figures stay live, and everything is written once there is room', async () => {
  const { phone, ride } = await openApp();
  await tap('Start');
  await ride({ seconds: 21, kmh: 18 });
  phone.isDiskFull = true;
  await ride({ seconds: 40, kmh: 18 });
  expect(screen.getByText('The ride is not being saved')).toBeVisible();
  expect(figure('Distance 0.30 kilometres')).toBeVisible();

  phone.isDiskFull = false;
  await ride({ seconds: 1, kmh: 18 });
  expect(screen.queryByText('The ride is not being saved')).toBeNull();
  expect(await phone.sql.all('SELECT seq FROM track_points')).toHaveLength(62);
});

test('a ride that cannot be saved stays open, and saves whole later', async () => {
  const { phone, ride } = await openApp();
  phone.isDiskFull = true;
  await tap('Start');
  await ride({ seconds: 30, kmh: 18 });
  await tap('Stop');
  await tap('Save ride');
  expect(screen.getByText('The ride could not be saved yet')).toBeVisible();

  phone.isDiskFull = false;
  await tap('Save ride');
  expect(await phone.sql.all('SELECT state, pointCount FROM tracks')).toEqual([
    { state: 'saved', pointCount: 30 },
  ]);
});

test('"Keep riding" undoes the pause of a failed save, but not the rider’s own', async () => {
  const { phone, ride } = await openApp();
  await tap('Start');
  await ride({ seconds: 10, kmh: 18 });
  phone.isDiskFull = true;
  for (const name of ['Stop', 'Save ride', 'Keep riding']) await tap(name);
  expect(screen.getByText('Recording')).toBeVisible();
  for (const name of ['Pause', 'Stop', 'Keep riding']) await tap(name);
  expect(screen.getByText('Paused')).toBeVisible();
});

test('the map says when the signal is lost or the ride is paused, and dashes the target', async () => {
  const { ride, rider, services } = await openApp();
  await act(() => services.pois.add({ ...rider.at, name: 'Home', origin: 'here', isTarget: true }));
  await tap('Start');
  await showPane('Map');
  await ride({ seconds: 10, kmh: 18 });
  expect(figure(/^Target Home, \d+ metres/)).toBeVisible();
  await wait(5000);
  expect(figure('Target Home, Waiting for GPS')).toBeVisible();
  await tap('No GPS signal');
  await tap('Pause');
  await showPane('Map');
  expect(screen.getByText('Ride paused')).toBeVisible();
});

test('riding on while paused brings a reminder on every pane', async () => {
  const { ride } = await openApp();
  await tap('Start');
  await ride({ seconds: 10, kmh: 18 });
  await tap('Pause');
  await showPane('Tracks');
  await ride({ seconds: 90, kmh: 18 });
  await tap('You are riding while paused');
  await tap('Resume');
  expect(screen.getByText('Recording')).toBeVisible();
  expect(screen.queryByText('You are riding while paused')).toBeNull();
});
