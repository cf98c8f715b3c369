import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useSize } from '../ui/useSize';
import { ChartAxes } from './ChartAxes';
import { ChartDot } from './ChartDot';
import {
  breaksIn,
  layOutChart,
  minChartHeight,
  type ChartData,
  type ChartFrame,
} from './chartLayout';
import { ChartLines } from './ChartLines';
import { ChartReader } from './ChartReader';
import { ChartText } from './ChartText';
import { describeChart } from './chartWording';

interface Look {
  lineWidth: number;
  /** Puts a dot on the last point. */
  isLive?: boolean;
}

interface Props extends ChartData, Look {
  fontPt: number;
}

/** Speed or elevation as a line that can be read by touch. It grows to fill a column. */
export const MeasureChart = memo(function MeasureChart({
  fontPt,
  lineWidth,
  isLive,
  ...data
}: Props): ReactNode {
  const [size, onLayout] = useSize();
  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(data)}
      onLayout={onLayout}
      style={styles.chart(fontPt)}
    >
      {data.points.length === 0 ? (
        <ChartText pt={fontPt} style={styles.blank}>
          No {data.measure} recorded
        </ChartText>
      ) : (
        size && (
          <Plot data={data} frame={{ ...size, fontPt }} lineWidth={lineWidth} isLive={isLive} />
        )
      )}
    </View>
  );
});

interface PlotProps extends Look {
  data: ChartData;
  frame: ChartFrame;
}

function Plot({ data, frame, lineWidth, isLive }: PlotProps): ReactNode {
  const { points } = data;
  const layout = layOutChart(data, frame);
  const breaks = breaksIn(points);
  const pausesAt = breaks.map((index) => layout.toX(points[index]?.x ?? 0));
  const last = points[points.length - 1];
  return (
    <>
      <ChartAxes layout={layout} frame={frame} pausesAt={pausesAt} />
      <View style={styles.lines}>
        <ChartLines points={points} breaks={breaks} layout={layout} lineWidth={lineWidth} />
      </View>
      {isLive && last && (
        <ChartDot x={layout.toX(last.x)} y={layout.toY(last.y)} lineWidth={lineWidth} />
      )}
      <ChartReader data={data} layout={layout} frame={frame} lineWidth={lineWidth} />
    </>
  );
}

const styles = StyleSheet.create({
  chart: (fontPt: number) => ({
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: minChartHeight(fontPt),
  }),
  lines: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  blank: { textAlign: 'center' },
});
