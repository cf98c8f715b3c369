import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { LINE_HEIGHT_EM } from '../../components/chart/chartLayout';
import { ChartText } from '../../components/chart/ChartText';
import { Figure } from '../../components/ui/Figure';
import { useWidth } from '../../components/ui/useSize';
import type { Measure } from '../../domain/ride/types';
import { useLive } from '../../hooks/useLive';
import { useSetting } from '../../hooks/useSetting';
import { ARROW_LOOKS, TrendArrow } from '../arrows/TrendArrow';
import { headTrend } from './trendHeading';

// Sizes in ems of the trend font.
const FIGURE_EM = 3;
const ARROW_EM = 2.75;

// Room for the longest wording is kept at all times, so that the chart never jumps as it changes.
const ONE_ROW_EM = 24;
const EXPLANATION_EM = 19;
const LEGEND_EM = 14.5;

export const TrendHeader = memo(function TrendHeader({ measure }: { measure: Measure }): ReactNode {
  const { colors, space } = useUnistyles().theme;
  const pt = useSetting('trendFontPt');
  const units = useSetting('units');
  const windowS = useSetting('thresholdWindowS');
  const heading = useLive((live) => headTrend(measure, live, units, windowS));
  const [measured, onLayout] = useWidth();
  const width = measured || ONE_ROW_EM * pt;
  const isOneRow = width >= ONE_ROW_EM * pt;
  const arrowSize = Math.round(ARROW_EM * pt);
  const explanationLines = Math.ceil((EXPLANATION_EM * pt) / width);
  const legend = (
    <View
      accessible
      role="group"
      aria-label={heading.spokenLegend}
      style={isOneRow ? styles.legendBeside : width >= LEGEND_EM * pt && styles.line}
    >
      <View style={styles.line}>
        <Svg width={1.5 * pt} height={pt} viewBox="0 0 18 12">
          <Path d="M0 6H18" stroke={colors.text} strokeWidth={1.5} strokeDasharray="4 3" />
        </Svg>
        <ChartText pt={pt}>{heading.legend}</ChartText>
      </View>
      {heading.threshold !== null && (
        <ChartText pt={pt} color="text" medium>
          {heading.threshold}
        </ChartText>
      )}
    </View>
  );
  return (
    <View onLayout={onLayout}>
      <View style={isOneRow && styles.oneRow}>
        <View accessible role="group" aria-label={`${heading.label} ${heading.spoken}`}>
          <ChartText pt={pt} medium style={styles.label}>
            {heading.label}
          </ChartText>
          <View style={styles.line}>
            <Figure
              value={heading.value}
              unit={heading.unit}
              pt={FIGURE_EM * pt}
              maxWidth={width - arrowSize - space.sm}
            />
            {heading.shape && <TrendArrow shape={heading.shape} size={arrowSize} />}
          </View>
        </View>
        {isOneRow && legend}
      </View>
      {!isOneRow && legend}
      <View style={{ minHeight: explanationLines * LINE_HEIGHT_EM * pt }}>
        <ChartText pt={pt}>
          <ChartText pt={pt} color={heading.shape ? ARROW_LOOKS[heading.shape].ink : 'text'} medium>
            {heading.lead}
          </ChartText>
          {heading.rest}
        </ChartText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  oneRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between' },
  label: { textTransform: 'uppercase', letterSpacing: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
  legendBeside: { alignItems: 'flex-end' },
}));
