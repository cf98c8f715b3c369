import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/ui/Card';
import { Figure } from '../../components/ui/Figure';
import { Overline, ThemedText } from '../../components/ui/ThemedText';
import { clamp } from '../../domain/numbers';
import { useLive } from '../../hooks/useLive';
import { useSetting } from '../../hooks/useSetting';
import { TrendArrow } from '../arrows/TrendArrow';
import { TrendCaption } from '../arrows/TrendCaption';
import type { ArrowShape } from '../arrows/trendReading';
import { useTrend } from '../arrows/useTrend';
import { useRouteSummary } from '../route/useRouteSummary';
import type { TileLayout } from './tileLayout';
import { describeClimb, TOTAL_TILES, type TileReading } from './tileReadings';

const ARROW_GAP = 4;
const LEAST_ARROW = 24;

/** By the number of columns. Whoever needs large figures needs larger notes too. */
const NOTE_SIZES = { 1: 'body', 2: 'caption' } as const;

interface TotalTileProps {
  name: keyof typeof TOTAL_TILES;
  layout: TileLayout;
  /** Takes the place of the tile's own note. */
  note?: string;
}

export function TotalTile({ name, layout, note }: TotalTileProps): ReactNode {
  const units = useSetting('units');
  const weightKg = useSetting('weightKg');
  const reading = useLive(({ totals }) => TOTAL_TILES[name]({ totals, units, weightKg }));
  return <Tile {...reading} note={note ?? reading.note} layout={layout} />;
}

export function DistanceTile({ layout }: { layout: TileLayout }): ReactNode {
  return <TotalTile name="distance" layout={layout} note={useRouteSummary()?.leftOnRoute} />;
}

export function ElevationTile({ layout }: { layout: TileLayout }): ReactNode {
  const units = useSetting('units');
  const note = useLive((live) => describeClimb(live, units));
  return (
    <Tile {...useTrend('elevation')} note={note} layout={layout}>
      <TrendCaption measure="elevation" size={NOTE_SIZES[layout.columns]} />
    </Tile>
  );
}

interface TileProps extends TileReading, PropsWithChildren {
  layout: TileLayout;
  shape?: ArrowShape;
}

function Tile({ label, value, unit, spoken, note, shape, layout, children }: TileProps): ReactNode {
  const pt = useSetting('mainFontPt');
  const arrowSize = clamp(pt + 4, LEAST_ARROW, 64);
  const maxWidth = layout.innerWidth - (shape ? arrowSize + ARROW_GAP : 0);
  return (
    <Card style={styles.tile(layout)}>
      <View accessible role="group" aria-label={`${label} ${spoken}`}>
        <Overline>{label}</Overline>
        <View style={styles.line}>
          <Figure value={value} unit={unit} pt={pt} maxWidth={maxWidth} />
          {shape && <TrendArrow shape={shape} size={arrowSize} />}
        </View>
      </View>
      {children}
      <ThemedText size={NOTE_SIZES[layout.columns]} color="quiet">
        {note}
      </ThemedText>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: ({ columns, isNarrow, padding }: TileLayout) => ({
    flexGrow: 1,
    flexBasis: columns === 2 ? 0 : 'auto',
    // Notes wrap on a narrow phone, and centring would put neighbours' figures out of line.
    justifyContent: isNarrow ? 'flex-start' : 'center',
    paddingHorizontal: padding,
    paddingVertical: theme.space.sm,
  }),
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: LEAST_ARROW,
    marginVertical: theme.space.xs,
  },
}));
