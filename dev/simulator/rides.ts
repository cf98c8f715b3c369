import { bearingDeg, distanceM } from '../../src/domain/geo';
import { clamp } from '../../src/domain/numbers';
import { readRecording, type RecordedFix } from '../recordings/readRecording';
import { pedal } from '../town/pedal';
import { BLOCK_M, positionOf } from '../town/plan';
import { TOWN_LOOP } from '../town/routes';
import type { Options } from './options';

/** A ride to play, with its times counted from the first fix. */
export interface Script {
  fixes: RecordedFix[];
  isLoop: boolean;
}

const TOWN_CRUISE_MS = 6.6;
const FLAT_ALTITUDE_M = 116;

export function scriptOf(ride: Options['ride'], recordingText?: string): Script {
  if (ride === 'km') return upHighStreet(240, () => 15);
  if (ride === 'surge') return upHighStreet(600, (timeS) => 15 + clamp((timeS - 60) / 2, 0, 5));
  if (ride === 'steady') return upHighStreet(1800, () => 20);
  if (ride === 'recording' && recordingText !== undefined) return recorded(recordingText);
  return { fixes: pedal(TOWN_LOOP, TOWN_CRUISE_MS), isLoop: true };
}

/** Flat and free of noise, so that the right figures can be worked out by hand. */
function upHighStreet(durationS: number, speedKmhAt: (timeS: number) => number): Script {
  let row = 0.4;
  const fixes = Array.from({ length: durationS + 1 }, (_, second) => {
    const stepM = speedKmhAt(second + 0.5) / 3.6;
    const [here, ahead] = [positionOf([0, row]), positionOf([0, row + stepM / BLOCK_M])];
    // Blocks differ in length, so the step is scaled by what it measures on the ground.
    row += (stepM / BLOCK_M) * (stepM / distanceM(here, ahead));
    return {
      ...here,
      epochMs: second * 1000,
      altM: FLAT_ALTITUDE_M,
      speedMs: speedKmhAt(second) / 3.6,
      accuracyM: 5,
      courseDeg: bearingDeg(here, ahead),
      segment: 0,
    };
  });
  return { fixes, isLoop: false };
}

function recorded(text: string): Script {
  const fixes = readRecording(text);
  const [first] = fixes;
  if (!first) throw new Error('The recording has no rows');
  return {
    fixes: fixes.map((fix) => ({ ...fix, epochMs: fix.epochMs - first.epochMs })),
    isLoop: false,
  };
}
