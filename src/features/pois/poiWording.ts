import { format } from 'date-fns/format';
import type { Poi } from '../../domain/poi';
import type { RowLook } from '../places/PlaceRow';

const ORIGINS: Record<Poi['origin'], string> = {
  longpress: 'Marked on the map',
  search: 'Saved from a search',
  here: 'Saved on the spot',
  manual: 'Entered as coordinates',
};

export function lookOfPoi(poi: Poi): RowLook {
  return poi.isTarget
    ? { icon: 'flag', detail: 'Your target' }
    : { icon: 'bookmark-outline', detail: `Saved ${dayOf(poi)}` };
}

export function originOf(poi: Poi): string {
  return `${ORIGINS[poi.origin]}, ${dayOf(poi)}`;
}

function dayOf({ createdAt }: Poi): string {
  return format(createdAt, 'd MMM yyyy');
}

export function targetButtonOf({ isTarget }: Poi): { label: string; look: 'quiet' | 'accent' } {
  return isTarget
    ? { label: 'Clear target', look: 'quiet' }
    : { label: 'Set as target', look: 'accent' };
}

export function consequenceOfDeleting({ isTarget }: Poi): string {
  return `${isTarget ? 'It is your target, which will be cleared. ' : ''}This cannot be undone.`;
}
