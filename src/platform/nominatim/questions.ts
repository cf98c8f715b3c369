import type { LatLon } from '../../domain/geo';
import { clamp } from '../../domain/numbers';
import type { NearbyKind } from '../../domain/search/place';

/** The parameters of one request. */
export type Question = Record<string, string>;

/** A query names one tag, and a hungry rider wants shops as well as meals. */
const NEARBY_TAGS: Record<NearbyKind, string[]> = {
  water: ['amenity=drinking_water'],
  cafe: ['amenity=cafe'],
  'bike-shop': ['shop=bicycle'],
  food: ['shop=supermarket', 'amenity=restaurant'],
  toilets: ['amenity=toilets'],
};

/** Enough to leave five after merging, and to hold both near and well-known matches. */
const ROWS_ASKED = 20;

/** The box reaches this many tenths of a degree each way: some 30 km. */
const BOX_TENTHS = 3;

export function wordsQuestion(query: string, near?: LatLon): Question {
  const question = questionFor(query.trim().replace(/\s+/g, ' '));
  return near ? { ...question, viewbox: boxAround(near) } : question;
}

/** Three decimals place the rider within about 100 m, and no closer. */
export function nearbyQuestions(kind: NearbyKind, { lat, lon }: LatLon): Question[] {
  return NEARBY_TAGS[kind].map((tag) =>
    questionFor(`[${tag}] ${lat.toFixed(3)},${lon.toFixed(3)}`),
  );
}

function questionFor(q: string): Question {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return {
    q,
    format: 'jsonv2',
    addressdetails: '1',
    limit: String(ROWS_ASKED),
    // What follows "-u-" is the rider's choice of calendar and the like, not a language.
    'accept-language': locale.replace(/-u-.*/, ''),
  };
}

/** Longitude first. The corners lie on a grid, so the box tells only which cell the rider is in. */
function boxAround({ lat, lon }: LatLon): string {
  const edge = (degrees: number, tenths: number, limit: number): string =>
    clamp((Math.floor(degrees * 10) + tenths) / 10, -limit, limit).toFixed(1);
  return [-BOX_TENTHS, BOX_TENTHS + 1]
    .flatMap((tenths) => [edge(lon, tenths, 180), edge(lat, tenths, 90)])
    .join(',');
}
