import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { BareView } from '../ui/bareViews';
import { LINE_HEIGHT_EM, PLOT_MARGIN, type ChartFrame, type ChartLayout } from './chartLayout';
import { ChartText } from './ChartText';

const TICK_LENGTH = 4;

interface Props {
  layout: ChartLayout;
  frame: ChartFrame;
  /** Where the ride was paused, in pixels. */
  pausesAt: number[];
}

/** Drawn here because the library's labels have fixed boxes, which clip large text. */
export function ChartAxes({ layout, frame, pausesAt }: Props): ReactNode {
  const { colors } = useUnistyles().theme;
  const { plot, xTicks, yTicks } = layout;
  const lineHeight = frame.fontPt * LINE_HEIGHT_EM;
  const rules = [
    ...yTicks.map(({ at }) => `M${plot.left} ${at}H${plot.right}`),
    ...xTicks.map(({ at }) => `M${at} ${plot.bottom}v${TICK_LENGTH}`),
  ];
  const pauseLines = pausesAt.map((at) => `M${at} ${plot.top}V${plot.bottom}`);
  const pauseSigns = pausesAt.map((at) => `M${at - 2} ${plot.top - 2}v-7m4 0v7`);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={frame.width} height={frame.height}>
        <Path d={rules.join('')} stroke={colors.hairline} />
        {pausesAt.length > 0 && (
          <>
            <Path d={pauseLines.join('')} stroke={colors.outline} />
            <Path d={pauseSigns.join('')} stroke={colors.quiet} strokeWidth={2} />
          </>
        )}
      </Svg>
      {yTicks.map(({ at, label }) => (
        <BareView key={label} style={placed(0, at - lineHeight / 2, plot.left - PLOT_MARGIN)}>
          <ChartText pt={frame.fontPt} style={styles.yLabel}>
            {label}
          </ChartText>
        </BareView>
      ))}
      {xTicks.map(({ label, labelLeft, labelWidth }) => (
        <BareView key={label} style={placed(labelLeft, frame.height - lineHeight, labelWidth)}>
          <ChartText pt={frame.fontPt} style={styles.xLabel}>
            {label}
          </ChartText>
        </BareView>
      ))}
    </View>
  );
}

function placed(left: number, top: number, width: number): ViewStyle {
  return { position: 'absolute', left, top, width };
}

const styles = StyleSheet.create({
  yLabel: { textAlign: 'right' },
  xLabel: { textAlign: 'center' },
});
