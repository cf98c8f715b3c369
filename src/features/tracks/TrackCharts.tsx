import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { MeasureChart } from '../../components/chart/MeasureChart';
import { Card } from '../../components/ui/Card';
import { Loaded } from '../../components/ui/Loaded';
import { Overline, ThemedText } from '../../components/ui/ThemedText';
import type { ChartPoint } from '../../domain/chart/peakSummary';
import type { Measure } from '../../domain/ride/types';
import type { Track } from '../../domain/track';
import { useSetting } from '../../hooks/useSetting';
import { SCALES } from '../../lib/units';
import { useProfile } from './queries';
import { isTimed } from './trackWording';

export function TrackCharts({ track }: { track: Track }): ReactNode {
  return (
    <Loaded query={useProfile(track)}>
      {({ speed, elevation, elevationAlong }) => (
        <>
          {isTimed(track) && <ChartCard measure="speed" along="time" points={speed} />}
          <ChartCard measure="elevation" along={elevationAlong} points={elevation} />
        </>
      )}
    </Loaded>
  );
}

interface Props {
  measure: Measure;
  along: 'time' | 'distance';
  points: ChartPoint[];
}

function ChartCard(data: Props): ReactNode {
  const units = useSetting('units');
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Overline role="heading">{data.measure}</Overline>
        <ThemedText size="caption" color="quiet">
          {SCALES[data.measure][units].unit} over {data.along}
        </ThemedText>
      </View>
      <MeasureChart
        {...data}
        units={units}
        fontPt={useSetting('trendFontPt')}
        lineWidth={useSetting('lineWidthPx')}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.space.md },
  heading: { flexDirection: 'row', justifyContent: 'space-between' },
}));
