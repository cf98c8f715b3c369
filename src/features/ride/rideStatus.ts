import type { GpsState, RidePhase } from '../../domain/ride/types';
import { formatTimeOfDay } from '../../lib/format';

export interface StatusFacts {
  phase: RidePhase;
  gps: GpsState;
  hasAccess: boolean;
  startedAt: string | null;
  warning: string | null;
  offRoute: string | null;
  target: { name: string; figures: string } | null;
}

export interface RideStatus {
  headline: string;
  tone: 'good' | 'warning' | 'quiet' | 'target';
  line: string;
  /** Kept apart from a long name, so that cutting the name short cannot hide it. */
  figures?: string;
}

const HEADLINES = { idle: 'Ready', recording: 'Recording', paused: 'Paused' };

/** The one status slot: a warning, else off route, else the target, else the start time. */
export function describeRide(facts: StatusFacts): RideStatus {
  const { phase, gps, hasAccess, startedAt, warning, offRoute, target } = facts;
  const headline = phase === 'idle' && !hasAccess ? 'Not ready' : HEADLINES[phase];
  if (warning) return { headline, tone: 'warning', line: warning };
  if (phase === 'recording' && (gps === 'lost' || gps === 'searching')) {
    return { headline, tone: 'warning', line: 'No GPS signal' };
  }
  if (offRoute) return { headline, tone: 'warning', line: offRoute };
  if (target) return { headline, tone: 'target', line: target.name, figures: target.figures };
  const line = startedAt ? `Since ${formatTimeOfDay(startedAt)}` : 'Tap Start to record a ride';
  return { headline, tone: phase === 'recording' ? 'good' : 'quiet', line };
}
