import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';
import { dialectOf, type Dialect } from '../../domain/calories/dialect';
import type { CalorieRecord } from '../../domain/calories/record';
import { createRowReader } from '../../domain/calories/rowReader';
import { Failure } from '../../lib/failures';
import { formatNumber } from '../../lib/format';
import { yieldToScreen } from '../../lib/queue';
import { refuseIfTooLarge } from '../importLimit';
import type { PickedFile } from '../ports/files';

/** About 600 records, which take well under 100 ms without a JIT. */
const CHUNK_LENGTH = 32_768;

type Chunk = Papa.ParseResult<string[]>;

/** Every record of the file, or a `Failure` that names the first line at fault. */
export async function readCalorieFile(file: PickedFile): Promise<CalorieRecord[]> {
  refuseIfTooLarge(file);
  const text = legacyHookDecode(await file.read(file.sizeBytes), 'utf-8');
  const dialect = dialectOf(text);
  const readRow = createRowReader(dialect.decimalMark);
  const records: CalorieRecord[] = [];
  let line = 1;

  function refuseLine(reason: string): never {
    throw unreadable(`Line ${formatNumber(line)}: ${reason}`);
  }

  await forEachChunk(text, dialect, ({ data: rows, errors }) => {
    // Papa would read such a row again with every later chunk.
    if (rows.length === 0 && text.length > CHUNK_LENGTH) {
      refuseLine('it is far too long, or opens a quotation mark that is never closed.');
    }
    rows.forEach((row, index) => {
      if (errors[0]?.row === index) refuseLine('a quotation mark is out of place.');
      const reading = readRow(row);
      if (reading.kind === 'refused') refuseLine(reading.reason);
      if (reading.kind === 'record') records.push(reading.record);
      // A quoted cell may run over several lines.
      line += row.join().split(dialect.newline).length;
    });
  });
  if (records.length === 0) throw unreadable('It holds no lines of hourStart,kcal,trackId.');
  return records;
}

function unreadable(why: string): Failure {
  return new Failure('file-unreadable', `${why} Nothing was changed.`);
}

function forEachChunk(
  text: string,
  { delimiter, newline }: Dialect,
  visit: (chunk: Chunk) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline,
      chunkSize: CHUNK_LENGTH,
      chunk(chunk: Chunk, parser: Papa.Parser) {
        parser.pause();
        yieldToScreen()
          .then(() => {
            visit(chunk);
            parser.resume();
          })
          .catch(reject);
      },
      complete: () => resolve(),
    });
  });
}
