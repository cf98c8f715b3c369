import { distanceM } from '../geo';
import { createImportClock } from '../ride/importClock';
import type { Track, TrackPoint } from '../track';
import { createPeakSummary, type ChartPoint } from './peakSummary';

export interface TrackProfile {
  /** Over time. Empty for a track without times. */
  speed: ChartPoint[];
  elevation: ChartPoint[];
  elevationAlong: 'time' | 'distance';
}

interface ProfileBuilder {
  add(point: TrackPoint): void;
  finish(): TrackProfile;
}

/** Over less than this, a speed worked out from positions is mostly their noise. */
const SPEED_SPAN_S = 5;

/** Builds a stored track's charts a point at a time, in bounded memory. */
export function createProfileBuilder(
  track: Pick<Track, 'source' | 'elapsedTimeS' | 'maxSpeedMs'>,
): ProfileBuilder {
  const speed = createPeakSummary();
  const elevation = { time: createPeakSummary(), distance: createPeakSummary() };
  // The clock of an import's totals, so that a wrong date cannot stretch the axis past them.
  const clock = createImportClock();
  const isImported = track.source === 'imported';
  let elevationAlong: TrackProfile['elevationAlong'] = 'time';
  let last: TrackPoint | undefined;
  let alongM = 0;
  let atS = 0;
  let spanStart: { atS: number; alongM: number; isFirst: boolean } | undefined;

  function deriveSpeed(segment: number): void {
    spanStart ??= { atS, alongM, isFirst: true };
    const spanS = atS - spanStart.atS;
    if (spanS < SPEED_SPAN_S) return;
    // A jump in position must not tower over the maximum that the summary shows.
    const y = Math.min((alongM - spanStart.alongM) / spanS, track.maxSpeedMs);
    if (spanStart.isFirst) speed.add(plotted(spanStart.atS, y, segment));
    speed.add(plotted(atS, y, segment));
    spanStart = { atS, alongM, isFirst: false };
  }

  return {
    add(point) {
      const { segment, altM, speedMs, epochMs } = point;
      if (last?.segment !== segment) {
        spanStart = undefined;
        clock.restart();
      } else if (isImported) alongM += distanceM(last, point);
      last = point;
      if (altM !== null && isImported) elevation.distance.add(plotted(alongM, altM, segment));

      if (epochMs === null || (isImported && track.elapsedTimeS === 0)) {
        elevationAlong = 'distance';
        spanStart = undefined;
        return;
      }
      clock.tick(epochMs);
      atS = Math.max(atS, clock.elapsedS());
      if (altM !== null) elevation.time.add(plotted(atS, altM, segment));
      if (isImported) deriveSpeed(segment);
      else if (speedMs !== null) speed.add(plotted(atS, speedMs, segment));
    },
    finish: () => ({
      speed: speed.points(),
      elevation: elevation[elevationAlong].points(),
      elevationAlong,
    }),
  };
}

/** A segment begins where the last one ended, so each moves on by a hair to keep them in order. */
function plotted(x: number, y: number, segment: number): ChartPoint {
  return { x: x + segment * 1e-6, y, segment };
}
