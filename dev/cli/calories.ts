// Reads calorie text files as the app's import does, and prints their records as it writes them.
import { readFileSync } from 'node:fs';
import { writeRecords } from '../../src/domain/calories/record';
import { explain, Failure } from '../../src/lib/failures';
import { readCalorieFile } from '../../src/services/calories/readCalorieFile';
import { pickedFileOf } from '../rig/memoryFiles';

async function printRecords(paths: readonly string[]): Promise<void> {
  for (const path of paths) {
    try {
      const records = await readCalorieFile(pickedFileOf(path, readFileSync(path)));
      process.stdout.write(writeRecords(records));
    } catch (error) {
      const { title, advice } = explain(error, 'file-unreadable');
      console.error(`${path}: ${title}. ${error instanceof Failure ? advice : String(error)}`);
      process.exitCode = 1;
    }
  }
}

if (process.argv.length > 2) {
  void printRecords(process.argv.slice(2));
} else {
  console.error('Usage: npm run -s calories -- FILE...');
  process.exitCode = 2;
}
