import { useMemo, useState } from 'react';
import type { Poi } from '../../domain/poi';
import { createNameFinder, type NameFinder } from '../../domain/search/nameFinder';
import { byDistance } from '../../domain/search/shortlist';
import { useServices } from '../../hooks/useServices';
import { usePois } from './usePois';

/** Nearest first, from where the rider was at the start: rows never change places under a finger. */
export function usePoiFinder(): NameFinder<Poi> {
  const { recorder, map } = useServices();
  const [from] = useState(() => recorder.live.getState().position ?? map.viewCentre());
  const pois = usePois();
  return useMemo(() => createNameFinder(from ? byDistance(pois, from) : pois), [pois, from]);
}
