import { formatCoordinates, readPosition } from '../coordinates';
import { wordsOf } from './folding';
import type { NearbyKind, Place } from './place';

/** Longer than any address, and within what the server accepts. */
const MAX_LETTERS = 250;
const MAX_WORDS = 40;

/** Sent as words, these would find places of that name anywhere in the world. */
const NEARBY_PHRASES: [RegExp, NearbyKind][] = [
  [/^(drinking )?water$/, 'water'],
  [/^(cafes?|coffee( shops?)?)$/, 'cafe'],
  [/^(bike|bicycle|cycle) (shops?|repairs?)$/, 'bike-shop'],
  [/^food$/, 'food'],
  [/^(toilets?|wc|restrooms?)$/, 'toilets'],
];

/** What the text in the search bar is. Only 'words' ever leave the phone. */
export type Query =
  | { kind: 'words'; words: string; nearby?: NearbyKind }
  | { kind: 'position'; place: Place }
  | { kind: 'blank' | 'too-long' | 'link-without-position' };

export function readQuery(text: string): Query {
  const words = text.trim();
  if (words === '') return { kind: 'blank' };
  const reading = readPosition(words);
  if (reading.kind === 'position') {
    const { at } = reading;
    return { kind: 'position', place: { ...at, name: formatCoordinates(at), kind: 'position' } };
  }
  if (reading.kind === 'link-without-position') return { kind: reading.kind };
  if (words.length > MAX_LETTERS || words.split(/\s+/).length > MAX_WORDS)
    return { kind: 'too-long' };
  const phrase = wordsOf(words)
    .join(' ')
    .replace(/ near( me|by)$/, '');
  const nearby = NEARBY_PHRASES.find(([phrases]) => phrases.test(phrase))?.[1];
  return { kind: 'words', words, nearby };
}
