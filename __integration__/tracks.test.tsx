import { act, fireEvent, screen } from '@testing-library/react-native';
import { SectionList } from 'react-native';
import { gpxText } from '../dev/rig/gpxText';
import { createTestPhone } from '../dev/rig/testPhone';
import { createTestRider } from '../dev/rig/testRider';
import { newTrack, type Track } from '../src/domain/track';
import { putTrack } from '../src/services/db/tracks';
import { layOut, openApp, settle, showPane, tap, typeInto, wait } from './support/openApp';

type App = Awaited<ReturnType<typeof openApp>>;

/** Northwards from the rider, 10 m a point. */
const road = (points: number, startEpochMs = 0) =>
  createTestRider().ride({ seconds: points, kmh: 36, climbM: 60 }, startEpochMs);
const planned = (name: string, points = 300) =>
  gpxText(
    name,
    road(points).map(({ lat, lon, altM }) => ({ lat, lon, altM })),
  );
const row = (name: RegExp) => screen.queryByRole('button', { name });

async function importText({ phone }: App, text: string, fileName = 'route.gpx') {
  phone.files.offer(fileName, text);
  await showPane('Tracks');
  await tap('Import GPX');
  await wait(20);
  await settle();
}

async function openRecordedRide(app: App) {
  await act(app.services.recorder.start);
  await app.ride({ seconds: 120, kmh: 18, climbM: 30 }, 30);
  await act(app.services.recorder.stop);
  await showPane('Tracks');
  await tap(/^Morning ride/);
  return app;
}

async function openWithRides(starts: Date[]) {
  const app = await openApp();
  const rides = starts.map((start, index) =>
    newTrack({
      id: `ride-${index}`,
      name: `Ride ${index}`,
      source: 'recorded',
      state: 'saved',
      startedAt: start.toISOString(),
      endedAt: start.toISOString(),
      distanceM: 24_510,
      elapsedTimeS: 4092,
      pointCount: 2,
    }),
  );
  for (const ride of rides) await putTrack(app.phone.sql, ride);
  return app;
}

describe('files', () => {
  it('7: exports a saved track of 120 points as 120 trkpt and no wpt, and shares it', async () => {
    const { phone } = await openRecordedRide(await openApp());
    await tap('Export GPX');
    await tap('Track form');

    const path = 'Tracks/2027-05-12_0914.gpx';
    expect(phone.files.folder.get(path)?.match(/<trkpt /g)).toHaveLength(120);
    expect(phone.files.folder.get(path)).not.toContain('<wpt');
    expect(phone.files.shared).toEqual([{ path, mimeType: 'application/gpx+xml' }]);
  });

  it('8: draws an import of 300 trkpt as the red line, and lists its distance', async () => {
    const app = await openApp();
    await importText(app, planned('River loop'));
    expect(row(/^River loop, Following/)).toHaveTextContent(/2\.99 km.*—$/);

    await showPane('Map');
    await app.ride({ seconds: 3, kmh: 0 });
    await layOut();
    expect(screen.getByTestId('map-route', { includeHiddenElements: true })).toBeTruthy();
  });

  it('9: says that a malformed file could not be read, and adds no track', async () => {
    await importText(await openApp(), planned('River loop').replace('</trkseg>', ''));
    expect(screen.getByText('File could not be read')).toBeOnTheScreen();
    expect(screen.getByText('No rides yet — tap Start')).toBeOnTheScreen();
  });
});

