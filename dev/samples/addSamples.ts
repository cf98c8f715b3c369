import type { Services } from '../../src/services/services';
import { recordSampleRides } from './rides';

/** Fills a new install as a rider would have, through the app's own services. */
export async function addSamples(services: Services): Promise<void> {
  await recordSampleRides(services);
}
