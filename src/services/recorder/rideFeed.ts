import type { RidePoint } from '../../domain/track';
import type { Database } from '../db/database';
import { forEachPointPage } from '../db/trackPoints';
import type { RideLog } from './rideLog';

/** Keeps a drawing of the current ride, such as the trail or the trends. */
export interface RideObserver {
  /** A ride has started or was discarded. Stop alone leaves the last ride in place. */
  clear(): void;
  /** Every stored point comes once, in order, those of a recovered ride included. */
  add(points: readonly RidePoint[]): void;
}

export interface RideFeed extends RideObserver {
  observe(observer: RideObserver): void;
  /** Ignores points until `replay`, so that a launch with no screen never reads a whole ride. */
  suspend(): void;
  replay(log: RideLog): Promise<void>;
}

export function createRideFeed(database: Database): RideFeed {
  const observers: RideObserver[] = [];
  const deliver: RideObserver['add'] = (points) => {
    if (points.length > 0) observers.forEach((observer) => observer.add(points));
  };
  let receive = deliver;

  return {
    observe: (observer) => void observers.push(observer),
    add: (points) => receive(points),
    clear() {
      receive = deliver;
      observers.forEach((observer) => observer.clear());
    },
    suspend() {
      receive = () => undefined;
    },
    async replay(log) {
      const waiting = [[...log.unwritten()]];
      const hold: RideObserver['add'] = (points) => void waiting.push([...points]);
      receive = hold;
      const isCurrent = (): boolean => receive === hold;
      try {
        await forEachPointPage<RidePoint>(database, log.written(), (page) => {
          if (isCurrent()) deliver(page);
        });
      } finally {
        if (isCurrent()) {
          receive = deliver;
          deliver(waiting.flat());
        }
      }
    },
  };
}
