/** What the simulated phone and its rider still know after the app is killed. */
interface Memory {
  isInstalled: boolean;
  permission: string;
  clock: { setTo: string | null; epochMs: number };
  rider: { ride: string; rideMs: number };
  recording: { name: string; text: string };
}

const PREFIX = 'velotrend-simulator/';

export function recall<Key extends keyof Memory>(key: Key): Memory[Key] | null {
  return JSON.parse(localStorage.getItem(PREFIX + key) ?? 'null') as Memory[Key] | null;
}

export function remember<Key extends keyof Memory>(key: Key, value: Memory[Key] | null): void {
  localStorage.setItem(PREFIX + key, JSON.stringify(value));
}
