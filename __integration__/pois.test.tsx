import { screen } from '@testing-library/react-native';
import { getDistance } from 'geolib';
import { HOME } from '../dev/rig/testRider';
import { cameraOf, land, longPress } from './support/mapGestures';
import { chooseFromMenu } from './support/mapPane';
import { showPane, tap, typeInto, wait } from './support/openApp';
import { north, openMapAtHome } from './support/searchMap';

const chip = () => screen.queryByRole('button', { name: /^Target / });

function listed() {
  const rows = screen.queryAllByRole('button', { name: /, (Saved|Your target)/ });
  return rows.map((row) => row.props.accessibilityLabel.split(',')[0]);
}

test('acceptance 4: a long-pressed POI made the target has a pin, and a chip within 1 m of geolib', async () => {
  const { storedPois } = await openMapAtHome();
  await longPress(50, 100);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('POI 1');
  await typeInto('Name', 'Bridge');
  await tap('Add POI here');
  await tap('Bridge pin');
  await tap('Set as target');

  const [bridge] = await storedPois();
  expect(bridge).toMatchObject({ name: 'Bridge', origin: 'longpress', isTarget: 1 });
  expect(screen.getByRole('button', { name: 'Bridge pin, the target' })).toBeVisible();
  expect(screen.getByText(`${getDistance(HOME, bridge!)} m · SSE 153°`)).toBeVisible();
});

test('the target’s distance follows the rider, on Computer too, and outlasts the app', async () => {
  const app = await openMapAtHome();
  await app.addPoi('Bridge', 1243, true);
  expect(chip()).toHaveTextContent(/1,243 m · N 0°/);
  await app.ride({ seconds: 40, kmh: 18 });
  expect(chip()).toHaveTextContent(/1,04\d m/);
  await showPane('Computer');
  expect(screen.getByText(/1,04\d m/)).toBeVisible();

  await openMapAtHome({ ...app, hasFix: false });
  expect(chip()).toHaveAccessibleName('Target Bridge, Waiting for GPS');
});

test('“Set as target” on a long press numbers a new POI and takes the target from the last', async () => {
  const { storedPois, phone } = await openMapAtHome();
  for (const x of [-80, 80]) {
    await longPress(x, 0);
    await tap('Set as target');
  }
  expect(await storedPois()).toMatchObject([
    { name: 'POI 1', isTarget: 0 },
    { name: 'POI 2', isTarget: 1 },
  ]);
  expect(chip()).toHaveTextContent(/POI 2/);
  await expect(phone.sql.run('UPDATE pois SET isTarget = 1')).rejects.toThrow('UNIQUE');
});

test('a POI that cannot be stored keeps its typed name for another try', async () => {
  const { phone, storedPois } = await openMapAtHome();
  await longPress(0, 100);
  await typeInto('Name', `Bob's "café"; --`);
  phone.isDiskFull = true;
  await tap('Add POI here');
  expect(screen.getByText('The change was not saved')).toBeVisible();
  expect(screen.queryByTestId('map-pin-poi')).toBeNull();
  phone.isDiskFull = false;
  await tap('Add POI here');
  expect(await storedPois()).toMatchObject([{ name: `Bob's "café"; --` }]);
});

test('a POI at the rider’s position waits for a fix, and stays there as they ride on', async () => {
  const { ride, storedPois } = await openMapAtHome({ hasFix: false });
  await chooseFromMenu('Add POI at my position');
  expect(screen.getByRole('alert')).toHaveTextContent(/Waiting for GPS/);
  await ride({ seconds: 3, kmh: 0 });
  await ride({ seconds: 20, kmh: 20 });
  await typeInto('Name', '  ');
  await tap('Add POI here');
  const [poi] = await storedPois();
  expect(poi).toMatchObject({ name: 'POI 1', origin: 'here' });
  expect(getDistance(HOME, poi!)).toBe(0);
});

test('an old position is not passed off as the current one', async () => {
  await openMapAtHome();
  await wait(30_000);
  await chooseFromMenu('Add POI at my position');
  expect(screen.getByText(/last known position/)).toBeVisible();
});

test('bad coordinates are explained, and good ones become a POI that the map shows', async () => {
  const { storedPois } = await openMapAtHome();
  await chooseFromMenu('Add POI by coordinates');
  for (const [text, message] of [
    ['52.1', /Enter a latitude and a longitude/],
    ['151.2, -33.8', /Latitude comes first/],
  ] as const) {
    await typeInto('Coordinates', text);
    await tap('Add POI');
    expect(screen.getByText(message)).toBeVisible();
  }
  await typeInto('Coordinates', '-33.8, 151.2');
  expect(screen.getByText('Read as 33.80000° S, 151.20000° E')).toBeVisible();
  await tap('Add POI');
  await land();
  expect(await storedPois()).toMatchObject([{ lat: -33.8, lon: 151.2, origin: 'manual' }]);
  expect(screen.getByRole('button', { name: 'POI 1 pin' })).toBeVisible();
});

test('the list is nearest first, and leads to renaming and showing a POI', async () => {
  const { addPoi, storedPois } = await openMapAtHome();
  await chooseFromMenu('Manage POIs');
  expect(screen.getByText('No POIs yet')).toBeVisible();
  await addPoi('Far', 9000);
  await addPoi('Near', -300);
  expect(listed()).toEqual(['Near', 'Far']);

  await tap(/^Far,/);
  await tap('Rename');
  await typeInto('Name', ' ');
  await tap('Save name');
  expect(screen.getByText('Enter a name')).toBeVisible();
  await typeInto('Name', ' Ferry ');
  await tap('Save name');
  await tap('Show on map');
  await land();
  expect((await storedPois()).map(({ name }) => name)).toEqual(['Ferry', 'Near']);
  expect(getDistance(cameraOf(), north(9000))).toBe(0);
});

test('clearing the target keeps its POI; deleting it asks first and clears the chip', async () => {
  const { addPoi, storedPois } = await openMapAtHome();
  await addPoi('Mill', 100, true);
  await tap(/^Target Mill/);
  await tap('Clear target');
  expect(chip()).toBeNull();

  await addPoi('Bridge', 200, true);
  await chooseFromMenu('Manage POIs');
  await tap(/^Bridge,/);
  await tap('Delete');
  await tap('Keep POI');
  expect(await storedPois()).toHaveLength(2);
  await tap('Delete');
  await tap('Delete POI');
  expect(listed()).toEqual(['Mill']);
  await tap('Close');
  expect(chip()).toBeNull();
  expect(await storedPois()).toMatchObject([{ name: 'Mill', isTarget: 0 }]);
});

test('of 2,000 POIs only those in view are drawn, and any one can be found by name', async () => {
  const first = await openMapAtHome();
  await first.phone.sql.exec(`
    WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 2000)
    INSERT INTO pois SELECT i, 'Tap ' || i, ${HOME.lat} + (i - 1000) * 0.001, ${HOME.lon}, 'manual', 0, '2027-05-03T12:00:00Z' FROM n`);
  await openMapAtHome(first);
  expect(screen.getAllByTestId('map-pin-poi').length).toBeLessThan(20);
  await chooseFromMenu('Manage POIs');
  expect(listed().length).toBeLessThan(50);
  await typeInto('Find by name', '1999');
  expect(listed()).toEqual(['Tap 1999']);
});
