import type { ReactNode } from 'react';
import { BareView } from '../../components/ui/bareViews';
import { Icon } from '../../components/ui/Icon';
import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';
import type { ColorName } from '../../theme/tokens';

interface Props {
  bearingDeg: number;
  size: number;
  color: ColorName;
}

/** Points the way that a bearing runs on the map, however the map is turned. */
export function Pointer({ bearingDeg, size, color }: Props): ReactNode {
  const mapHeadingDeg = useStoreInView(useServices().map.view, ({ tracking }) =>
    Math.round(tracking.move.camera.headingDeg),
  );
  return (
    <BareView
      testID="pointer"
      style={{ transform: [{ rotate: `${bearingDeg - mapHeadingDeg}deg` }] }}
    >
      <Icon name="arrow-up" size={size} color={color} />
    </BareView>
  );
}
