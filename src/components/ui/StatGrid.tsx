import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { clamp } from '../../domain/numbers';
import type { Quantity } from '../../lib/format';
import { METRICS } from '../../theme/tokens';
import { Figure } from './Figure';
import { figureWidth } from './figureSize';
import { Overline } from './ThemedText';
import { useWidth } from './useSize';

export interface Stat extends Quantity {
  label: string;
}

interface Props {
  stats: readonly Stat[];
  pt: number;
  maxColumns: number;
  isOnNavy?: boolean;
}

const GAP = METRICS.space.sm;
const LABEL_LETTER_WIDTH = 8.7;

/** Labelled figures in equal columns, fewer of them as the figures grow. */
export function StatGrid({ stats, pt, maxColumns, isOnNavy = false }: Props): ReactNode {
  const [measuredWidth, onLayout] = useWidth();
  const width = measuredWidth || Infinity;
  const widest = Math.max(
    ...stats.map((stat) => Math.max(figureWidth(stat, pt), stat.label.length * LABEL_LETTER_WIDTH)),
  );
  const columns = clamp(Math.floor(width / (widest + GAP)), 1, maxColumns);
  const quiet = isOnNavy ? 'navyQuiet' : 'quiet';
  return (
    <View onLayout={onLayout} style={styles.grid}>
      {stats.map(({ label, value, unit, spoken }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${spoken}`}
          style={styles.cell(columns)}
        >
          <Overline color={quiet}>{label}</Overline>
          <Figure
            value={value}
            unit={unit}
            pt={pt}
            maxWidth={width / columns}
            color={isOnNavy ? 'onFill' : 'text'}
            unitColor={quiet}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: theme.space.lg },
  cell: (columns: number) => ({
    // Rounded down, or a third can add up to a hair over the row and wrap.
    width: `${Math.floor(1000 / columns) / 10}%`,
    justifyContent: 'space-between',
  }),
}));
