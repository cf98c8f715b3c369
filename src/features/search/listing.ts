import type { Poi } from '../../domain/poi';
import type { NameFinder } from '../../domain/search/nameFinder';
import type { Place } from '../../domain/search/place';
import { readQuery } from '../../domain/search/query';
import { isSamePlace } from '../../domain/search/shortlist';
import type { Lookup } from '../../services/search/lookups';
import { answerOf, type Answer } from './answer';

interface Facts {
  text: string;
  lookup: Lookup | null;
  findPois: NameFinder<Poi>;
  findRecent: NameFinder<Place>;
}

interface Listing {
  pois: Poi[];
  recent: Place[];
  answer: Answer;
  isEmpty: boolean;
  /** Some row came from OpenStreetMap. */
  needsCredit: boolean;
}

const ROWS = 5;

/** POIs leave room for the server's places, and for recent picks before anything is typed. */
const FEWER_ROWS = 3;

export function listingOf({ text, lookup, findPois, findRecent }: Facts): Listing {
  const query = readQuery(text);
  const answer = answerOf(query, lookup);
  const places = answer.kind === 'places' ? answer.places : [];
  const listsOwn = query.kind === 'words' || answer.kind === 'none';
  const hasServerRows = answer.kind === 'loading' || answer.kind === 'places';

  const poiRows = query.kind === 'blank' || hasServerRows ? FEWER_ROWS : ROWS;
  const pois = listsOwn ? findPois(text, poiRows) : [];
  const recent = (listsOwn && !hasServerRows ? findRecent(text, ROWS) : []).filter(
    (pick) => !pois.some((poi) => isSamePlace(pick, poi)),
  );
  return {
    pois,
    recent,
    answer,
    isEmpty: answer.kind === 'none' && pois.length + recent.length === 0,
    needsCredit: [...places, ...recent].some(({ kind }) => kind !== 'position'),
  };
}
