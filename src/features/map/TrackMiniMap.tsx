import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { GivenSurface } from '../../components/map/GivenSurface';
import { useSize } from '../../components/ui/useSize';
import type { LatLon } from '../../domain/geo';
import type { Track } from '../../domain/track';
import { useSetting } from '../../hooks/useSetting';
import { stillPicture } from './stillPicture';

const HEIGHT = 220;

interface Props {
  lines: readonly (readonly LatLon[])[];
  source: Track['source'];
}

/** A still map that fits one track, with its start and end. */
export function TrackMiniMap({ lines, source }: Props): ReactNode {
  const [size, onLayout] = useSize();
  const lineWidth = useSetting('lineWidthPx');
  const picture = useMemo(() => size && stillPicture(lines, source, size), [lines, source, size]);
  return (
    <View accessible role="img" aria-label="Map of the track" style={styles.window}>
      <View style={styles.glass} onLayout={onLayout}>
        {picture && <GivenSurface {...picture} lineWidth={lineWidth} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  window: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    backgroundColor: theme.colors.field,
  },
  glass: { flex: 1, pointerEvents: 'none' },
}));
