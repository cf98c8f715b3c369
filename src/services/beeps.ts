import type { Beep } from '../domain/ride/types';
import { createQueue } from '../lib/queue';
import type { Beeper } from './ports/device';

export type PlayBeep = (beep: Beep) => void;

/** Plays tones in turn. A failure is ignored, since the arrow says the same thing. */
export function createBeepQueue(beeper: Beeper): PlayBeep {
  const enqueue = createQueue();
  return (beep) => void enqueue(() => beeper.play(beep)).catch(() => undefined);
}
