import type { Ports } from '../../src/services/ports';
import type { Simulator } from '../simulator/state';
import { createLoggedBeeper } from './beeper';
import { createSimulatedClock } from './clock';
import { createSimulatedDevice } from './device';
import { createBrowserFiles } from './files';
import { createSimulatedLocation, type SimulatedLocation } from './location';
import { createTownSearch } from './placeSearch';
import { openSimulatedDisk } from './storage';

export function createSimulatedPorts(
  simulator: Simulator,
  clockSetTo: string | null,
): Ports & { location: SimulatedLocation } {
  const device = createSimulatedDevice(simulator);
  return {
    openSql: () => openSimulatedDisk(simulator),
    location: createSimulatedLocation(simulator),
    connectPlaceSearch: () => createTownSearch(device),
    files: createBrowserFiles(simulator),
    beeper: createLoggedBeeper(simulator),
    device,
    clock: createSimulatedClock(simulator, clockSetTo),
  };
}
