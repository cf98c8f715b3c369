import { memo, useEffect, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Circle, Marker, type MapMarkerProps } from 'react-native-maps';
import { useUnistyles } from 'react-native-unistyles';
import { MARKER_ART, riderLook, type MarkerName } from '../../components/map/markerArt';
import { MarkerPicture } from '../../components/map/MarkerPicture';
import { pinLabel } from '../../components/map/pinLabel';
import { PinName } from '../../components/map/PinName';
import type { Scenery, SurfaceProps } from '../../components/map/surface';
import type { LatLon } from '../../domain/geo';
import { isPoiPin, type ShownPin } from '../../domain/map/pins';
import type { RiderPosition } from '../../domain/ride/types';
import { toLatLng } from './convert';

/** In the order in which they stack, the lowest first. */
const PICTURES: Record<MarkerName, number> = {
  direction: require('../../../assets/map/direction.png'),
  waypoint: require('../../../assets/map/waypoint.png'),
  poi: require('../../../assets/map/poi.png'),
  end: require('../../../assets/map/end.png'),
  start: require('../../../assets/map/start.png'),
  target: require('../../../assets/map/target.png'),
  picked: require('../../../assets/map/picked.png'),
  riderStale: require('../../../assets/map/riderStale.png'),
  rider: require('../../../assets/map/rider.png'),
  riderHeading: require('../../../assets/map/riderHeading.png'),
};

const STACK = Object.keys(PICTURES);

const BENEATH = { x: 0.5, y: 0 };

/** Ample time for a view to be laid out. Until then the map takes its picture on every frame. */
const VIEW_SETTLES_MS = 500;

/** The picture of its children is taken once, so other children need another `key`. */
function ViewMarker(props: MapMarkerProps): ReactNode {
  const [isSettled, setIsSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), VIEW_SETTLES_MS);
    return () => clearTimeout(timer);
  }, []);
  // iOS centres the map on any marker that can be tapped.
  return <Marker {...props} tappable={Boolean(props.onPress)} tracksViewChanges={!isSettled} />;
}

interface PictureProps extends Omit<MapMarkerProps, 'coordinate'> {
  name: MarkerName;
  at: LatLon;
}

function PictureMarker({ name, at, ...rest }: PictureProps): ReactNode {
  const { top, width, height } = MARKER_ART[name];
  const anchor = { x: 0.5, y: top / height };
  const marker = { ...rest, coordinate: toLatLng(at), anchor, zIndex: STACK.indexOf(name) };
  if (Platform.OS === 'android') {
    return <Marker {...marker} image={PICTURES[name]} tracksViewChanges={false} />;
  }
  // iOS loads `image` and `icon` through the old bridge, which is gone, so neither ever appears.
  return (
    <ViewMarker key={name} {...marker}>
      <View collapsable={false} style={{ width, height }}>
        <MarkerPicture name={name} />
      </View>
    </ViewMarker>
  );
}

export function GoogleRider({ rider }: { rider: RiderPosition }): ReactNode {
  const { marker, label, accuracyFill } = riderLook(rider);
  return (
    <>
      <Circle
        center={toLatLng(rider)}
        radius={rider.accuracyM}
        fillColor={accuracyFill}
        strokeColor={accuracyFill}
      />
      <PictureMarker
        name={marker}
        at={rider}
        flat
        rotation={rider.headingDeg ?? 0}
        accessibilityLabel={label}
      />
    </>
  );
}

export const GoogleMarks = memo(function GoogleMarks({ marks }: Pick<Scenery, 'marks'>): ReactNode {
  return marks.map((mark) => (
    <PictureMarker key={mark.id} name="direction" at={mark} flat rotation={mark.bearingDeg} />
  ));
});

export const GooglePins = memo(function GooglePins({
  pins,
  listener,
}: Pick<SurfaceProps, 'pins' | 'listener'>): ReactNode {
  return pins.map((pin) => (
    <GooglePin
      key={`${pin.kind} ${pin.id}`}
      pin={pin}
      onPress={isPoiPin(pin) ? () => listener?.onPoiPress(pin.id) : undefined}
    />
  ));
});

function GooglePin({ pin, onPress }: { pin: ShownPin; onPress?(): void }): ReactNode {
  const { scheme } = useUnistyles().theme;
  return (
    <>
      <PictureMarker
        name={pin.kind}
        at={pin}
        accessibilityLabel={pinLabel(pin)}
        onPress={onPress}
      />
      {pin.showsName && (
        <ViewMarker
          key={`${scheme} ${pin.name}`}
          coordinate={toLatLng(pin)}
          anchor={BENEATH}
          zIndex={STACK.indexOf(pin.kind)}
          onPress={onPress}
        >
          <PinName name={pin.name} />
        </ViewMarker>
      )}
    </>
  );
}
