import type { ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { BareAnimated } from '../../components/ui/bareViews';
import { useGlide } from '../../components/ui/motion';
import { Touchable } from '../../components/ui/Touchable';
import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';

const NORTH_HALF = 'M24 10L30 24H18Z';
const SOUTH_HALF = 'M24 38L30 24H18Z';

/** Switches between north-up and heading-up. Its needle always points north. */
export function CompassButton(): ReactNode {
  const { map, settings, notices } = useServices();
  const { colors, size } = useUnistyles().theme;
  const isHeadingUp = useSetting('headingUp');
  const northDeg = useStoreInView(
    map.view,
    ({ tracking }) => -Math.round(tracking.move.camera.headingDeg),
  );
  const rotate = useGlide(northDeg).interpolate({
    inputRange: [0, 360],
    outputRange: ['0deg', '360deg'],
  });

  function toggle(): void {
    void settings.update({ headingUp: !isHeadingUp });
    notices.tell(isHeadingUp ? 'North is up' : 'The map turns with you');
  }

  return (
    <Touchable role="switch" aria-label="Heading up" aria-checked={isHeadingUp} onPress={toggle}>
      <BareAnimated.View style={{ transform: [{ rotate }], pointerEvents: 'none' }}>
        <Svg width={size.target} height={size.target} viewBox="0 0 48 48">
          <Circle cx={24} cy={24} r={24} fill={isHeadingUp ? colors.accent : colors.rim} />
          <Circle cx={24} cy={24} r={isHeadingUp ? 21 : 23} fill={colors.card} />
          <Path d={SOUTH_HALF} fill={colors.outline} />
          <Path d={NORTH_HALF} fill={colors.route} />
          <Circle cx={24} cy={24} r={2.5} fill={colors.card} />
        </Svg>
      </BareAnimated.View>
    </Touchable>
  );
}
