import { nearest, shortlist } from '../../domain/search/shortlist';
import type { PlaceSearch } from '../../services/ports/placeSearch';
import { createPoliteClient, type ClientOptions } from './politeClient';
import { nearbyQuestions, wordsQuestion } from './questions';

/** The public server's usage policy binds this folder: see docs/modules/search.md. */
export function createNominatimSearch(options: ClientOptions): PlaceSearch {
  const ask = createPoliteClient(options);
  return {
    async search(query, { near, kind, signal } = {}) {
      if (near && kind) {
        const candidates = [];
        for (const question of nearbyQuestions(kind, near)) {
          candidates.push(...(await ask(question, signal)));
        }
        return nearest(candidates, near);
      }
      if (query.trim() === '') return [];
      return shortlist(await ask(wordsQuestion(query, near), signal), near);
    },
  };
}
