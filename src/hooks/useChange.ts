import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

interface Change {
  /** Does nothing while an earlier change is being stored, so a double tap acts once. */
  attempt(change: () => Promise<unknown>, onStored?: () => void): void;
  isBusy: boolean;
  error: unknown;
}

export function useChange(): Change {
  const isStoring = useRef(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: (change: () => Promise<unknown>) => change(),
    onSettled: () => void (isStoring.current = false),
  });
  return {
    attempt(change, onStored) {
      if (isStoring.current) return;
      isStoring.current = true;
      mutate(change, { onSuccess: () => onStored?.() });
    },
    isBusy: isPending,
    error,
  };
}
