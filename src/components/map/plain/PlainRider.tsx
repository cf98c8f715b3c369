import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { displace } from '../../../domain/geo';
import { dpFromCentre } from '../../../domain/map/camera';
import type { RiderPosition } from '../../../domain/ride/types';
import { BareView } from '../../ui/bareViews';
import { MARKER_ART, riderLook } from '../markerArt';
import { MarkerPicture } from '../MarkerPicture';

/** A circle this large already fills the screen. */
const MAX_RADIUS_DP = 1000;

interface Props {
  rider: RiderPosition;
  zoom: number;
  /** The rider's heading, clockwise from the top of the screen. */
  turnDeg: number;
}

/** The position dot in its circle of accuracy, laid out around its parent's corner. */
export function PlainRider({ rider, zoom, turnDeg }: Props): ReactNode {
  const { marker, label, accuracyFill } = riderLook(rider);
  const rim = displace(rider, 0, rider.accuracyM);
  const radius = Math.min(dpFromCentre({ ...rider, zoom, headingDeg: 0 }, rim), MAX_RADIUS_DP);
  const transform = [{ rotate: `${turnDeg}deg` }];
  return (
    <>
      <BareView
        testID="map-accuracy"
        style={{ ...square(radius), borderRadius: radius, backgroundColor: accuracyFill }}
      />
      <BareView
        testID="map-rider"
        accessible
        role="img"
        aria-label={label}
        style={{ ...square(MARKER_ART[marker].top), transform }}
      >
        <MarkerPicture name={marker} />
      </BareView>
    </>
  );
}

function square(half: number): ViewStyle {
  const side = 2 * half;
  return {
    position: 'absolute',
    left: -half,
    top: -half,
    width: side,
    height: side,
    pointerEvents: 'none',
  };
}
