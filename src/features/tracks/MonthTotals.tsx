import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { StatCell } from '../../components/ui/StatGrid';
import { ThemedText } from '../../components/ui/ThemedText';
import type { Units } from '../../domain/settings';
import { DASH } from '../../lib/format';
import { METRICS } from '../../theme/tokens';
import { monthCaption, monthStats } from './monthWording';
import { useMonthSums } from './queries';

interface Props {
  monthEpochMs: number;
  units: Units;
}

const NO_RIDES = { rideCount: 0, distanceM: 0, elapsedTimeS: 0 };

export function ThisMonthCard({ monthEpochMs, units }: Props): ReactNode {
  const sums = useMonthSums(monthEpochMs).data;
  return (
    <View style={styles.card}>
      {monthStats(sums ?? NO_RIDES, units).map((stat) => (
        <StatCell
          key={stat.label}
          stat={sums ? stat : { ...stat, value: DASH, spoken: '' }}
          pt={METRICS.fontSize.title}
          isOnNavy
        />
      ))}
    </View>
  );
}

export function MonthCaption({ monthEpochMs, units }: Props): ReactNode {
  const sums = useMonthSums(monthEpochMs).data;
  return (
    <ThemedText size="caption" color="quiet">
      {sums && monthCaption(sums, units)}
    </ThemedText>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: theme.space.md,
    marginHorizontal: theme.space.lg,
    marginBottom: theme.space.sm,
    paddingHorizontal: theme.space.xxl,
    paddingVertical: theme.space.lg,
    borderRadius: theme.radius.hero,
    backgroundColor: theme.colors.navy,
  },
}));
