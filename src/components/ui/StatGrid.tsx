import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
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

/** The size of a lesser figure, as a share of the main font size. */
export const STAT_SCALE = 0.65;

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
  return (
    <View onLayout={onLayout} style={styles.grid}>
      {stats.map((stat) => (
        <StatCell
          key={stat.label}
          stat={stat}
          pt={pt}
          maxWidth={width / columns}
          isOnNavy={isOnNavy}
          style={styles.cell(columns)}
        />
      ))}
    </View>
  );
}

interface CellProps extends Pick<Props, 'pt' | 'isOnNavy'>, Pick<ViewProps, 'style'> {
  stat: Stat;
  maxWidth?: number;
}

export function StatCell({ stat, isOnNavy, style, ...size }: CellProps): ReactNode {
  const { label, value, unit, spoken } = stat;
  const quiet = isOnNavy ? 'navyQuiet' : 'quiet';
  const color = isOnNavy ? 'onFill' : 'text';
  return (
    <View accessible role="group" aria-label={`${label} ${spoken}`} style={style}>
      <Overline color={quiet}>{label}</Overline>
      <Figure value={value} unit={unit} color={color} unitColor={quiet} {...size} />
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
