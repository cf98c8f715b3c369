import type { ReactNode } from 'react';
import { MAX_TRACK_NAME_LENGTH } from '../../domain/names';
import type { Track } from '../../domain/track';
import { useServices } from '../../hooks/useServices';
import { renaming } from '../forms/renaming';
import { TypingSheet } from '../forms/TypingSheet';

export function RenameSheet({ track, onClose }: { track: Track; onClose(): void }): ReactNode {
  const { tracks } = useServices();
  return (
    <TypingSheet
      title="Rename track"
      {...renaming(track.name, MAX_TRACK_NAME_LENGTH)}
      save={(name) => tracks.rename(track.id, name)}
      onClose={onClose}
    />
  );
}