describe('the list', () => {
  it('groups by local month, and sums rides but not imports', async () => {
    const app = await openWithRides([
      new Date(2027, 4, 9, 9, 14),
      new Date(2027, 4, 1, 0, 5),
      new Date(2027, 3, 30, 23, 55),
      new Date(2026, 4, 9),
    ]);
    await importText(app, gpxText('Club run', road(300, Date.now())));

    for (const name of ['Current route', 'May', 'April', 'May 2026']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
    expect(row(/^Ride 0/)).toHaveTextContent('Ride 024.51 kmSun 9 May, 09:141:08:12');
    expect(screen.getByLabelText('This month 49.0 kilometres')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time 2 hours 16 minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText('Rides 2')).toBeOnTheScreen();
    expect(screen.getAllByText('1 ride · 24.5 km')).toHaveLength(2);
  });

  it('reads no points, and pages through tracks that began at the same instant', async () => {
    const { phone } = await openWithRides(Array(45).fill(new Date(2027, 4, 9)));
    const statements: string[] = [];
    phone.beforeStatement = (statement) => void statements.push(statement);
    await showPane('Tracks');

    const counts = [];
    for (let page = 0; page < 3; page++) {
      const list = screen.UNSAFE_getByType(SectionList);
      counts.push(new Set(list.props.sections[0].data.map((track: Track) => track.id)).size);
      fireEvent(list, 'endReached');
      await settle();
    }
    expect(counts).toEqual([20, 40, 45]);
    expect(statements.join()).not.toContain('track_points');
  });
});

describe('importing', () => {
  it('goes by a file’s content, and names a nameless route after the file', async () => {
    await importText(await openApp(), planned(''), 'route.gpx.xml');
    expect(row(/^route, Following/)).toBeOnTheScreen();
  });

  it('shows the progress of a large file, which can be cancelled', async () => {
    const app = await openApp();
    let release = () => {};
    const held = new Promise<void>((resolve) => (release = resolve));
    app.phone.beforeStatement = (statement) =>
      statement.includes('track_points') ? held : undefined;
    await importText(app, planned('Tour', 4000));
    const bar = screen.getByRole('progressbar', { name: 'Importing route.gpx' });
    expect(bar).toHaveTextContent(/Importing, [1-9]\d?%/);

    await tap('Cancel');
    release();
    await wait(20);
    expect(screen.getByText('Import cancelled')).toBeOnTheScreen();
    expect(bar).not.toBeOnTheScreen();
    expect(screen.getByText('No rides yet — tap Start')).toBeOnTheScreen();
  });

  it('asks first only when it would replace a route during a ride', async () => {
    const app = await openApp();
    await act(app.services.recorder.start);
    await importText(app, planned('First'));
    expect(row(/^First, Following/)).toBeOnTheScreen();

    await importText(app, planned('Second'));
    await tap('Keep route');
    expect(row(/^First, Following/)).toBeOnTheScreen();
    expect(row(/^Second, Imported/)).toBeOnTheScreen();

    await importText(app, planned('Third'));
    await tap('Follow new');
    expect(row(/^Third, Following/)).toBeOnTheScreen();

    await act(app.services.recorder.stop);
    await importText(app, planned('First'));
    expect(screen.getByText('Already imported')).toBeOnTheScreen();
    expect(row(/^First/)).toHaveTextContent(/Following/);
  });

  it('offers a route by its present name, and no longer once it is deleted', async () => {
    const app = await openApp();
    const { recorder, tracks } = app.services;
    await act(recorder.start);
    await importText(app, planned('First'));
    await importText(app, planned('Second'));
    const offeredId = tracks.routeOffer.getState().trackId!;

    await act(() => tracks.rename(offeredId, 'Short cut'));
    await settle();
    expect(screen.getByText('The red line would become “Short cut”.')).toBeOnTheScreen();

    await act(() => tracks.remove(offeredId));
    await settle();
    expect(screen.queryByText('Change your route?')).toBeNull();
  });
});

describe('Track detail', () => {
  it('sums up a ride, with its map and charts, and does not offer to follow it', async () => {
    await openRecordedRide(await openApp());
    for (const label of [
      /^Distance 0\.(59|60) kilometres/,
      /^Elapsed 2 minutes 0 seconds/,
      /^Moving (1 minute 5\d|2 minutes 0) seconds/,
      /^Avg speed (17\.[89]|18\.[012]) /,
      /^Max speed 18\.\d/,
      /^Gain (2\d|30) metres/,
      /^Loss 0 metres/,
      /^Calories 1[45] kilocalories/,
      /^Map of the track/,
      /^Speed chart, /,
      /^Elevation chart, between/,
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
    expect(row(/^Follow$/)).toBeNull();
  });

  it('charts an untimed route over distance, and unfollows and follows it', async () => {
    const app = await openApp();
    await importText(app, planned('River loop'));
    await tap(/^River loop/);
    expect(screen.getByLabelText('Avg speed no reading')).toBeOnTheScreen();
    expect(screen.getByText('m over distance')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Speed chart/)).toBeNull();

    await tap('Unfollow');
    expect(app.services.route.followed.getState().route).toBeNull();
    await tap('Follow');
    expect(app.services.route.followed.getState().route?.name).toBe('River loop');
    await tap(/Show on map/);
    expect(screen.getByRole('tab', { name: 'Map', selected: true })).toBeOnTheScreen();
  });

  it('renames, refusing a blank name and keeping the text through a failed save', async () => {
    const { phone } = await openRecordedRide(await openApp());
    await tap('Rename');
    await typeInto('Name', '  ');
    await tap('Save name');
    expect(screen.getByText('Enter a name')).toBeOnTheScreen();

    await typeInto('Name', " Ann's <col> 🚲 ");
    phone.isDiskFull = true;
    await tap('Save name');
    expect(screen.getByText('The change was not saved')).toBeOnTheScreen();

    phone.isDiskFull = false;
    await tap('Save name');
    await tap('Back');
    expect(row(/^Ann's <col> 🚲, /)).toBeOnTheScreen();
  });

  it('deletes a ride and its calories only once confirmed', async () => {
    const { phone } = await openRecordedRide(await openApp());
    const stored = () =>
      phone.sql.all('SELECT 1 FROM track_points UNION SELECT 2 FROM calorie_records');
    await tap('Delete');
    expect(screen.getByText(/Its calories are deleted/)).toBeOnTheScreen();
    await tap('Keep ride');
    expect(await stored()).toHaveLength(2);

    await tap('Delete');
    await tap('Delete ride');
    expect(await screen.findByText('No rides yet — tap Start')).toBeOnTheScreen();
    expect(await stored()).toEqual([]);
  });

  it('stops following a route that is deleted', async () => {
    const app = await openApp();
    await importText(app, planned('River loop'));
    await tap(/^River loop/);
    await tap('Delete');
    await tap('Delete route');
    expect(app.services.settings.store.getState().followedTrackId).toBeNull();
  });

  it('shows a failed export, and offers a copy where the app’s folder is private', async () => {
    const phone = await createTestPhone();
    phone.files.saveCopy = jest.fn().mockResolvedValue('saved');
    await openRecordedRide(await openApp({ phone }));
    await tap('Export GPX');
    phone.isDiskFull = true;
    await tap('Waypoint form');
    expect(screen.getByText('The file was not exported')).toBeOnTheScreen();

    phone.isDiskFull = false;
    await tap('Waypoint form');
    await tap('Save a copy to a folder');
    const path = 'Tracks/2027-05-12_0914.gpx';
    expect(phone.files.folder.get(path)?.match(/<wpt /g)).toHaveLength(120);
    expect(phone.files.saveCopy).toHaveBeenCalledWith(path, 'application/gpx+xml');
    expect(screen.getByText('Copy saved')).toBeOnTheScreen();
  });
});
