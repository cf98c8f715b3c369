import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '../../components/ui/Card';
import { Figure } from '../../components/ui/Figure';
import { fitFigurePt } from '../../components/ui/figureSize';
import { Overline } from '../../components/ui/ThemedText';
import { clamp } from '../../domain/numbers';
import { useSetting } from '../../hooks/useSetting';
import { TrendArrow } from '../arrows/TrendArrow';
import { TrendCaption } from '../arrows/TrendCaption';
import { useTrend } from '../arrows/useTrend';
import type { TileLayout } from './tileLayout';

const TIMES_MAIN_FONT = 3;
const ARROW_GAP = 8;

export function SpeedCard({ width, layout }: { width: number; layout: TileLayout }): ReactNode {
  const { label, value, unit, spoken, shape } = useTrend('speed');
  const wantedPt = useSetting('mainFontPt') * TIMES_MAIN_FONT;
  const arrowSize = Math.round(clamp(wantedPt * 0.6, 32, width * 0.2));
  const maxWidth = width - 2 * (layout.padding + 1) - arrowSize - ARROW_GAP;
  // At large sizes the unit moves up beside the label, and leaves its room to the digits.
  const inlineUnit = layout.columns === 2 ? unit : '';
  // Sized for two whole digits, so that it does not jump between 9.9 and 10.0.
  const pt = fitFigurePt({ value: '88.8', unit: inlineUnit }, wantedPt, maxWidth);
  return (
    <Card style={styles.card(layout.padding)}>
      <View accessible role="group" aria-label={`${label} ${spoken}`}>
        <Overline>{inlineUnit ? label : `${label} · ${unit}`}</Overline>
        <View style={styles.line}>
          <Figure value={value} unit={inlineUnit} pt={pt} maxWidth={maxWidth} />
          <TrendArrow shape={shape} size={arrowSize} />
        </View>
      </View>
      <TrendCaption
        measure="speed"
        size={layout.columns === 1 && !layout.isNarrow ? 'body' : 'label'}
      />
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: (padding: number) => ({
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: padding,
    paddingVertical: theme.space.md,
    borderRadius: theme.radius.hero,
  }),
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
