import { readFileSync } from 'node:fs';

import { readRecording } from '../recordings/readRecording';
import { replayRecording } from '../recordings/replayRecording';

const files = process.argv.slice(2);

if (files.length === 0) {
  console.error('Usage: npm run -s replay -- RECORDING.csv...');
  process.exitCode = 2;
}

for (const file of files) {
  try {
    console.log(JSON.stringify(replayRecording(readRecording(readFileSync(file, 'utf8')))));
  } catch (error) {
    console.error(`${file}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
