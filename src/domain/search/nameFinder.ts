import Fuse from 'fuse.js';
import { wordsOf } from './folding';

export type NameFinder<Item> = (query: string, limit: number) => Item[];

interface Entry<Item> {
  item: Item;
  /** The folded words, each after a space. */
  words: string;
}

/** Fuse's cost grows with names times letters, so both are bounded. */
const FUZZY_NAMES = 100;
const FUZZY_LETTERS = 32;

/**
 * Finds names by their words, in any order and without regard to case or accents. Typos are
 * forgiven when nothing matches as typed. Equally good matches keep the order of `items`.
 */
export function createNameFinder<Item extends { name: string }>(
  items: readonly Item[],
): NameFinder<Item> {
  let entries: Entry<Item>[] | undefined;
  return (query, limit) => {
    if (query.trim() === '') return items.slice(0, limit);
    const words = wordsOf(query);
    if (words.length === 0) return [];
    entries ??= items.map((item) => ({ item, words: ` ${wordsOf(item.name).join(' ')}` }));
    const exact = asTyped(entries, words);
    const found = exact.length > 0 ? exact : despiteTypos(entries, words.join(' '));
    return found.slice(0, limit).map(({ item }) => item);
  };
}

/** The whole name first, then the starts of words, then their insides. */
function asTyped<Item>(entries: Entry<Item>[], words: string[]): Entry<Item>[] {
  const starts = words.map((word) => ` ${word}`);
  const whole = starts.join('');
  const matches = words.reduce(
    (left, word) => left.filter((entry) => entry.words.includes(word)),
    entries,
  );
  return bestFirst(matches, (name) => (name === whole ? 1 : 0) + countWithin(name, starts));
}

function despiteTypos<Item>(entries: Entry<Item>[], query: string): Entry<Item>[] {
  const pattern = query.slice(0, FUZZY_LETTERS);
  const typos = [4, 6, 12].filter((length) => pattern.length >= length).length;
  const pairs = Array.from({ length: pattern.length - 1 }, (_, at) => pattern.slice(at, at + 2));
  // A typo spoils at most two pairs of letters, so the names that share most are the ones to try.
  const likeliest = bestFirst(entries, (name) => countWithin(name, pairs)).slice(0, FUZZY_NAMES);
  const fuse = new Fuse(likeliest, {
    keys: ['words'],
    threshold: typos / pattern.length,
    ignoreLocation: true,
    ignoreFieldNorm: true,
  });
  return fuse.search(pattern).map(({ item }) => item);
}

function countWithin(name: string, pieces: string[]): number {
  let count = 0;
  for (const piece of pieces) if (name.includes(piece)) count += 1;
  return count;
}

/** A stable sort by a small whole score, in one pass. */
function bestFirst<Item>(entries: Entry<Item>[], score: (name: string) => number): Entry<Item>[] {
  const byScore: Entry<Item>[][] = [];
  for (const entry of entries) (byScore[score(entry.words)] ??= []).push(entry);
  return byScore.reverse().flat();
}
