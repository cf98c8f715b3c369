import {
  createRide,
  pauseRide,
  readRide,
  resumeRide,
  startRide,
  stepRide,
} from '../../src/domain/ride/ride';
import type { Arrow, RideRules } from '../../src/domain/ride/types';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { NO_TOTALS, type Totals } from '../../src/domain/track';
import type { RecordedFix } from './readRecording';

interface Replay extends Totals {
  speedBeeps: number;
  elevBeeps: number;
  /** What the rider sees after each fix. */
  trace: [speedMs: number | null, speedArrow: Arrow, elevationArrow: Arrow][];
}

const RULES: RideRules = { ...DEFAULT_SETTINGS, speedBeep: true, elevBeep: true };

/** Rides a recording on its own clock. A change of segment is Pause, then Resume. */
export function replayRecording(fixes: readonly RecordedFix[]): Replay {
  const beepCounts = { speed: 0, elevation: 0 };
  const trace: Replay['trace'] = [];
  let ride = createRide();
  let totals = NO_TOTALS;
  let previous: RecordedFix | undefined;
  for (const fix of fixes) {
    if (!previous) ride = startRide(ride, fix.epochMs);
    else if (fix.segment !== previous.segment) {
      ride = resumeRide(pauseRide(ride, previous.epochMs), fix.epochMs);
    }
    const step = stepRide(ride, fix, RULES, fix.epochMs);
    const figures = readRide(step.ride, RULES, fix.epochMs);
    for (const { measure } of step.beeps) beepCounts[measure] += 1;
    trace.push([figures.speed.value, figures.speed.arrow, figures.elevation.arrow]);
    ride = step.ride;
    totals = figures.totals;
    previous = fix;
  }
  return { ...totals, speedBeeps: beepCounts.speed, elevBeeps: beepCounts.elevation, trace };
}
