import type { ReactNode } from 'react';
import { Sheet } from '../../components/ui/Sheet';
import type { Track } from '../../domain/track';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { DeleteConfirmation } from '../forms/DeleteConfirmation';
import { wordDeletion } from './trackWording';

export function DeleteSheet({ track, onClose }: { track: Track; onClose(): void }): ReactNode {
  const { tracks, notices } = useServices();
  const isFollowed = useSetting('followedTrackId') === track.id;
  const { question, done, ...words } = wordDeletion(track, isFollowed);
  const remove = (): Promise<void> => tracks.remove(track.id).then(() => notices.tell(done));
  return (
    <Sheet title={question} onClose={onClose}>
      <DeleteConfirmation {...words} remove={remove} onKept={onClose} />
    </Sheet>
  );
}
