import { format } from 'date-fns/format';
import { createGpxWriter, type GpxForm } from '../../domain/gpx/gpxWriter';
import type { Track } from '../../domain/track';
import { createQueue } from '../../lib/queue';
import type { Core } from '../core';
import { forEachPointPage } from '../db/trackPoints';
import type { FileDraft } from '../ports/files';

export interface Exporter {
  /** Writes every point to the Tracks folder, and resolves to the file's name there. */
  exportFile(track: Track, form: GpxForm): Promise<string>;
  shareFile(fileName: string): Promise<void>;
  /** Null where the rider can already see the Tracks folder. */
  saveCopy: ((fileName: string) => Promise<'saved' | 'cancelled'>) | null;
}

const GPX_TYPE = 'application/gpx+xml';

export function exportPath(fileName: string): string {
  return `Tracks/${fileName}`;
}

export function createExporter({ database, ports: { files } }: Core): Exporter {
  // One at a time, so that two exports cannot both find the same name free.
  const enqueue = createQueue();
  const { saveCopy } = files;

  async function exportNow(track: Track, form: GpxForm): Promise<string> {
    const writer = createGpxWriter(track, form);
    const draft = await files.draft();
    try {
      await draft.append(writer.opening);
      await forEachPointPage(database, track, (page) => draft.append(writer.write(page)));
      await draft.append(writer.closing);
      return await commitBeside(draft, format(track.startedAt, 'yyyy-MM-dd_HHmm'));
    } finally {
      await draft.discard();
    }
  }

  return {
    exportFile: (track, form) => enqueue(() => exportNow(track, form)),
    shareFile: (fileName) => files.share(exportPath(fileName), GPX_TYPE),
    saveCopy: saveCopy && ((fileName) => saveCopy(exportPath(fileName), GPX_TYPE)),
  };
}

/** Takes the first name that is free or already holds the same content. Nothing is overwritten. */
async function commitBeside(draft: FileDraft, stem: string): Promise<string> {
  for (let copy = 1; ; copy++) {
    const fileName = copy === 1 ? `${stem}.gpx` : `${stem}_${copy}.gpx`;
    const found = await draft.compareWith(exportPath(fileName));
    if (found === 'missing') await draft.commit(exportPath(fileName));
    if (found !== 'different') return fileName;
  }
}
