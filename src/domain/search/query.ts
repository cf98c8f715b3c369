import { formatCoordinates, readPosition } from '../coordinates';
import type { Place } from './place';

/** Longer than any address, and within what the server accepts. */
const MAX_LETTERS = 250;
const MAX_WORDS = 40;

/** What the text in the search bar is. Only 'words' ever leave the phone. */
export type Query =
  | { kind: 'words'; words: string }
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
  const isTooLong = words.length > MAX_LETTERS || words.split(/\s+/).length > MAX_WORDS;
  return isTooLong ? { kind: 'too-long' } : { kind: 'words', words };
}
