import type { IconName } from '../../components/ui/Icon';
import type { LiveFigures } from '../../domain/ride/types';
import { WAITING_FOR_GPS } from '../../lib/format';

interface MapStatus {
  words: string;
  icon: IconName;
  isWarning: boolean;
}

/** Why the dot or the trail is not moving, or null while all is well. */
export function describeMap(
  { phase, position }: Pick<LiveFigures, 'phase' | 'position'>,
  warning: string | undefined,
): MapStatus | null {
  // An open ride has its warnings on every pane already.
  if (warning)
    return phase === 'idle' ? { words: warning, icon: 'warning', isWarning: true } : null;
  if (phase === 'paused') return { words: 'Ride paused', icon: 'pause', isWarning: false };
  if (!position) return { words: WAITING_FOR_GPS, icon: 'locate', isWarning: false };
  return position.isStale ? { words: 'No GPS signal', icon: 'warning', isWarning: true } : null;
}
