import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/ui/Card';
import { scaledPt } from '../../components/ui/figureSize';
import { STAT_SCALE, StatGrid } from '../../components/ui/StatGrid';
import { ThemedText } from '../../components/ui/ThemedText';
import type { Track } from '../../domain/track';
import { useSetting } from '../../hooks/useSetting';
import { summariseTrack } from './trackSummary';

/** Of the main font size. */
const HEADLINE_SCALE = 0.88;

interface Props {
  track: Track;
  hasElevation: boolean;
}

export function TrackSummaryCards({ track, hasElevation }: Props): ReactNode {
  const mainFontPt = useSetting('mainFontPt');
  const { when, headline, details } = summariseTrack(track, hasElevation, useSetting('units'));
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
        <StatGrid
          stats={headline}
          pt={scaledPt(mainFontPt, HEADLINE_SCALE)}
          maxColumns={2}
          isOnNavy
        />
      </View>
      <Card>
        <StatGrid stats={details} pt={scaledPt(mainFontPt, STAT_SCALE)} maxColumns={3} />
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
