import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import type { CalorieBar } from '../../domain/calories/summary';
import type { BarLayout } from './barLayout';

const BAR_SHARE = 0.66;

/** A zero bar is a stub, so that it reads as "none" and not as "missing". */
const STUB_HEIGHT = 3;

interface Props {
  bars: readonly CalorieBar[];
  layout: BarLayout;
  chosenIndex: number;
}

/** The bars alone. Their values are heights in pixels, so that they meet the app's own axes. */
export function CalorieBars({ bars, layout, chosenIndex }: Props): ReactNode {
  const { colors, radius } = useUnistyles().theme;
  const { plot, pitch, toY } = layout;
  const barWidth = pitch * BAR_SHARE;
  const spacing = pitch - barWidth;
  const left = plot.left + spacing / 2;
  const cornerRadius = Math.min(radius.control, barWidth / 4);
  const data = bars.map(({ kcal }, index) => {
    const fill = index === chosenIndex ? colors.accent : colors.accentSoft;
    return {
      value: Math.max(STUB_HEIGHT, plot.bottom - toY(kcal)),
      frontColor: kcal > 0 ? fill : colors.hairline,
    };
  });
  return (
    <View aria-hidden style={[styles.layer, { left }]}>
      <BarChart
        data={data}
        barWidth={barWidth}
        spacing={spacing}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={cornerRadius}
        barBorderTopRightRadius={cornerRadius}
        width={plot.right - left}
        height={plot.bottom}
        maxValue={plot.bottom}
        yAxisExtraHeight={0}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        hideAxesAndRules
        disablePress
        disableScroll
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
