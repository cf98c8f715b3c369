import type { Poi } from '../../src/domain/poi';
import type { Services } from '../../src/services/services';
import { pickedFileOf } from '../rig/memoryFiles';
import { altitudeM } from '../town/land';
import { positionOf, trace, type Spot } from '../town/plan';
import { TOWN_LOOP } from '../town/routes';
import { recordSampleRides } from './rides';

const TARGET = 'Old Mill picnic spot';

const POIS: [name: string, origin: Poi['origin'], spot: Spot][] = [
  ['Home', 'here', [-7.15, -5.1]],
  ['Work', 'manual', [7.8, -1.8]],
  ['Bidon Coffee', 'search', [4.2, 2.5]],
  ['Duck pond', 'longpress', [1.8, 0.6]],
  [TARGET, 'longpress', [-2.5, 7.5]],
];

/** Fills a new install as a rider would have, through the app's own services. */
export async function addSamples(services: Services): Promise<void> {
  // One transaction for all the rides, since commits are the slow part in a browser.
  await services.database.write((sql) =>
    recordSampleRides({
      ...services,
      database: { read: (work) => work(sql), write: (work) => work(sql) },
    }),
  );
  await followRiverLoop(services);
  for (const [name, origin, spot] of POIS) {
    await services.pois.add({ ...positionOf(spot), name, origin, isTarget: name === TARGET });
  }
}

async function followRiverLoop(services: Services): Promise<void> {
  const points = trace(TOWN_LOOP, 0.2).map((spot) => {
    const { lat, lon } = positionOf(spot);
    return `<rtept lat="${lat}" lon="${lon}"><ele>${altitudeM(spot)}</ele></rtept>`;
  });
  const gpx = `<gpx><rte><name>River loop</name>${points.join('')}</rte></gpx>`;
  const file = pickedFileOf('river-loop.gpx', new TextEncoder().encode(gpx));
  const outcome = await services.tracks.importFile(file);
  if (outcome.kind === 'cancelled') return;
  await services.settings.update({ followedTrackId: outcome.track.id });
}
