import type { Beeper, Clock, Device } from './device';
import type { Files } from './files';
import type { LocationSource } from './location';
import type { PlaceSearch } from './placeSearch';
import type { Sql } from './sql';

/** Everything outside the app's own code. Each entry point hands in one set. */
export interface Ports {
  openSql(): Promise<Sql>;
  location: LocationSource;
  /** Takes a getter, because the rider can change the server while the app runs. */
  connectPlaceSearch(serverUrl: () => string): PlaceSearch;
  files: Files;
  beeper: Beeper;
  device: Device;
  clock: Clock;
}
