import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { ActionButton } from '../../components/ui/ActionButton';
import { useServices } from '../../hooks/useServices';

export function ImportButton(): ReactNode {
  const picking = useMutation({ mutationFn: useServices().tracks.pickAndImport });
  return (
    <ActionButton
      label="Import GPX"
      icon="download-outline"
      isBusy={picking.isPending}
      onPress={() => picking.mutate()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  button: { minHeight: theme.size.target, borderRadius: theme.radius.card },
}));
