import { remember } from './memory';
import type { Options } from './options';
import { scriptOf } from './rides';
import { choose, type Simulator } from './state';

/** The page starts again with no warning to the app, as when a phone ends the process. */
export function killApp(): void {
  location.reload();
}

/** The next start finds no app, and so erases its data. Only a fresh one is asked for location. */
export function reinstall(simulator: Simulator, data: Options['data']): void {
  remember('isInstalled', false);
  choose(simulator, { data, fullDisk: '0', permission: data === 'empty' ? 'ask' : 'granted' });
  killApp();
}

/** Throws, and changes nothing, if the file is no recording or is too long to keep. */
export async function loadRecording(simulator: Simulator, file: File): Promise<void> {
  const recording = { name: file.name, text: await file.text() };
  scriptOf('recording', recording.text);
  try {
    remember('recording', recording);
  } catch (cause) {
    throw new Error('The recording is too long for the browser to keep', { cause });
  }
  simulator.setState({ recording });
  choose(simulator, { ride: 'recording' });
}
