import { createGpxReader, type GpxBatch, type GpxLabels } from '../../domain/gpx/gpxReader';
import { xmlDecoderFor } from '../../domain/gpx/xmlDecoder';
import { Failure } from '../../lib/failures';
import { yieldToScreen } from '../../lib/queue';
import type { PickedFile } from '../ports/files';

/** Small enough that even a step of bare points stays well under 100 ms without a JIT. */
const STEP_BYTES = 24_576;

/** Reads in steps, holding little in memory. Whatever `take` throws ends the reading. */
export async function readGpxFile(
  file: PickedFile,
  take: (batch: GpxBatch, fractionRead: number) => void | Promise<void>,
): Promise<GpxLabels> {
  const reader = createGpxReader();
  const readStep = (): Promise<Uint8Array> => orUnreadable(() => file.read(STEP_BYTES));
  let bytes = await readStep();
  const decoder = await orUnreadable(() => xmlDecoderFor(bytes));

  for (let bytesRead = 0; bytes.length > 0; bytes = await readStep()) {
    bytesRead += bytes.length;
    const batch = await orUnreadable(() => reader.read(decoder.decode(bytes, { stream: true })));
    await take(batch, bytesRead / file.sizeBytes);
    if (bytesRead < file.sizeBytes) await yieldToScreen();
  }
  return orUnreadable(reader.finish);
}

async function orUnreadable<Result>(work: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch {
    throw new Failure('file-unreadable');
  }
}
