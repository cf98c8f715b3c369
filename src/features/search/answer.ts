import type { BannerTone } from '../../components/ui/Banner';
import type { NearbyKind, Place } from '../../domain/search/place';
import type { Query } from '../../domain/search/query';
import type { Wording } from '../../lib/failures';
import { countOf, WAITING_FOR_GPS } from '../../lib/format';
import type { Lookup } from '../../services/search/lookups';
import { LINK_ADVICE } from '../places/linkAdvice';

/** What the results card shows for the text and the server, beneath the rider's own places. */
export type Answer =
  | { kind: 'none' | 'loading' }
  | { kind: 'offer'; title: string }
  | { kind: 'places'; heading: string; places: Place[] }
  | { kind: 'message'; tone: BannerTone; wording: Wording; canRetry: boolean };

const NEARBY_NOUNS: Record<NearbyKind, string> = {
  water: 'Drinking water',
  cafe: 'Cafés',
  'bike-shop': 'Bike shops',
  food: 'Food',
  toilets: 'Toilets',
};

export function answerOf(query: Query, lookup: Lookup | null): Answer {
  return lookup ? fromServer(lookup) : fromText(query);
}

/** What a screen reader says when the answer arrives. */
export function announcementOf(answer: Answer): string | null {
  if (answer.kind === 'places') return `${countOf(answer.places.length, 'place')} found`;
  return answer.kind === 'message' ? answer.wording.title : null;
}

function fromText(query: Query): Answer {
  switch (query.kind) {
    case 'blank':
      return { kind: 'none' };
    case 'words':
      return { kind: 'offer', title: `Search for “${query.words}”` };
    case 'position':
      return { kind: 'places', heading: 'Position', places: [query.place] };
    case 'link-without-position':
      return note('This link holds no position', LINK_ADVICE);
    case 'too-long':
      return note('That is too long to search for', 'Keep the name, the street and the town.');
  }
}

function fromServer(lookup: Lookup): Answer {
  switch (lookup.status) {
    case 'loading':
      return { kind: 'loading' };
    case 'failed':
      return { kind: 'message', tone: 'warning', wording: lookup.wording, canRetry: true };
    case 'nowhere-to-look':
      return note(WAITING_FOR_GPS, 'Try again in a moment, or search for a town first.');
    case 'found': {
      const { words, nearby, places, isNearRider } = lookup;
      const where = isNearRider ? 'near you' : 'in this area';
      const heading = nearby ? `${NEARBY_NOUNS[nearby]} ${where}` : 'Places';
      if (places.length > 0) return { kind: 'places', heading, places };
      return nearby
        ? note(
            `No ${NEARBY_NOUNS[nearby].toLowerCase()} found ${where}`,
            'Move the map to the next town and try again.',
          )
        : note(`No places found for “${words}”`, 'Check the spelling, or add the town.');
    }
  }
}

function note(title: string, advice: string): Answer {
  return { kind: 'message', tone: 'info', wording: { title, advice }, canRetry: false };
}
