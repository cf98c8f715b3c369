import { createStore, type StoreApi } from 'zustand/vanilla';
import { MAX_TRACK_NAME_LENGTH, tidyName } from '../../domain/names';
import { createQueue } from '../../lib/queue';
import type { Core } from '../core';
import { deleteUnfinishedImports } from '../db/tracks';
import { refuseIfTooLarge } from '../importLimit';
import type { PickedFile } from '../ports/files';
import { createImportDraft, type StoredImport } from './importDraft';
import { readGpxFile } from './readGpxFile';

type ImportOutcome = StoredImport | { kind: 'cancelled' };

interface ImportProgress {
  /** Null unless a file that takes a while is being imported. */
  fileName: string | null;
  percent: number;
}

export interface Importer {
  importProgress: StoreApi<ImportProgress>;
  /** Closes the file. Unless the outcome is `added`, nothing is left behind. */
  importFile(file: PickedFile): Promise<ImportOutcome>;
  cancelImport(): void;
}

/** A smaller file is done so soon that its progress would only flash. */
const QUICK_BYTES = 200_000;

const IDLE: ImportProgress = { fileName: null, percent: 0 };

export function createImporter({ database, changes, lifecycle, ports }: Core): Importer {
  const importProgress = createStore(() => IDLE);
  // One at a time, so that clearing up after one import cannot take another's points.
  const enqueue = createQueue();
  let running: AbortController | undefined;

  /** What cannot be cleared now stays hidden, and goes at the next launch. */
  const clearUp = (file?: PickedFile): Promise<unknown> =>
    Promise.allSettled([database.write(deleteUnfinishedImports), file?.close()]);

  async function store(file: PickedFile, signal: AbortSignal): Promise<StoredImport> {
    refuseIfTooLarge(file);
    const name =
      tidyName(file.name.replace(/(\.(gpx|xml|txt|bin))+$/i, ''), MAX_TRACK_NAME_LENGTH) ||
      'Imported route';
    let draft = createImportDraft(database, name, ports.clock.now());
    const labels = await readGpxFile(file, async ({ startsOver, points }, fractionRead) => {
      if (signal.aborted) throw new Error('Cancelled');
      if (startsOver) draft = createImportDraft(database, name, ports.clock.now());
      await draft.add(points);
      importProgress.setState({ percent: Math.floor(fractionRead * 100) });
    });
    const stored = await draft.save(labels);
    if (stored.kind === 'added') changes.announce('tracks');
    return stored;
  }

  async function importNow(file: PickedFile): Promise<ImportOutcome> {
    const { signal } = (running = new AbortController());
    if (file.sizeBytes > QUICK_BYTES) importProgress.setState({ fileName: file.name });
    try {
      return await store(file, signal);
    } catch (error) {
      if (signal.aborted) return { kind: 'cancelled' };
      throw error;
    } finally {
      await clearUp(file);
      importProgress.setState(IDLE);
    }
  }

  lifecycle.beforeFirstScreen(() => void enqueue(() => clearUp()));

  return {
    importProgress,
    importFile: (file) => enqueue(() => importNow(file)),
    cancelImport: () => running?.abort(),
  };
}
