import type { LatLon } from '../geo';
import type { Settings } from '../settings';
import type { Totals } from '../track';

/** One reading of the receiver. What it did not know is null. */
export interface Fix extends LatLon {
  epochMs: number;
  accuracyM: number;
  /** Height above sea level. */
  altM: number | null;
  speedMs: number | null;
  courseDeg: number | null;
}

export type RidePhase = 'idle' | 'recording' | 'paused';

export type GpsState = 'searching' | 'good' | 'weak' | 'lost';

export type Arrow = 'up' | 'down' | 'flat';

/** The two figures that have an arrow. */
export type Measure = 'speed' | 'elevation';

export interface Beep {
  measure: Measure;
  direction: 'up' | 'down';
}

/** A live value in SI units beside its rolling average. Null when no fresh fix backs it. */
export interface Trend {
  value: number | null;
  threshold: number | null;
  arrow: Arrow;
}

export interface RiderPosition extends LatLon {
  accuracyM: number;
  /** The direction of travel, held through a standstill. Null until the rider has moved. */
  headingDeg: number | null;
  isStale: boolean;
}

/** Energy to add to the calorie record of one local hour. */
export interface CalorieBurn {
  hourStart: string;
  kcal: number;
}

export type RideRules = Pick<Settings, 'weightKg' | 'thresholdWindowS' | 'speedBeep' | 'elevBeep'>;

/** All that the rider sees at one moment. */
export interface LiveFigures {
  phase: RidePhase;
  gps: GpsState;
  /** Fixes have been coming for 20 s, and none has passed. */
  isSignalUnusable: boolean;
  position: RiderPosition | null;
  speed: Trend;
  elevation: Trend;
  gradientPct: number | null;
  /** Those of a saved ride outlast Stop, until the next Start. */
  totals: Totals;
  /** The rider has clearly ridden on since Pause. */
  isRidingWhilePaused: boolean;
}
