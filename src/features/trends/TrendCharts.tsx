import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { ChartText } from '../../components/chart/ChartText';
import { Segments } from '../../components/ui/Segments';
import type { RidePhase } from '../../domain/ride/types';
import type { TrendSpan } from '../../domain/trends/trendLog';
import { useStoreInView } from '../../hooks/useInView';
import { useLive } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { NoTrends } from './NoTrends';
import { TrendCard } from './TrendCard';

const SPANS: { value: TrendSpan; label: string }[] = [
  { value: 'fiveMinutes', label: '5 min' },
  { value: 'halfHour', label: '30 min' },
  { value: 'wholeRide', label: 'Whole ride' },
];

const FOOTNOTES: Record<RidePhase, string> = {
  recording: 'Tap a chart, or hold and slide, to read it',
  paused: 'Paused. The charts carry on when you resume',
  idle: 'Your last ride, until you start another',
};

export function TrendCharts(): ReactNode {
  const [span, setSpan] = useState<TrendSpan>('wholeRide');
  const hasRide = useStoreInView(useServices().trends.store, ({ ride }) => ride !== null);
  const phase = useLive((live) => live.phase);
  const pt = useSetting('trendFontPt');
  if (!hasRide) return <NoTrends phase={phase} pt={pt} />;
  return (
    <>
      <Segments label="Time shown" choices={SPANS} value={span} onChange={setSpan} />
      <TrendCard measure="speed" span={span} />
      <TrendCard measure="elevation" span={span} />
      <ChartText pt={pt} style={styles.footnote}>
        {FOOTNOTES[phase]}
      </ChartText>
    </>
  );
}

const styles = StyleSheet.create({ footnote: { textAlign: 'center' } });
