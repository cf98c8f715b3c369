import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';
import { ChartText } from '../../components/chart/ChartText';
import { Figure } from '../../components/ui/Figure';
import { useWidth } from '../../components/ui/useSize';
import { SETTING_RANGES } from '../../domain/settings';
import { useSetting } from '../../hooks/useSetting';
import { quantityOf } from '../../lib/format';

const SAMPLE_DISTANCE_M = 8420;

/** Fits the largest font. Were it to grow, the stepper would slide from under a held finger. */
const HEIGHT = 96;

const WAVE_HEIGHT = 36;

export function DisplayPreview(): ReactNode {
  const { colors } = useUnistyles().theme;
  const { value, unit } = quantityOf('distance', SAMPLE_DISTANCE_M, useSetting('units'));
  const mainFontPt = useSetting('mainFontPt');
  const trendFontPt = useSetting('trendFontPt');
  const lineWidthPx = useSetting('lineWidthPx');
  const [figureWidth, onFigureLayout] = useWidth();
  const [waveWidth, onWaveLayout] = useWidth();
  return (
    <View accessible role="img" aria-label="Preview of the fonts and line" style={styles.preview}>
      <View onLayout={onFigureLayout} style={styles.figure}>
        <Figure value={value} unit={unit} pt={mainFontPt} maxWidth={figureWidth || Infinity} />
      </View>
      <View onLayout={onWaveLayout} style={styles.wave}>
        <Svg width={waveWidth} height={WAVE_HEIGHT}>
          <Path
            d={wavePath(waveWidth)}
            fill="none"
            stroke={colors.trail}
            strokeWidth={lineWidthPx}
            strokeLinecap="round"
          />
        </Svg>
        <ChartText pt={trendFontPt}>5 min</ChartText>
      </View>
    </View>
  );
}

function wavePath(width: number): string {
  const inset = SETTING_RANGES.lineWidthPx.max / 2;
  const at = (x: number, y: number): string =>
    `${inset + x * (width - 2 * inset)} ${inset + y * (WAVE_HEIGHT - 2 * inset)}`;
  const rise = `C${at(0.2, 1)} ${at(0.2, 0.2)} ${at(0.38, 0.2)}`;
  return `M${at(0, 1)}${rise}S${at(0.56, 0.65)} ${at(0.7, 0.65)}S${at(0.9, 0.3)} ${at(1, 0)}`;
}

const styles = StyleSheet.create((theme) => ({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    height: HEIGHT,
    marginTop: theme.space.sm,
    marginBottom: theme.space.xs,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius.control,
    backgroundColor: theme.colors.page,
  },
  figure: { flex: 2 },
  wave: { flex: 1, alignItems: 'center' },
}));
