import { bearingDeg, displace, distanceM } from '../../src/domain/geo';
import { clamp } from '../../src/domain/numbers';
import type { RecordedFix } from '../recordings/readRecording';
import { seededChance } from './chance';
import { altitudeM } from './land';
import { between, BLOCK_M, blocksApart, positionOf, trace, type Spot } from './plan';
import { isInTunnel, TRAFFIC_LIGHTS } from './streets';

/** Where the rider truly is at one second of a ride. */
interface Moment {
  spot: Spot;
  speedMs: number;
  courseDeg: number | null;
}

const STRIDE_BLOCKS = 0.05;
const ACCELERATION_MS2 = 0.7;
const BRAKING_MS2 = 1.1;
const CORNER_SPEED_MS = 4.6;
const RED_LIGHT_S = 18;
const STOP_LINE_BLOCKS = 0.11;
/** A 6% climb takes about a third off the pace, and the same descent adds half. */
const SLOPE_EFFECT = 7;

/** A ride along streets as a phone would record it, one fix a second from time zero. */
export function pedal(corners: readonly Spot[], cruiseMs: number): RecordedFix[] {
  const chance = seededChance(cruiseMs);
  const [east, north, height, speed, accuracy] = [
    drift(chance, 1.4, 25),
    drift(chance, 1.4, 25),
    drift(chance, 0.7, 30),
    drift(chance, 0.09, 2),
    drift(chance, 1.2, 20),
  ];
  return ride(corners, cruiseMs).flatMap(({ spot, speedMs, courseDeg }, second) =>
    isInTunnel(spot)
      ? []
      : {
          ...displace(positionOf(spot), east(), north()),
          epochMs: second * 1000,
          altM: altitudeM(spot) + height(),
          speedMs: Math.max(0, speedMs + speed()),
          accuracyM: 4 + Math.abs(accuracy()),
          courseDeg,
          segment: 0,
        },
  );
}

/** A receiver's error wanders, and takes about `memoryS` to forget where it was. */
function drift(chance: () => number, spread: number, memoryS: number): () => number {
  const kept = Math.exp(-1 / memoryS);
  const jolt = spread * Math.sqrt(12 * (1 - kept ** 2));
  let error = 0;
  return () => (error = error * kept + (chance() - 0.5) * jolt);
}

function ride(corners: readonly Spot[], cruiseMs: number): Moment[] {
  const spots = trace(corners, STRIDE_BLOCKS);
  const stopLines = TRAFFIC_LIGHTS.flatMap((light) =>
    spots.filter((spot) => blocksApart(spot, light) < STOP_LINE_BLOCKS).slice(0, 1),
  );
  const stops = [...stopLines, ...spots.slice(-1)];
  const bends = corners.slice(1, -1);
  const moments: Moment[] = [];
  let timeS = 0;
  let speedMs = 0;

  spots.reduce((from, to, index) => {
    const [start, end] = [positionOf(from), positionOf(to)];
    const strideM = distanceM(start, end);
    const slope = (altitudeM(to) - altitudeM(from)) / strideM;
    const wantedMs = cruiseMs * effortAt(timeS) * Math.exp(-SLOPE_EFFECT * slope);
    // A loop ends where it began, which is no reason to brake on setting off.
    const stopsAhead = index > spots.length / 2 ? stops : stopLines;
    const nextMs = Math.min(
      clamp(wantedMs, 2.5, 13),
      Math.sqrt(speedMs ** 2 + 2 * ACCELERATION_MS2 * strideM),
      ...bends.map((bend) => approachMs(to, bend, CORNER_SPEED_MS)),
      ...stopsAhead.map((stop) => approachMs(to, stop, 0)),
    );
    const strideS = (2 * strideM) / (speedMs + nextMs);
    while (moments.length < timeS + strideS) {
      const share = (moments.length - timeS) / strideS;
      moments.push({
        spot: between(from, to, share),
        speedMs: speedMs + (nextMs - speedMs) * share,
        courseDeg: bearingDeg(start, end),
      });
    }
    timeS += strideS + (stopLines.includes(to) ? RED_LIGHT_S : 0);
    while (moments.length < timeS) moments.push({ spot: to, speedMs: 0, courseDeg: null });
    speedMs = nextMs;
    return to;
  });
  return moments;
}

/** Nobody holds one pace: the rider surges and eases off. */
function effortAt(timeS: number): number {
  return 1 + 0.13 * Math.sin(timeS / 8) + 0.1 * Math.sin(timeS / 21);
}

/** The fastest that still lets the rider brake to `limitMs` at `place`. */
function approachMs(spot: Spot, place: Spot, limitMs: number): number {
  return Math.sqrt(limitMs ** 2 + 2 * BRAKING_MS2 * blocksApart(spot, place) * BLOCK_M);
}
