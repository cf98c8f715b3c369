import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { OUTLINE_SIDE } from '../../domain/outline';
import type { Track } from '../../domain/track';

// In the outline's own units.
const MARGIN = 24;
const STROKE = 6;

const VIEW_BOX = [-MARGIN, -MARGIN, OUTLINE_SIDE + 2 * MARGIN, OUTLINE_SIDE + 2 * MARGIN].join(' ');

/** The track's shape, with a ring at its start. */
export function TrackThumbnail({ outline, source }: Pick<Track, 'outline' | 'source'>): ReactNode {
  const { colors, size } = useUnistyles().theme;
  const ink = source === 'recorded' ? colors.trail : colors.route;
  const start = outline[0]?.[0];
  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={size.row} height={size.row} viewBox={VIEW_BOX}>
        <Path
          // The closing `h0` makes a dot of a line that has one point.
          d={outline.map((line) => `M${line.join('L')}h0`).join('')}
          fill="none"
          stroke={ink}
          strokeWidth={STROKE}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {start && (
          <Circle
            cx={start[0]}
            cy={start[1]}
            r={STROKE + 1}
            fill={colors.card}
            stroke={ink}
            strokeWidth={STROKE - 1}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: { borderRadius: theme.radius.control, backgroundColor: theme.colors.field },
}));
