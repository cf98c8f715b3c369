import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ChartAxes } from '../../components/chart/ChartAxes';
import { ChartRail } from '../../components/chart/ChartRail';
import { ChartText } from '../../components/chart/ChartText';
import { ThemedText } from '../../components/ui/ThemedText';
import { useSize } from '../../components/ui/useSize';
import { clamp } from '../../domain/numbers';
import { useSetting } from '../../hooks/useSetting';
import { withUnit } from '../../lib/format';
import type { CalorieHistory } from '../../services/calories/calorieService';
import { METRICS } from '../../theme/tokens';
import { layOutBars } from './barLayout';
import { BarPicker } from './BarPicker';
import { CalorieBars } from './CalorieBars';
import { barReadingOf } from './historyReading';

interface Props {
  history: CalorieHistory;
  emptyAdvice: string | null;
}

export function CalorieChart({ history, emptyAdvice }: Props): ReactNode {
  const { span, bars } = history;
  const fontPt = useSetting('trendFontPt');
  const [size, onLayout] = useSize();
  const [chosenEpochMs, setChosenEpochMs] = useState<number | null>(null);
  const chosen = barReadingOf(history, chosenEpochMs);
  const frame = { width: 0, height: 0, ...size, fontPt };
  const layout = layOutBars(span, bars, frame);
  const { plot, pitch } = layout;
  const chosenX = layout.toX(chosen.index);
  // Any larger and a long day's value would take two lines on a small phone.
  const valuePt = clamp(fontPt, METRICS.fontSize.label, METRICS.fontSize.heading);
  const isLaidOut = size !== null;
  const isReadable = isLaidOut && emptyAdvice === null;

  return (
    <>
      {isReadable && (
        <ChartRail aria-hidden x={chosenX} width={frame.width}>
          <View style={styles.pill}>
            <ChartText pt={valuePt}>{chosen.name}</ChartText>
            <ChartText pt={valuePt} color="text" medium>
              {withUnit(chosen.energy)}
            </ChartText>
          </View>
        </ChartRail>
      )}
      <View onLayout={onLayout} style={styles.chart(fontPt)}>
        {isReadable && (
          <View
            style={[
              styles.lane,
              { left: chosenX - pitch / 2, width: pitch, bottom: frame.height - plot.bottom },
            ]}
          />
        )}
        {isLaidOut && <ChartAxes layout={layout} frame={frame} pausesAt={[]} />}
        {isLaidOut && <CalorieBars bars={bars} layout={layout} chosenIndex={chosen.index} />}
        {isReadable && (
          <BarPicker bars={bars} layout={layout} chosen={chosen} onChoose={setChosenEpochMs} />
        )}
        {emptyAdvice !== null && (
          <View style={[styles.empty, { marginLeft: plot.left }]}>
            <ThemedText medium style={styles.centred}>
              No calories recorded
            </ThemedText>
            <ThemedText size="label" color="quiet" style={styles.centred}>
              {emptyAdvice}
            </ThemedText>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: theme.space.sm,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.sm,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.accentTint,
  },
  chart: (fontPt: number) => ({
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 120 + 4 * fontPt,
  }),
  // It reaches up into the pill's padding, to fill a rounded corner that it may meet.
  lane: { position: 'absolute', top: -theme.space.sm, backgroundColor: theme.colors.accentTint },
  empty: {
    marginBottom: theme.space.lg,
    padding: theme.space.sm,
    backgroundColor: theme.colors.card,
  },
  centred: { textAlign: 'center' },
}));
