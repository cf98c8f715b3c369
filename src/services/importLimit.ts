import { Failure } from '../lib/failures';
import type { PickedFile } from './ports/files';

/** The larger reading of "20 MB", so that no file that a phone lists as 20 MB is refused. */
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024;

export function refuseIfTooLarge(file: PickedFile): void {
  if (file.sizeBytes > MAX_IMPORT_BYTES) throw new Failure('file-too-large');
}
