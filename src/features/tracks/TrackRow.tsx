import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/ui/Card';
import { ThemedText } from '../../components/ui/ThemedText';
import { Touchable } from '../../components/ui/Touchable';
import type { Units } from '../../domain/settings';
import type { Track } from '../../domain/track';
import { TrackThumbnail } from './TrackThumbnail';
import { wordRow } from './trackWording';

interface Props {
  track: Track;
  isFollowed: boolean;
  units: Units;
}

export const TrackRow = memo(function TrackRow({ track, isFollowed, units }: Props): ReactNode {
  const navigation = useNavigation();
  const { date, mark, distance, duration, spoken } = wordRow(track, isFollowed, units);
  return (
    <Touchable
      aria-label={spoken}
      onPress={() => navigation.navigate('TrackDetail', { trackId: track.id })}
      style={styles.slot}
    >
      <Card style={styles.card}>
        <TrackThumbnail outline={track.outline} source={track.source} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <ThemedText medium numberOfLines={2} style={styles.words}>
              {track.name}
            </ThemedText>
            <ThemedText medium tabular>
              {distance}
            </ThemedText>
          </View>
          <View style={styles.line}>
            <ThemedText size="label" color="quiet" style={styles.words}>
              {mark ? `${date} · ` : date}
              {mark && (
                <ThemedText size="label" medium color={isFollowed ? 'falling' : 'quiet'}>
                  {mark}
                </ThemedText>
              )}
            </ThemedText>
            <ThemedText size="label" color="quiet" tabular>
              {duration}
            </ThemedText>
          </View>
        </View>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create((theme) => ({
  slot: { marginHorizontal: theme.space.lg, marginBottom: theme.space.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.space.md,
    paddingHorizontal: theme.space.md,
    paddingVertical: theme.space.md,
  },
  lines: { flex: 1, gap: theme.space.xs },
  line: { flexDirection: 'row', gap: theme.space.sm },
  words: { flex: 1 },
}));
