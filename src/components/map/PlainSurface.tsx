import {
  useLayoutEffect,
  useMemo,
  useState,
  type ComponentType,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { useStore } from 'zustand';
import type { LatLon } from '../../domain/geo';
import { project, type Camera, type Size } from '../../domain/map/camera';
import { isInFrame } from '../../domain/map/frame';
import type { Point } from '../../domain/map/world';
import { BareView } from '../ui/bareViews';
import { useMayAnimate } from '../ui/motion';
import { NAME_BOX } from './PinName';
import { createHand, type Hand } from './plain/hand';
import { LineSheet } from './plain/LineSheet';
import { PlainPin } from './plain/PlainPin';
import { PlainRider } from './plain/PlainRider';
import { createStage, type Stage } from './plain/stage';
import type { SurfaceProps } from './surface';
import { useSize } from '../ui/useSize';

export interface BackdropProps extends Size {
  /** As drawn this frame. */
  camera: Camera;
  /** Where in the view the camera's centre lies. */
  centre: Point;
}

interface Props extends SurfaceProps {
  /** Drawn beneath everything else, in place of bare grey. */
  Backdrop?: ComponentType<BackdropProps>;
}

/** The lines, the rider and the pins on grey: a map that needs no key and no connection. */
export function PlainSurface(props: Props): ReactNode {
  const { move, rider, bottomInset, listener } = props;
  const [size, onLayout] = useSize();
  const [stage] = useState(() => createStage(move));
  const centre = useMemo(
    () => size && { x: size.width / 2, y: (size.height - bottomInset) / 2 },
    [size, bottomInset],
  );
  const mayAnimate = useMayAnimate();
  const hand = useMemo(
    () => listener && createHand(stage, listener, mayAnimate),
    [stage, listener, mayAnimate],
  );

  useLayoutEffect(() => {
    if (centre) hand?.centreOn(centre);
  }, [hand, centre]);
  useLayoutEffect(() => {
    stage.direct(move, rider);
    return stage.stop;
  }, [stage, move, rider]);

  const ground = (
    <View testID="map-surface" collapsable={false} style={styles.ground} onLayout={onLayout}>
      {size && centre && <Scene {...props} stage={stage} hand={hand} size={size} centre={centre} />}
    </View>
  );
  return hand ? <GestureDetector gesture={hand.gesture}>{ground}</GestureDetector> : ground;
}

interface SceneProps extends Props {
  stage: Stage;
  hand?: Hand;
  size: Size;
  centre: Point;
}

/** The only part that renders on every frame of a movement. */
function Scene({ stage, hand, size, centre, Backdrop, ...given }: SceneProps): ReactNode {
  const { move, rider, pins, listener, ...drawing } = given;
  const { camera, dot } = useStore(stage.shot);
  const view = { ...size, camera, centre };
  return (
    <>
      {Backdrop && <Backdrop {...view} />}
      <LineSheet
        key={`${size.width} ${size.height} ${centre.y}`}
        {...drawing}
        camera={camera}
        size={size}
        isZooming={camera.zoom !== move.camera.zoom}
      />
      {[...pins].reverse().map((pin) => (
        <Spot key={pin.id} at={pin} view={view}>
          <PlainPin pin={pin} onPoiPress={hand?.pressPoi} />
        </Spot>
      ))}
      {rider && dot && (
        <Spot at={dot} view={view}>
          <PlainRider
            rider={rider}
            zoom={camera.zoom}
            turnDeg={dot.headingDeg - camera.headingDeg}
          />
        </Spot>
      )}
    </>
  );
}

/** Puts its corner on a place, upright whatever the heading, and is left out when off the view. */
function Spot(props: PropsWithChildren<{ at: LatLon; view: BackdropProps }>): ReactNode {
  const { camera, centre, width, height } = props.view;
  const offset = project(camera, props.at);
  const [x, y] = [centre.x + offset.x, centre.y + offset.y];
  const reach = { width: width + NAME_BOX.width, height: height + NAME_BOX.width };
  if (!isInFrame(reach, { x: x - width / 2, y: y - height / 2 })) return null;
  return (
    <BareView style={{ position: 'absolute', transform: [{ translateX: x }, { translateY: y }] }}>
      {props.children}
    </BareView>
  );
}

const styles = StyleSheet.create((theme) => ({
  ground: {
    ...StyleSheet.absoluteFillObject,
    overflow: 'hidden',
    backgroundColor: theme.colors.hairline,
  },
}));
