import type { ReactNode } from 'react';
import { Text, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { DASH } from '../../lib/format';
import type { ColorName } from '../../theme/tokens';
import { FIGURE_TRACKING_EM, fitFigurePt, UNIT_GAP, unitPtFor } from './figureSize';

interface Props {
  value: string;
  unit?: string;
  pt: number;
  /** The figure shrinks to fit this, and is never clipped or wrapped. */
  maxWidth?: number;
  color?: ColorName;
  unitColor?: ColorName;
}

/** A number in tabular digits with its unit. It follows the app's font settings, not the system's. */
export function Figure({
  value,
  unit = '',
  pt,
  maxWidth = Infinity,
  color = 'text',
  unitColor = 'quiet',
}: Props): ReactNode {
  const fittedPt = fitFigurePt({ value, unit }, pt, maxWidth);
  return (
    <View style={styles.line}>
      <Text
        allowFontScaling={false}
        style={styles.value(fittedPt, value === DASH ? unitColor : color)}
      >
        {value}
      </Text>
      {!!unit && (
        <Text allowFontScaling={false} style={styles.unit(unitPtFor(fittedPt), unitColor)}>
          {unit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: UNIT_GAP },
  value: (pt: number, color: ColorName) => ({
    flexShrink: 0,
    color: theme.colors[color],
    fontFamily: theme.fontFamily.medium,
    fontSize: pt,
    lineHeight: Math.ceil(pt * 1.2),
    letterSpacing: pt * FIGURE_TRACKING_EM,
    fontVariant: ['tabular-nums'],
  }),
  unit: (pt: number, color: ColorName) => ({
    flexShrink: 0,
    color: theme.colors[color],
    fontFamily: theme.fontFamily.regular,
    fontSize: pt,
  }),
}));
