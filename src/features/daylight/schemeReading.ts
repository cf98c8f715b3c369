import type { Daylight } from '../../domain/daylight/daylight';
import type { Settings } from '../../domain/settings';
import { formatTimeOfDay } from '../../lib/format';
import type { Scheme } from '../../theme/tokens';

interface Facts {
  colorMode: Settings['colorMode'];
  daylight: Daylight | null;
  isPhoneDark: boolean;
}

export interface SchemeReading {
  scheme: Scheme;
  /** Why this scheme applies, or when it next changes. */
  outlook: string;
}

export function schemeReadingOf({ colorMode, daylight, isPhoneDark }: Facts): SchemeReading {
  if (colorMode === 'day') return { scheme: 'day', outlook: 'Always dark on light' };
  if (colorMode === 'night') return { scheme: 'night', outlook: 'Always light on dark' };
  if (!daylight) {
    return {
      scheme: isPhoneDark ? 'night' : 'day',
      outlook: 'Follows the phone until your position is known',
    };
  }
  const from = daylight.changeEpochMs === null ? null : formatTimeOfDay(daylight.changeEpochMs);
  if (daylight.isDay) {
    const outlook = from
      ? `Night colours from ${from}`
      : 'Day colours: the sun is not setting here';
    return { scheme: 'day', outlook };
  }
  const outlook = from ? `Day colours from ${from}` : 'Night colours: the sun is not rising here';
  return { scheme: 'night', outlook };
}
