import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ActionButton } from '../../components/ui/ActionButton';
import { Banner } from '../../components/ui/Banner';
import { Sheet } from '../../components/ui/Sheet';
import { TextField } from '../../components/ui/TextField';
import { MAX_TRACK_NAME_LENGTH, tidyName } from '../../domain/names';
import type { Track } from '../../domain/track';
import { useServices } from '../../hooks/useServices';
import { explain } from '../../lib/failures';

export function RenameSheet({ track, onClose }: { track: Track; onClose(): void }): ReactNode {
  const { tracks } = useServices();
  const [typed, setTyped] = useState(track.name);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const name = tidyName(typed, MAX_TRACK_NAME_LENGTH);
  const renaming = useMutation({
    mutationFn: () => tracks.rename(track.id, name),
    onSuccess: onClose,
  });

  function submit(): void {
    setWasSubmitted(true);
    if (name) renaming.mutate();
  }

  return (
    <Sheet title="Rename track" onClose={onClose} holdsTyping={typed !== track.name}>
      <TextField
        label="Name"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        maxLength={MAX_TRACK_NAME_LENGTH}
        error={wasSubmitted && !name ? 'Enter a name.' : null}
        autoFocus
        selectTextOnFocus
      />
      {renaming.isError && <Banner tone="danger" {...explain(renaming.error, 'not-saved')} />}
      <ActionButton label="Save name" isBusy={renaming.isPending} onPress={submit} />
    </Sheet>
  );
}
