import type { Pin, PinKind } from '../../domain/map/pins';

const KIND_WORDS: Record<PinKind, string> = {
  poi: ' pin',
  target: ' pin, the target',
  picked: ' pin, the search result',
  waypoint: ' pin, on the route',
  start: ' of the line',
  end: ' of the line',
};

/** What a screen reader says for a pin. */
export function pinLabel({ name, kind }: Pin): string {
  return name + KIND_WORDS[kind];
}
