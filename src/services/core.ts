import { createBeepQueue, type PlayBeep } from './beeps';
import { createChanges, type Changes } from './changes';
import { createDatabase, type Database } from './db/database';
import { createLifecycle, type Lifecycle } from './lifecycle';
import { createLocationControl, type LocationControl } from './locationControl';
import { createNotices, type Notices } from './notices';
import type { Ports } from './ports';
import { createRecorder } from './recorder/recorder';
import type { Recorder } from './recorder/types';
import { createSettings, type SettingsService } from './settings';

/** What it takes to record a ride. Every other service builds on it. */
export interface Core {
  ports: Ports;
  database: Database;
  changes: Changes;
  notices: Notices;
  settings: SettingsService;
  playBeep: PlayBeep;
  recorder: Recorder;
  locationControl: LocationControl;
  lifecycle: Lifecycle;
}

export function createCore(ports: Ports): Core {
  const { location, device, clock } = ports;
  const database = createDatabase(ports.openSql);
  const changes = createChanges();
  const notices = createNotices();
  const settings = createSettings(database, notices);
  const playBeep = createBeepQueue(ports.beeper);
  const rules = settings.store.getState;
  const recorder = createRecorder({ database, clock, device, changes, notices, playBeep, rules });
  const locationControl = createLocationControl({ location, device, notices, live: recorder.live });
  const lifecycle = createLifecycle({
    location,
    device,
    notices,
    settings,
    recorder,
    locationControl,
  });
  return {
    ports,
    database,
    changes,
    notices,
    settings,
    playBeep,
    recorder,
    locationControl,
    lifecycle,
  };
}
