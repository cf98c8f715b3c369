import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, type Settings } from '../domain/settings';
import type { Database } from './db/database';
import { patchSettings, readSettings } from './db/settings';
import type { Notices } from './notices';

export interface SettingsService {
  store: StoreApi<Settings>;
  load(): Promise<void>;
  /** Applies at once. A failed write is shown, and made up for by the next one that works. */
  update(patch: Partial<Settings>): Promise<void>;
}

export function createSettings(database: Database, notices: Notices): SettingsService {
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);
  let unwritten: Partial<Settings> = {};

  return {
    store,
    async load() {
      store.setState({ ...(await database.read(readSettings)), ...unwritten });
    },
    async update(patch) {
      const writing = (unwritten = { ...unwritten, ...patch });
      // Queued before listeners run, so that an update of theirs is written after this one.
      const written = database.write((sql) => patchSettings(sql, writing));
      store.setState(patch);
      try {
        await written;
        if (unwritten === writing) unwritten = {};
      } catch (error) {
        notices.fail(error, 'not-saved');
      }
    },
  };
}
