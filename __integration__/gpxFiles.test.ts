import { gpxText } from '../dev/rig/gpxText';
import { pickedFileOf } from '../dev/rig/memoryFiles';
import { createTestPhone, type TestPhone } from '../dev/rig/testPhone';
import { createTestRider } from '../dev/rig/testRider';
import { explain } from '../src/lib/failures';
import { createCore } from '../src/services/core';
import { selectWaypoints } from '../src/services/db/trackWaypoints';
import { createTrackService } from '../src/services/tracks/trackService';

const START = new Date(2027, 4, 9, 23, 45).getTime();

const road = (seconds: number) => createTestRider().ride({ seconds, kmh: 18 }, START);
const fileOf = (text: string) => pickedFileOf('route.gpx', new TextEncoder().encode(text));

async function launch(given?: TestPhone) {
  const phone = given ?? (await createTestPhone({ isInFront: false }));
  let now = START;
  phone.now = () => now;
  const core = createCore(phone.newProcess());
  const tracks = createTrackService(core);
  const rider = createTestRider();
  await core.lifecycle.openScreen();

  async function ride(seconds: number) {
    const fixes = rider.ride({ seconds, kmh: 18 }, now);
    while (fixes.length > 0) {
      const batch = fixes.splice(0, 50);
      now += batch.length * 1000;
      await phone.deliver(batch);
    }
  }
  async function stop() {
    const outcome = await core.recorder.stop();
    if (outcome.kind !== 'saved') throw new Error(`The ride was ${outcome.kind}`);
    return outcome.track;
  }
  async function add(text: string) {
    const outcome = await tracks.importFile(fileOf(text));
    if (outcome.kind !== 'added') throw new Error(`The import was ${outcome.kind}`);
    return outcome.track;
  }
  async function pick(text: string) {
    phone.files.offer('route.gpx', text);
    return tracks.pickAndImport().then(
      () => core.notices.store.getState().notice?.title,
      (error) => explain(error, 'not-saved').title,
    );
  }
  async function leftovers() {
    const [counts] = await phone.sql.all<object>(
      'SELECT (SELECT count(*) FROM tracks) AS tracks, (SELECT count(*) FROM track_points) AS points',
    );
    return { ...counts, files: phone.files.litter.size };
  }
  /** Runs `work` once, when an import is half done. */
  function halfway(work: () => void) {
    const stopWatching = tracks.importProgress.subscribe(({ percent }) => {
      if (percent < 50) return;
      stopWatching();
      work();
    });
  }
  const exported = (name: string) => phone.files.folder.get(`Tracks/${name}`) ?? '';

  return { ...core, phone, tracks, ride, stop, add, pick, leftovers, halfway, exported };
}

const NOTHING = { tracks: 0, points: 0, files: 0 };
const LONG = gpxText('Tour', road(3000));

