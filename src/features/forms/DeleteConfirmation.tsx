import type { ReactNode } from 'react';
import { FailureBanner } from '../../components/ui/Banner';
import { ButtonPair } from '../../components/ui/ButtonPair';
import { ThemedText } from '../../components/ui/ThemedText';
import { useChange } from '../../hooks/useChange';

interface Props {
  noun: string;
  consequence: string;
  /** Includes whatever follows, since this form unmounts with the thing that it deletes. */
  remove(): Promise<void>;
  onKept(): void;
}

export function DeleteConfirmation({ noun, consequence, remove, onKept }: Props): ReactNode {
  const { attempt, isBusy, error } = useChange();
  return (
    <>
      <ThemedText color="quiet">{consequence}</ThemedText>
      <FailureBanner error={error} />
      <ButtonPair
        first={{ label: `Delete ${noun}`, look: 'danger', isBusy, onPress: () => attempt(remove) }}
        second={{ label: `Keep ${noun}`, onPress: onKept }}
      />
    </>
  );
}
