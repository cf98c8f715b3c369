import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { BareView } from '../ui/bareViews';
import { ChartDot } from './ChartDot';
import type { ChartData, ChartFrame, ChartLayout } from './chartLayout';
import { ChartRail } from './ChartRail';
import { ChartText } from './ChartText';
import { readPoint } from './chartWording';
import { useChartTouch } from './useChartTouch';

interface Props {
  data: ChartData;
  layout: ChartLayout;
  frame: ChartFrame;
  lineWidth: number;
}

/** Lies over the chart and keeps the touch to itself, so that a sliding finger redraws no line. */
export function ChartReader(props: Props): ReactNode {
  const [touchX, gesture] = useChartTouch();
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        {touchX !== null && <Reading {...props} touchX={touchX} />}
      </View>
    </GestureDetector>
  );
}

function Reading({
  data,
  layout,
  frame,
  lineWidth,
  touchX,
}: Props & { touchX: number }): ReactNode {
  const away = (x: number): number => Math.abs(layout.toX(x) - touchX);
  const point = data.points.reduce((best, next) => (away(next.x) <= away(best.x) ? next : best));
  const { value, position, threshold } = readPoint(data, point);
  const x = layout.toX(point.x);
  const pt = frame.fontPt;
  return (
    <View style={styles.reading}>
      <BareView style={{ position: 'absolute', top: 0, left: x - 0.5 }}>
        <View style={[styles.cursor, { height: layout.plot.bottom }]} />
      </BareView>
      <ChartDot x={x} y={layout.toY(point.y)} lineWidth={lineWidth} />
      {/* Above the plot, clear of the finger. */}
      <ChartRail x={x} width={frame.width} style={styles.rail}>
        <View style={styles.bubble}>
          <ChartText pt={pt} color="card">
            <ChartText pt={pt} color="card" medium>
              {value}
            </ChartText>
            {position}
          </ChartText>
          {threshold !== null && (
            <ChartText pt={pt} color="card">
              {threshold}
            </ChartText>
          )}
        </View>
      </ChartRail>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  reading: { flex: 1, pointerEvents: 'none' },
  cursor: { width: 1, backgroundColor: theme.colors.text },
  rail: { position: 'absolute', left: 0, right: 0, bottom: '100%' },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: theme.space.sm,
    paddingVertical: theme.space.xs,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.text,
  },
}));
