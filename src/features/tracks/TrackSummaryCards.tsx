import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/ui/Card';
import { StatGrid } from '../../components/ui/StatGrid';
import { ThemedText } from '../../components/ui/ThemedText';
import type { Track } from '../../domain/track';
import { useSetting } from '../../hooks/useSetting';
import { METRICS } from '../../theme/tokens';
import { summariseTrack } from './trackSummary';

/** Of the main font size. */
const HEADLINE_SCALE = 0.88;
const DETAIL_SCALE = 0.65;

interface Props {
  track: Track;
  hasElevation: boolean;
}

export function TrackSummaryCards({ track, hasElevation }: Props): ReactNode {
  const mainFontPt = useSetting('mainFontPt');
  const { when, headline, details } = summariseTrack(track, hasElevation, useSetting('units'));
  const ptAt = (scale: number): number =>
    Math.max(METRICS.fontSize.caption, Math.round(mainFontPt * scale));
  return (
    <>
      <View style={styles.headline}>
        <View>
          <ThemedText role="heading" size="heading" medium color="onFill">
            {track.name}
          </ThemedText>
          <ThemedText size="label" color="navyQuiet">
            {when}
          </ThemedText>
        </View>
        <StatGrid stats={headline} pt={ptAt(HEADLINE_SCALE)} maxColumns={2} isOnNavy />
      </View>
      <Card>
        <StatGrid stats={details} pt={ptAt(DETAIL_SCALE)} maxColumns={3} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  headline: {
    gap: theme.space.md,
    padding: theme.space.lg,
    borderRadius: theme.radius.hero,
    backgroundColor: theme.colors.navy,
  },
}));
