import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { useSetting } from '../../hooks/useSetting';
import { METRICS } from '../../theme/tokens';
import { SpeedCard } from './SpeedCard';
import { DistanceTile, ElevationTile, TotalTile } from './Tile';
import { layOutTiles, TILE_GAP } from './tileLayout';

export function TileGrid(): ReactNode {
  const width = useWindowDimensions().width - 2 * METRICS.space.lg;
  const layout = layOutTiles(width, useSetting('mainFontPt'));
  return (
    <>
      <SpeedCard width={width} layout={layout} />
      <View style={styles.pair(layout.columns)}>
        <DistanceTile layout={layout} />
        <TotalTile name="elapsed" layout={layout} />
      </View>
      <View style={styles.pair(layout.columns)}>
        <TotalTile name="averageSpeed" layout={layout} />
        <TotalTile name="maxSpeed" layout={layout} />
      </View>
      <View style={styles.pair(layout.columns)}>
        <ElevationTile layout={layout} />
        <TotalTile name="calories" layout={layout} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  pair: (columns: number) => ({
    flexGrow: 1,
    flexDirection: columns === 2 ? 'row' : 'column',
    gap: TILE_GAP,
  }),
});
