import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import type { GpxForm } from '../../src/domain/gpx/gpxWriter';
import type { Track } from '../../src/domain/track';
import { Failure, type FailureKind } from '../../src/lib/failures';
import { createCore } from '../../src/services/core';
import type { PickedFile } from '../../src/services/ports/files';
import { exportPath } from '../../src/services/tracks/exporter';
import { createTrackService } from '../../src/services/tracks/trackService';
import { pickedFileOf } from '../rig/memoryFiles';
import { createTestPhone } from '../rig/testPhone';

const USAGE = 'Usage: npm run -s gpx -- [--export FOLDER] FILE...';

const OUTCOMES: Partial<Record<FailureKind, string>> = {
  'no-points': 'no-points',
  'file-unreadable': 'unreadable',
  'file-too-large': 'too-large',
};

/** Read on first use, so that a file over the limit is never read. */
function pick(file: string): PickedFile {
  const name = path.basename(file);
  let opened: PickedFile | undefined;
  return {
    name,
    sizeBytes: statSync(file).size,
    read: async (length) => (opened ??= pickedFileOf(name, readFileSync(file))).read(length),
    close: async () => undefined,
  };
}

/** Each file meets a phone of its own, so that no answer depends on the files before it. */
async function describeImport(file: string, exportStem: string | undefined): Promise<object> {
  const phone = await createTestPhone();
  const tracks = createTrackService(createCore(phone.newProcess()));

  async function exportAs(track: Track, form: GpxForm): Promise<string> {
    const written = phone.files.folder.get(exportPath(await tracks.exportFile(track, form)));
    const target = `${exportStem}-${form}.gpx`;
    writeFileSync(target, written ?? '');
    return target;
  }

  try {
    const imported = await tracks.importFile(pick(file));
    if (imported.kind === 'cancelled') return { outcome: imported.kind };
    const { track } = imported;
    const exported = exportStem && {
      track: await exportAs(track, 'track'),
      waypoints: await exportAs(track, 'waypoints'),
    };
    const { name, pointCount: points, distanceM } = track;
    return { outcome: 'ok', name, points, distanceM, exported };
  } catch (error) {
    const outcome = error instanceof Failure && OUTCOMES[error.kind];
    if (outcome) return { outcome };
    throw error;
  } finally {
    phone.disk.close();
  }
}

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { export: { type: 'string' } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error('No file was named.');
  if (values.export) mkdirSync(values.export, { recursive: true });
  for (const [index, file] of files.entries()) {
    const stem = values.export && path.join(values.export, `${index + 1}-${path.parse(file).name}`);
    console.log(JSON.stringify(await describeImport(file, stem)));
  }
}

main().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});
