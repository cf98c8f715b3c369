import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';
import { MeasureChart } from '../../components/chart/MeasureChart';
import { Card } from '../../components/ui/Card';
import type { Measure } from '../../domain/ride/types';
import type { TrendSpan } from '../../domain/trends/trendLog';
import { useStoreInView } from '../../hooks/useInView';
import { useLive } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { TrendHeader } from './TrendHeader';

interface Props {
  measure: Measure;
  span: TrendSpan;
}

export function TrendCard({ measure, span }: Props): ReactNode {
  // The whole state: compared one level deep, one `ride` would equal the next.
  const { ride } = useStoreInView(useServices().trends.store, (state) => state);
  const windowS = useSetting('thresholdWindowS');
  const series = ride?.read(measure, span, windowS);
  return (
    <Card style={styles.card}>
      <TrendHeader measure={measure} />
      <MeasureChart
        measure={measure}
        points={series?.points ?? []}
        xRange={series?.xRange}
        along="time"
        units={useSetting('units')}
        fontPt={useSetting('trendFontPt')}
        lineWidth={useSetting('lineWidthPx')}
        isLive={useLive((live) => live.phase === 'recording' && live[measure].value !== null)}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexGrow: 1, gap: theme.space.xs, paddingVertical: theme.space.md },
}));
