import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../dev/rig/testPhone';
import { openApp, showPane, tap } from './support/openApp';

async function openVersion1() {
  jest.setSystemTime(Date.UTC(2027, 4, 12));
  const phone = await createTestPhone();
  await phone.sql.exec(readFileSync(`${__dirname}/fixtures/version1.sql`, 'utf8'));
  return openApp({ phone });
}

describe('a version 1 database keeps', () => {
  test('its open ride, which can be resumed and saved', async () => {
    const { services, ride } = await openVersion1();
    expect(screen.getByLabelText('Ridden 0.05 kilometres')).toBeVisible();
    await tap('Resume ride');
    await ride({ seconds: 21, kmh: 18 });
    await tap('Stop');
    await tap('Save ride');
    expect(screen.getByLabelText('Distance 0.15 kilometres')).toBeVisible();
    const [saved] = (await services.tracks.page(null)).tracks;
    expect(saved).toMatchObject({
      name: 'Evening ride',
      pointCount: 27,
      movingTimeS: 25,
      maxSpeedMs: 10,
    });
  });

  test('its tracks, with every point, segment and time', async () => {
    const { services, phone } = await openVersion1();
    await tap('Close');
    await showPane('Tracks');
    expect(
      screen.getByLabelText(/^Dyke & miller's path, Following, .* 1\.80 kilometres$/),
    ).toBeVisible();
    expect(
      screen.getByLabelText(/^Morning ride, .* 0\.10 kilometres, 0 minutes 12 seconds$/),
    ).toBeVisible();
    expect(services.route.followed.getState().route).toMatchObject({
      lines: [[{ lat: 52.09, lon: 5.12 }, { lat: 52.1 }, { lon: 5.13 }]],
      waypoints: [{ name: 'Café', lat: 52.1, lon: 5.12 }],
    });

    const [, ride] = (await services.tracks.page(null)).tracks;
    const gpx = phone.files.folder.get(
      `Tracks/${await services.tracks.exportFile(ride!, 'track')}`,
    )!;
    expect(gpx.split('<trkseg>').map((part) => part.split('<trkpt ').length - 1)).toEqual([
      0, 7, 5,
    ]);
    expect(gpx).toContain('lat="52.091064" lon="5.12"><ele>110.16</ele><time>2027-05-09T09:02:07Z');
  });

  test('its calories, POIs, recent picks and settings', async () => {
    const { services, phone } = await openVersion1();
    await services.calories.exportText('share');
    expect(phone.files.folder.get('calories.txt')?.match(/^[^,]+,[^,]+/gm)).toEqual([
      '2027-05-03T12:00:00.000Z,294.00',
      '2027-05-09T08:00:00.000Z,1.01',
      '2027-05-09T09:00:00.000Z,1.52',
      '2027-05-10T17:00:00.000Z,1.27',
    ]);
    expect(services.pois.store.getState().pois).toMatchObject([
      { name: 'Bridge', lat: 52.095, lon: 5.125, origin: 'longpress', isTarget: true },
      { name: 'Łódź', lat: 51.76, lon: 19.46, origin: 'search', isTarget: false },
    ]);
    expect(services.search.recent.getState().places).toMatchObject([
      { name: 'Mill Road', kind: 'road' },
    ]);
    expect(services.settings.store.getState()).toMatchObject({
      weightKg: 72.5,
      mainFontPt: 40,
      colorMode: 'night',
      speedBeep: true,
      tracking: false,
      lastMapView: { lat: 52.08, lon: 5.11, zoom: 16 },
      searchServer: 'https://nominatim.example.org',
    });
  });
});
