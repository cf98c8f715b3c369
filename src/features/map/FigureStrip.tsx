import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/ui/Card';
import { Figure } from '../../components/ui/Figure';
import { figureWidth } from '../../components/ui/figureSize';
import { SwipeArea } from '../../components/ui/SwipeArea';
import { Overline } from '../../components/ui/ThemedText';
import { useWidth } from '../../components/ui/useSize';
import { useLive } from '../../hooks/useLive';
import { useSetting } from '../../hooks/useSetting';
import { quantityOf, type Quantity } from '../../lib/format';
import { TrendArrow } from '../arrows/TrendArrow';
import type { ArrowShape } from '../arrows/trendReading';
import { useTrend } from '../arrows/useTrend';
import { ARROW_GAP, arrowSizeFor, stripLayout, USUAL_VALUES } from './stripLayout';

/** Live speed, distance and elevation. A swipe here changes pane, as one on the map cannot. */
export function FigureStrip(): ReactNode {
  const units = useSetting('units');
  const speed = useTrend('speed');
  const elevation = useTrend('elevation');
  const distance = useLive(({ totals }) => quantityOf('distance', totals.distanceM, units));
  const [width, onLayout] = useWidth();
  const { isStacked, speedPt, otherPt } = stripLayout(
    { speed: speed.value, distance: distance.value, elevation: elevation.value },
    useSetting('mainFontPt'),
    width || Infinity,
  );
  const others = (
    <>
      <Reading
        {...distance}
        label="Distance"
        heading={isStacked ? null : distance.unit}
        usual={USUAL_VALUES.distance}
        pt={otherPt}
      />
      <Reading
        {...elevation}
        heading={isStacked ? null : `Elev. ${elevation.unit}`}
        usual={USUAL_VALUES.elevation}
        pt={otherPt}
      />
    </>
  );
  return (
    <SwipeArea testID="map-figures">
      <Card style={styles.card}>
        <View style={styles.row} onLayout={onLayout}>
          <Reading {...speed} heading={speed.unit} usual={USUAL_VALUES.speed} pt={speedPt} />
          {isStacked ? <View style={styles.stack}>{others}</View> : others}
        </View>
      </Card>
    </SwipeArea>
  );
}

interface ReadingProps extends Quantity {
  label: string;
  /** Without one, the unit follows the figure. */
  heading: string | null;
  /** The reading is at least as wide as this value, so that its neighbours hold still. */
  usual: string;
  pt: number;
  shape?: ArrowShape;
}

const Reading = memo(function Reading(props: ReadingProps): ReactNode {
  const { label, heading, value, unit, spoken, usual, pt, shape } = props;
  const arrowSize = arrowSizeFor(pt);
  const minWidth =
    figureWidth({ value: usual, unit: '' }, pt) + (shape ? ARROW_GAP + arrowSize : 0);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${spoken}`}
      style={!!heading && styles.headed(minWidth)}
    >
      {!!heading && <Overline allowFontScaling={false}>{heading}</Overline>}
      <View style={styles.figure(arrowSize)}>
        <Figure value={value} unit={heading ? '' : unit} pt={pt} />
        {shape && <TrendArrow shape={shape} size={arrowSize} />}
      </View>
    </View>
  );
});

const styles = StyleSheet.create((theme) => ({
  card: { paddingHorizontal: theme.space.sm, paddingVertical: theme.space.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-around' },
  stack: { gap: theme.space.xs },
  headed: (minWidth: number) => ({ minWidth, alignItems: 'center' }),
  figure: (minHeight: number) => ({
    flexDirection: 'row',
    alignItems: 'center',
    gap: ARROW_GAP,
    minHeight,
  }),
}));
