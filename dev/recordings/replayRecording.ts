import { clamp } from '../../src/domain/numbers';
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
import type { Totals } from '../../src/domain/track';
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
  let nowMs = fixes[0]?.epochMs ?? 0;
  let ride = startRide(createRide(), nowMs);
  for (const [index, fix] of fixes.entries()) {
    if (index > 0 && fix.segment !== fixes[index - 1]?.segment) ride = pauseRide(ride, nowMs);
    nowMs = clockAt(nowMs, fix, fixes[index + 1]);
    const step = stepRide(resumeRide(ride, nowMs), fix, RULES, nowMs);
    const { speed, elevation } = readRide(step.ride, RULES, nowMs);
    for (const { measure } of step.beeps) beepCounts[measure] += 1;
    trace.push([speed.value, speed.arrow, elevation.arrow]);
    ride = step.ride;
  }
  const { totals } = readRide(ride, RULES, nowMs);
  return { ...totals, speedBeeps: beepCounts.speed, elevBeeps: beepCounts.elevation, trace };
}

/** Each row's time, except that a real clock follows no row that is out of order. */
function clockAt(nowMs: number, fix: RecordedFix, next: RecordedFix | undefined): number {
  const latestMs = next && next.epochMs > nowMs ? next.epochMs : Infinity;
  return clamp(fix.epochMs, nowMs, latestMs);
}
