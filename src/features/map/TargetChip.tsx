import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { useIsCramped } from '../../components/ui/useIsCramped';
import { Pointer } from '../places/Pointer';
import { useTargetSummary } from '../pois/useTargetSummary';
import { useHasPick, useIsSearching } from '../search/useSearch';

export function TargetChip({ onPress }: { onPress(poiId: string): void }): ReactNode {
  const target = useTargetSummary();
  const isSearching = useIsSearching();
  const hasPick = useHasPick();
  const isCramped = useIsCramped();
  const wouldCoverPick = isCramped && hasPick;
  if (!target || isSearching || wouldCoverPick) return null;
  const { id, name, figures, bearingDeg, spoken } = target;
  return (
    <Chip fill="navy" aria-label={spoken} onPress={() => onPress(id)}>
      {bearingDeg === null ? (
        <Icon name="flag" size={18} color="navyQuiet" />
      ) : (
        <Pointer bearingDeg={bearingDeg} size={20} color="navyQuiet" />
      )}
      <View style={styles.words(isCramped)}>
        <ThemedText medium color="onFill" numberOfLines={1} style={styles.name}>
          {name}
        </ThemedText>
        <ThemedText color="onFill" tabular style={styles.way}>
          {figures}
        </ThemedText>
      </View>
    </Chip>
  );
}

const styles = StyleSheet.create((theme) => ({
  // The lines depend on the phone alone, so that the chip keeps its shape as the figures change.
  words: (isCramped: boolean) => ({
    flexShrink: 1,
    flexDirection: isCramped ? 'column' : 'row',
    columnGap: theme.space.sm,
  }),
  name: { flexShrink: 1 },
  way: { flexShrink: 0 },
}));
