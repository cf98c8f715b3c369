import { wordingOf, type Wording } from '../../lib/failures';
import { countOf } from '../../lib/format';
import type { LocationStatus } from '../../services/locationControl';
import type { LocationAccess } from '../../services/ports/location';
import type { LiveState } from '../../services/recorder/types';

export type Remedy = 'allow' | 'settings' | 'restart' | 'rewrite' | 'dismiss';

export interface RideWarning extends Wording {
  /** For the one line under the ride's state. */
  brief: string;
  remedy: Remedy | null;
}

const NEEDED = { title: 'Location needed to record', brief: 'Location needed' };

const ACCESS_WARNINGS: Record<Exclude<LocationAccess, 'granted'>, RideWarning> = {
  unasked: {
    ...NEEDED,
    advice: 'Speed, distance and elevation all come from GPS.',
    remedy: 'allow',
  },
  denied: {
    ...NEEDED,
    advice: 'Allow Velotrend to use location in the phone’s settings.',
    remedy: 'settings',
  },
  approximate: {
    title: 'Precise location needed',
    advice:
      'An approximate position cannot measure a ride. Turn on precise location for Velotrend.',
    brief: 'Location is not precise',
    remedy: 'settings',
  },
  'switched-off': {
    title: 'Location is switched off',
    advice: 'Turn it on in the phone’s settings. A ride carries on as soon as it is back.',
    brief: 'Location is off',
    remedy: 'settings',
  },
};

/** The one thing that most needs the rider's attention. */
export function findWarning(
  live: LiveState,
  { access, isAsking, isRefused }: LocationStatus,
): RideWarning | null {
  if (live.isWriteFailing) {
    return { ...wordingOf('ride-not-written'), brief: 'Not being saved', remedy: 'rewrite' };
  }
  if (isAsking) return null;
  if (access && access !== 'granted') return ACCESS_WARNINGS[access];
  if (isRefused) {
    return {
      title: 'Location would not start',
      advice: 'The phone refused. Keep Velotrend open, and it will go on trying.',
      brief: 'No location',
      remedy: 'restart',
    };
  }
  if (live.isRidingWhilePaused) {
    return {
      title: 'You are riding while paused',
      advice: 'Tap Resume to record this stretch.',
      brief: 'You are moving',
      remedy: null,
    };
  }
  if (live.isSignalUnusable) {
    return {
      title: 'GPS is too weak to use',
      advice: 'Move to where the phone can see the sky.',
      brief: 'Find open sky',
      remedy: null,
    };
  }
  if (live.silenceS === null) return null;
  return {
    title: `No position for ${countOf(Math.round(live.silenceS / 60), 'minute')} in the background`,
    advice:
      'Battery saver is the usual cause. Turn it off for rides, or let Velotrend use the battery without limits.',
    brief: 'Gap in the ride',
    remedy: 'dismiss',
  };
}
