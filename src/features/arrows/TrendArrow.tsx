import { memo, type ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { BareAnimated } from '../../components/ui/bareViews';
import { useGlide } from '../../components/ui/motion';
import type { ColorName } from '../../theme/tokens';
import type { ArrowShape } from './trendReading';

export const ARROW_LOOKS: Record<ArrowShape, { turnDeg: number; ink: ColorName; tint: ColorName }> =
  {
    up: { turnDeg: -90, ink: 'rising', tint: 'risingTint' },
    down: { turnDeg: 90, ink: 'falling', tint: 'fallingTint' },
    flat: { turnDeg: 0, ink: 'quiet', tint: 'field' },
    none: { turnDeg: 0, ink: 'quiet', tint: 'field' },
  };

const ARROW = 'M13 24H35M26 14.5L35.5 24L26 33.5';
const THREE_DOTS = 'M15 24h.01M24 24h.01M33 24h.01';

interface Props {
  shape: ArrowShape;
  size: number;
}

/** Silent by itself: the figure beside it speaks the direction. */
export const TrendArrow = memo(function TrendArrow({ shape, size }: Props): ReactNode {
  const { colors } = useUnistyles().theme;
  const { turnDeg, ink, tint } = ARROW_LOOKS[shape];
  const rotate = useGlide(turnDeg).interpolate({
    inputRange: [0, 90],
    outputRange: ['0deg', '90deg'],
  });
  return (
    <BareAnimated.View aria-hidden style={{ width: size, height: size, transform: [{ rotate }] }}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Circle cx={24} cy={24} r={24} fill={colors[tint]} />
        <Path
          d={shape === 'none' ? THREE_DOTS : ARROW}
          fill="none"
          stroke={colors[ink]}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </BareAnimated.View>
  );
});
