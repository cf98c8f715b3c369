import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ActionButton } from '../../components/ui/ActionButton';
import { Card } from '../../components/ui/Card';
import { ThemedText } from '../../components/ui/ThemedText';
import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';

/** A card and not a sheet, so that the rider can use the other panes while a large file is read. */
export function ImportProgressCard(): ReactNode {
  const { tracks } = useServices();
  const { fileName, percent } = useStoreInView(tracks.importProgress, (progress) => progress);
  if (fileName === null) return null;
  return (
    <Card style={styles.card}>
      <View
        accessible
        role="progressbar"
        aria-label={`Importing ${fileName}`}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.progress}
      >
        <ThemedText medium numberOfLines={1}>
          {fileName}
        </ThemedText>
        <View style={styles.groove}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
        <ThemedText size="label" color="quiet">
          Importing, {percent}%
        </ThemedText>
      </View>
      <ActionButton label="Cancel" look="quiet" onPress={tracks.cancelImport} />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.lg,
    marginHorizontal: theme.space.lg,
    marginBottom: theme.space.sm,
    paddingVertical: theme.space.md,
  },
  progress: { flex: 1, gap: theme.space.xs },
  groove: {
    overflow: 'hidden',
    borderRadius: theme.radius.round,
    backgroundColor: theme.colors.field,
  },
  bar: { height: theme.space.sm, backgroundColor: theme.colors.accent },
}));
