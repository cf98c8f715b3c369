import { slotsOf, type Period } from '../../domain/calories/periods';
import { writeRecords } from '../../domain/calories/record';
import type { CalorieBar } from '../../domain/calories/summary';
import { Failure } from '../../lib/failures';
import { countOf } from '../../lib/format';
import { createQueue, yieldToScreen } from '../../lib/queue';
import type { Core } from '../core';
import {
  insertNewRecords,
  selectBars,
  selectFirstEpochMs,
  selectRecordPage,
} from '../db/calorieRecords';
import type { PickedFile } from '../ports/files';
import { readCalorieFile } from './readCalorieFile';

const FILE_PATH = 'calories.txt';
const FILE_TYPE = 'text/plain';

export interface CalorieHistory extends Period {
  bars: CalorieBar[];
  /** When the oldest record of all began, or null if there are none. */
  firstEpochMs: number | null;
  loadedEpochMs: number;
}

interface ImportCounts {
  added: number;
  skipped: number;
}

export interface CalorieService {
  /** The recorder writes as it goes, so the ride in progress is included. */
  loadHistory(period: Period): Promise<CalorieHistory>;
  /** Adds all of the file's new records or none, and closes it. */
  importFile(file: PickedFile): Promise<ImportCounts>;
  /** Lets the rider pick a file, imports it, and tells them the counts. Rejects if it is refused. */
  pickAndImport(): Promise<void>;
  /** Brings the file up to date first, so that it holds the ride in progress too. */
  exportText(to: 'share' | 'folder'): Promise<'offered' | 'saved' | 'cancelled' | 'empty'>;
}

export function createCalorieService(core: Core): CalorieService {
  const { database, changes, notices, lifecycle } = core;
  const { files, clock } = core.ports;
  const enqueue = createQueue();

  function rewriteFile(): Promise<void> {
    return enqueue(async () => {
      const draft = await files.draft();
      try {
        let page = await database.read(selectRecordPage);
        while (page.length > 0) {
          await draft.append(writeRecords(page));
          page = await database.read((sql) => selectRecordPage(sql, page.at(-1)));
          if (page.length > 0) await yieldToScreen();
        }
        await draft.commit(FILE_PATH);
      } finally {
        await draft.discard();
      }
    });
  }

  async function hasRecords(): Promise<boolean> {
    return (await database.read(selectFirstEpochMs)) !== null;
  }

  /** Replacing a file deletes the old one first, so a kill at that moment leaves none. */
  async function restoreMissingFile(): Promise<void> {
    if (!(await files.exists(FILE_PATH)) && (await hasRecords())) await rewriteFile();
  }

  async function importFile(file: PickedFile): Promise<ImportCounts> {
    const records = await readCalorieFile(file).finally(() => file.close());
    const added = await database
      .write((sql) => insertNewRecords(sql, records))
      .catch(() => Promise.reject(new Failure('not-saved')));
    if (added > 0) changes.announce('calories');
    return { added, skipped: records.length - added };
  }

  function reportUnwritten(error: unknown): void {
    notices.fail(error, 'calorie-file-not-written');
  }

  changes.subscribe((topic) => topic === 'calories' && void rewriteFile().catch(reportUnwritten));
  lifecycle.beforeFirstScreen(() => void restoreMissingFile().catch(reportUnwritten));

  return {
    loadHistory(period) {
      const loadedEpochMs = clock.now();
      return database.read(async (sql) => ({
        ...period,
        loadedEpochMs,
        bars: await selectBars(sql, slotsOf(period, loadedEpochMs)),
        firstEpochMs: await selectFirstEpochMs(sql),
      }));
    },
    importFile,
    async pickAndImport() {
      const file = await files.pick();
      if (!file) return;
      const { added, skipped } = await importFile(file);
      notices.tell(`${countOf(added, 'record')} added`, `${countOf(skipped, 'duplicate')} skipped`);
    },
    async exportText(to) {
      if (!(await hasRecords())) return 'empty';
      await rewriteFile();
      if (to === 'folder' && files.saveCopy) return files.saveCopy(FILE_PATH, FILE_TYPE);
      await files
        .share(FILE_PATH, FILE_TYPE)
        .catch(() => Promise.reject(new Failure('not-shared')));
      return 'offered';
    },
  };
}
