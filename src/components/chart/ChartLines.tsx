import type { ReactNode } from 'react';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';
import { useUnistyles } from 'react-native-unistyles';
import type { ChartPoint } from '../../domain/chart/peakSummary';
import { clamp } from '../../domain/numbers';
import { PLOT_MARGIN, strokeShareOf, type ChartLayout } from './chartLayout';

/**
 * The library ends the shaded area where its first series would end if evenly spaced, and gives
 * each point of that series three label views. So the first series is the bare foot of the chart.
 */
const FOOT: lineDataItem[] = [{ value: 0 }, { value: 0, spacing: 0 }];

interface Props {
  points: readonly ChartPoint[];
  breaks: number[];
  layout: ChartLayout;
  lineWidth: number;
}

export function ChartLines({ points, breaks, layout, lineWidth }: Props): ReactNode {
  const { colors } = useUnistyles().theme;
  const { plot, toX, toY } = layout;
  const xs = points.map(({ x }) => toX(x));
  const firstX = xs[0] ?? plot.left;
  const lastX = xs[xs.length - 1] ?? firstX;
  // The library's box reaches below the plot, or it would cut a line along the axis in half.
  const height = plot.bottom + PLOT_MARGIN;
  // Values are pixels above the library's zero, which lies one pixel up from the foot of that box.
  const itemOf = (siValue: number, index: number): lineDataItem => ({
    value: height - 1 - toY(siValue),
    spacing: (xs[index + 1] ?? lastX) - (xs[index] ?? lastX),
  });
  const line = points.map(({ y }) => y).map(itemOf);
  const gaps = breaks.map((at) => ({ startIndex: at - 1, endIndex: at, color: 'transparent' }));
  const solidWidth = Math.max(1, lineWidth * strokeShareOf(points, layout));
  const dashWidth = clamp(lineWidth * 0.4, 1, 3);
  return (
    <LineChart
      data={FOOT}
      color1="transparent"
      initialSpacing={firstX}
      spacing={lastX - firstX}
      endSpacing={PLOT_MARGIN}
      // The area is a series of its own: with `lineSegments`, the library writes it an invalid path.
      data2={line}
      color2="transparent"
      areaChart2
      startFillColor2={colors.accent}
      endFillColor2={colors.accent}
      startOpacity2={0.25}
      endOpacity2={0}
      data3={line}
      color3={colors.accent}
      thickness3={solidWidth}
      strokeLinecap3="round"
      lineSegments3={gaps}
      data4={points.flatMap(({ threshold }) => threshold ?? []).map(itemOf)}
      color4={colors.text}
      thickness4={dashWidth}
      strokeDashArray4={[2 + 2 * dashWidth, 2 + dashWidth]}
      strokeLinecap4="butt"
      lineSegments4={gaps}
      width={plot.right + PLOT_MARGIN}
      height={height}
      maxValue={height}
      yAxisExtraHeight={0}
      yAxisLabelWidth={0}
      yAxisThickness={0}
      xAxisThickness={0}
      // Even a chart that is not animated runs its entrance timers for this long.
      animationDuration={0}
      hideAxesAndRules
      hideDataPoints
      disableScroll
    />
  );
}
