import { createStore, type StoreApi } from 'zustand/vanilla';
import { daylightAt, type Daylight } from '../../domain/daylight/daylight';
import { distanceM, type LatLon } from '../../domain/geo';
import type { Core } from '../core';

const RECHECK_MS = 60_000;

/** Sunset differs by about a minute over this distance. */
const NEW_PLACE_M = 20_000;

export interface DaylightService {
  /** Null until the rider's position has been known once. */
  store: StoreApi<{ daylight: Daylight | null }>;
}

export function createDaylightService(core: Core): DaylightService {
  const { ports, settings, recorder, lifecycle } = core;
  const store = createStore<{ daylight: Daylight | null }>(() => ({ daylight: null }));
  let holds = { fromEpochMs: 0, untilEpochMs: 0 };

  function followSun(): void {
    const nowMs = ports.clock.now();
    const { position } = recorder.live.getState();
    const { lastPosition } = settings.store.getState();
    const at = position ?? lastPosition;
    if (!at) return;
    const isNewPlace = !lastPosition || distanceM(lastPosition, at) > NEW_PLACE_M;
    if (isNewPlace) void settings.update({ lastPosition: roughly(at) });
    else if (nowMs >= holds.fromEpochMs && nowMs < holds.untilEpochMs) return;

    const daylight = daylightAt(at, nowMs);
    const untilEpochMs = Math.min(nowMs + RECHECK_MS, daylight.changeEpochMs ?? Infinity);
    holds = { fromEpochMs: nowMs, untilEpochMs };
    store.setState({ daylight });
  }

  lifecycle.beforeFirstScreen(() => {
    followSun();
    // The recorder publishes on each fix and each tick of the clock, so no timer is needed here.
    recorder.live.subscribe(followSun);
  });

  return { store };
}

/** To a tenth of a degree, which is enough to place the sun. */
function roughly({ lat, lon }: LatLon): LatLon {
  return { lat: Math.round(lat * 10) / 10, lon: Math.round(lon * 10) / 10 };
}
