import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ui/ActionButton';
import { Banner } from '../../components/ui/Banner';
import { Sheet } from '../../components/ui/Sheet';
import type { Track } from '../../domain/track';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { explain } from '../../lib/failures';
import { wordDeletion } from './trackWording';

export function DeleteSheet({ track, onClose }: { track: Track; onClose(): void }): ReactNode {
  const { tracks, notices } = useServices();
  const words = wordDeletion(track, useSetting('followedTrackId') === track.id);
  const deleting = useMutation({
    mutationFn: () => tracks.remove(track.id),
    onSuccess: () => notices.tell(words.done),
  });
  return (
    <Sheet title={words.question} message={words.consequence} onClose={onClose}>
      {deleting.isError && <Banner tone="danger" {...explain(deleting.error, 'not-saved')} />}
      <ActionButton
        label={words.confirm}
        look="danger"
        isBusy={deleting.isPending}
        onPress={() => deleting.mutate()}
      />
      <ActionButton label={words.decline} look="quiet" onPress={onClose} />
    </Sheet>
  );
}
