import { wordsOf } from '../../src/domain/search/folding';
import { nearest, shortlist, type Candidate } from '../../src/domain/search/shortlist';
import { Failure } from '../../src/lib/failures';
import type { Device } from '../../src/services/ports/device';
import type { PlaceSearch } from '../../src/services/ports/placeSearch';
import { housesNumbered, knownPlaces } from '../town/gazetteer';

/** Long enough to see that the app is waiting. */
const ANSWER_DELAY_MS = 350;

export function createTownSearch(device: Pick<Device, 'isOffline'>): PlaceSearch {
  return {
    async search(query, { near, kind } = {}) {
      await new Promise((resolve) => setTimeout(resolve, ANSWER_DELAY_MS));
      if (await device.isOffline()) throw new Failure('search-offline');
      if (!kind || !near) return shortlist(matching(wordsOf(query)), near);
      const ofKind = knownPlaces().filter((place) => place.kind === kind);
      return nearest(ofKind, near);
    },
  };
}

/** By name, and only if no name fits, by address and kind too. */
function matching(words: string[]): Candidate[] {
  if (words.length === 0) return [];
  const house = Number(words.find((word) => /^\d+$/.test(word)) ?? 0);
  const places = [...knownPlaces(), ...housesNumbered(house)];
  const fits = (text: string): boolean =>
    words.every((word) => wordsOf(text).some((known) => known.startsWith(word)));
  const named = places.filter(({ name }) => fits(name));
  if (named.length > 0) return named;
  return places.filter(({ name, address, kind }) => fits(`${name} ${address} ${kind}`));
}
