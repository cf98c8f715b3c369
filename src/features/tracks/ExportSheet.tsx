import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ui/ActionButton';
import { Banner, FailureBanner } from '../../components/ui/Banner';
import { Divided } from '../../components/ui/Divided';
import type { IconName } from '../../components/ui/Icon';
import { IconRow } from '../../components/ui/IconRow';
import { Sheet } from '../../components/ui/Sheet';
import { Spinner } from '../../components/ui/Spinner';
import type { GpxForm } from '../../domain/gpx/gpxWriter';
import type { Track } from '../../domain/track';
import { useServices } from '../../hooks/useServices';

const FORMS: readonly { form: GpxForm; icon: IconName; title: string; detail: string }[] = [
  {
    form: 'track',
    icon: 'analytics-outline',
    title: 'Track form',
    detail: 'A line, as most apps expect',
  },
  {
    form: 'waypoints',
    icon: 'location-outline',
    title: 'Waypoint form',
    detail: 'A marker for every point',
  },
];

/** Stays open beneath the share sheet, and then says where the file is. */
export function ExportSheet({ track, onClose }: { track: Track; onClose(): void }): ReactNode {
  const { exportFile, shareFile, saveCopy } = useServices().tracks;
  const writing = useMutation({ mutationFn: (form: GpxForm) => exportFile(track, form) });
  const sharing = useMutation({ mutationFn: shareFile });
  const fileName = writing.data;

  // Given here, `onSuccess` is dropped if the rider closes the sheet before the file is written.
  const write = (form: GpxForm): void =>
    writing.mutate(form, { onSuccess: (written) => sharing.mutate(written) });

  return (
    <Sheet title="Export GPX" onClose={onClose}>
      {fileName ? (
        <>
          <Banner tone="success" title={fileName} advice="Saved in Velotrend’s Tracks folder." />
          <FailureBanner error={sharing.error} otherwise="not-shared" />
          <ActionButton
            label="Share"
            icon="share-outline"
            look="quiet"
            isBusy={sharing.isPending}
            onPress={() => sharing.mutate(fileName)}
          />
          {saveCopy && <SaveCopy save={() => saveCopy(fileName)} />}
          <ActionButton label="Done" onPress={onClose} />
        </>
      ) : (
        <Divided>
          {FORMS.map(({ form, ...row }) => (
            <IconRow
              key={form}
              {...row}
              aria-label={row.title}
              accessibilityHint={row.detail}
              disabled={writing.isPending}
              onPress={() => write(form)}
              hasChevron
              trailing={writing.isPending && writing.variables === form ? <Spinner /> : null}
            />
          ))}
        </Divided>
      )}
      <FailureBanner error={writing.error} otherwise="file-not-exported" />
    </Sheet>
  );
}

function SaveCopy({ save }: { save(): Promise<'saved' | 'cancelled'> }): ReactNode {
  const copying = useMutation({ mutationFn: save });
  return (
    <>
      <ActionButton
        label="Save a copy to a folder"
        icon="folder-open-outline"
        look="quiet"
        isBusy={copying.isPending}
        onPress={() => copying.mutate()}
      />
      {copying.data === 'saved' && <Banner tone="success" title="Copy saved" />}
      <FailureBanner error={copying.error} otherwise="file-not-exported" />
    </>
  );
}
