import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ThemedText } from '../../components/ui/ThemedText';
import { formatCoordinates } from '../../domain/coordinates';
import type { LatLon } from '../../domain/geo';
import { exactDistance } from '../../lib/distances';
import { Pointer } from '../places/Pointer';
import { useWayTo } from '../places/useWayTo';

export function PoiPosition({ at, note }: { at: LatLon; note?: string }): ReactNode {
  const way = useWayTo(at, exactDistance);
  return (
    <View style={styles.lines}>
      {way && (
        <View accessible role="group" aria-label={way.spoken} style={styles.way}>
          <Pointer bearingDeg={way.bearingDeg} size={18} color="accent" />
          <ThemedText medium tabular>
            {way.distance} · {way.direction}
          </ThemedText>
        </View>
      )}
      <ThemedText selectable size="label" color="quiet">
        {formatCoordinates(at)}
      </ThemedText>
      {!!note && (
        <ThemedText size="label" color="quiet">
          {note}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  lines: { gap: theme.space.xs },
  way: { flexDirection: 'row', alignItems: 'center', gap: theme.space.sm },
}));
