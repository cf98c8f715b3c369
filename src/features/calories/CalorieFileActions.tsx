import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActionButton } from '../../components/ui/ActionButton';
import { FailureBanner } from '../../components/ui/Banner';
import { useServices } from '../../hooks/useServices';

export function CalorieFileActions(): ReactNode {
  const { calories, notices, ports } = useServices();
  const exporting = useMutation({
    mutationFn: calories.exportText,
    onSuccess(outcome) {
      if (outcome === 'saved') notices.tell('Calorie text saved');
      if (outcome === 'empty') notices.tell('Nothing to export yet', 'Record a ride first.');
    },
    onError: (error) => notices.fail(error, 'file-not-exported'),
  });
  const importing = useMutation({ mutationFn: calories.pickAndImport });

  return (
    <>
      {/* Not a toast: the rider needs time to note the line that it names. */}
      <FailureBanner
        error={importing.error}
        otherwise="file-unreadable"
        action={{ label: 'Dismiss', onPress: importing.reset }}
      />
      <ActionButton
        icon="share-outline"
        label="Export calorie text"
        isBusy={exporting.isPending}
        onPress={() => exporting.mutate('share')}
      />
      {ports.files.saveCopy && (
        <ActionButton
          look="quiet"
          icon="folder-open-outline"
          label="Save a copy to a folder"
          disabled={exporting.isPending}
          onPress={() => exporting.mutate('folder')}
        />
      )}
      <ActionButton
        look="quiet"
        icon="download-outline"
        label="Import calorie text"
        isBusy={importing.isPending}
        onPress={() => importing.mutate()}
      />
    </>
  );
}
