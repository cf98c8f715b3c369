import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { ThemedText } from '../../components/ui/ThemedText';
import { useIsSearching } from '../search/useSearch';
import { Pointer } from './Pointer';
import { useTargetSummary } from './useTargetSummary';

export function TargetChip({ onPress }: { onPress(poiId: string): void }): ReactNode {
  const target = useTargetSummary();
  const isSearching = useIsSearching();
  if (!target || isSearching) return null;
  const { id, name, distance, direction, bearingDeg, spoken } = target;
  return (
    <Chip fill="navy" aria-label={spoken} onPress={() => onPress(id)}>
      {bearingDeg === null ? (
        <Icon name="flag" size={18} color="navyQuiet" />
      ) : (
        <Pointer bearingDeg={bearingDeg} size={20} color="navyQuiet" />
      )}
      <ThemedText medium color="onFill" numberOfLines={1} style={styles.name}>
        {name}
      </ThemedText>
      <ThemedText color="onFill" maxFontSizeMultiplier={1} style={styles.way}>
        {distance} · {direction}
      </ThemedText>
    </Chip>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  way: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
