import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { explain, type Wording } from '../../lib/failures';

interface PoiChange {
  /** Does nothing while an earlier change is being stored, so a double tap adds one POI. */
  attempt(change: () => Promise<unknown>, onStored?: () => void): void;
  failure: Wording | null;
}

export function usePoiChange(): PoiChange {
  const isStoring = useRef(false);
  const { mutate, error } = useMutation({
    mutationFn: (change: () => Promise<unknown>) => change(),
    onSettled: () => void (isStoring.current = false),
  });
  return {
    attempt(change, onStored) {
      if (isStoring.current) return;
      isStoring.current = true;
      mutate(change, { onSuccess: () => onStored?.() });
    },
    failure: error && explain(error, 'not-saved'),
  };
}