describe('importing', () => {
  it.each([
    ['File could not be read', LONG.slice(0, -20)],
    ['No points found', gpxText('Empty', [])],
  ])('says "%s" and leaves nothing behind', async (message, text) => {
    const app = await launch();
    expect(await app.pick(text)).toBe(message);
    expect(await app.leftovers()).toEqual(NOTHING);
  });

  it('refuses a file over 20 MB without reading it', async () => {
    const { tracks } = await launch();
    const file = { name: 'a.gpx', sizeBytes: 20 * 2 ** 20 + 1, read: jest.fn(), close: jest.fn() };
    await expect(tracks.importFile(file)).rejects.toMatchObject({ kind: 'file-too-large' });
    expect(file.read).not.toHaveBeenCalled();
    expect(file.close).toHaveBeenCalled();
  });

  it('leaves nothing behind when cancelled, and then takes the same file', async () => {
    const app = await launch();
    app.halfway(app.tracks.cancelImport);
    expect(await app.pick(LONG)).toBe('Import cancelled');
    expect(await app.leftovers()).toEqual(NOTHING);
    expect(await app.pick(LONG)).toBe('Route imported');
  });

  it('hides a killed import, and clears it at the next launch', async () => {
    const killed = await launch();
    await new Promise((resolve) => {
      killed.halfway(() => resolve(killed.phone.newProcess()));
      void killed.tracks.importFile(fileOf(LONG));
    });
    expect(await killed.leftovers()).toMatchObject({ tracks: 1 });
    const unopened = createTrackService(createCore(killed.phone.newProcess()));
    expect((await unopened.page(null)).tracks).toEqual([]);

    const app = await launch(killed.phone);
    await app.tracks.page(null);
    expect(await app.leftovers()).toEqual(NOTHING);
  });

  it('blames a full disk and not the file', async () => {
    const app = await launch();
    app.halfway(() => (app.phone.isDiskFull = true));
    expect(await app.pick(LONG)).toBe('The change was not saved');
    app.phone.isDiskFull = false;
    await app.pick(LONG);
    expect(await app.leftovers()).toEqual({ tracks: 1, points: 3000, files: 0 });
  });

  it('lets a ride go on recording', async () => {
    const app = await launch();
    await app.recorder.start();
    let percentOnceRidden = NaN;
    app.halfway(async () => {
      await app.ride(20);
      percentOnceRidden = app.tracks.importProgress.getState().percent;
    });
    await app.add(LONG);
    expect(percentOnceRidden).toBeGreaterThanOrEqual(50);
    expect(percentOnceRidden).toBeLessThan(100);
    expect((await app.stop()).pointCount).toBe(20);
  });

  it('knows a file again after a rename, but not one that differs by a point', async () => {
    const app = await launch();
    await app.tracks.rename((await app.add(LONG)).id, 'Holiday');
    expect(await app.pick(LONG)).toBe('Already imported');
    expect(await app.leftovers()).toEqual({ tracks: 1, points: 3000, files: 0 });
    expect(await app.pick(LONG.replace('lon="5.12', 'lon="5.13'))).toBe('Route imported');
  });

  it('keeps only pins of the many waypoints that come before a track', async () => {
    const app = await launch();
    const waypoints = `<wpt lat="1" lon="2"><name>Ferry</name></wpt>${'<wpt lat="1" lon="3"/>'.repeat(3000)}`;
    const track = await app.add(gpxText('Loop', road(11)).replace('<trk>', `${waypoints}<trk>`));
    expect(track.distanceM).toBeCloseTo(50, 0);
    expect(await app.leftovers()).toEqual({ tracks: 1, points: 11, files: 0 });
    expect(await selectWaypoints(app.phone.sql, track.id)).toEqual([
      { name: 'Ferry', lat: 1, lon: 2 },
    ]);
  });

  it.each(['utf8', 'utf16le'] as const)('joins %s characters across steps', async (encoding) => {
    const { tracks } = await launch();
    const text = gpxText('Süß', road(2)).replace('<trk>', `<trk><cmt>${'€🚲'.repeat(9000)}</cmt>`);
    const bytes = new Uint8Array(Buffer.from(`\uFEFF${text}`, encoding));
    expect(await tracks.importFile(pickedFileOf('a.gpx', bytes))).toMatchObject({
      track: { name: 'Süß', pointCount: 2 },
    });
  });
});

describe('exporting', () => {
  it('writes a paused ride as two trkseg, which import to the same length', async () => {
    const app = await launch();
    await app.recorder.start();
    await app.ride(101);
    await app.recorder.pause();
    await app.ride(400);
    await app.recorder.resume();
    await app.ride(101);
    const ride = await app.stop();

    const text = app.exported(await app.tracks.exportFile(ride, 'track'));
    expect(text.match(/<trkseg>/g)).toHaveLength(2);
    expect(ride.distanceM).toBeCloseTo(1000, -1);
    expect((await app.add(text)).distanceM).toBeCloseTo(ride.distanceM, 1);
  });

  it('keeps every point of a ten-hour ride', async () => {
    const app = await launch();
    await app.recorder.start();
    await app.ride(36_000);
    const text = app.exported(await app.tracks.exportFile(await app.stop(), 'track'));
    expect(new Set(text.match(/<trkpt .*/g)).size).toBe(36_000);
  });

  it('names the file by the local start, and never overwrites another', async () => {
    const app = await launch();
    const track = await app.add(gpxText('Loop', road(3)));
    const names = [
      await app.tracks.exportFile(track, 'track'),
      await app.tracks.exportFile(track, 'waypoints'),
      await app.tracks.exportFile({ ...track, name: 'Renamed' }, 'track'),
      await app.tracks.exportFile(track, 'waypoints'),
    ];
    expect(names).toEqual(['', '_2', '_3', '_2'].map((end) => `2027-05-09_2345${end}.gpx`));
    expect(app.exported('2027-05-09_2345.gpx')).toContain('<trk><name>Loop</name>');
    expect(app.phone.files.litter.size).toBe(0);
  });

  it('leaves no half of a file on a full disk', async () => {
    const { tracks, phone, add } = await launch();
    const track = await add(LONG);
    phone.beforeStatement = () => void (phone.isDiskFull = true);
    await expect(tracks.exportFile(track, 'track')).rejects.toThrow();
    expect([...phone.files.folder, ...phone.files.litter]).toEqual([]);
  });
});
