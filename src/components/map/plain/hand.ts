import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { dragged, unproject, zoomedAbout, type Camera } from '../../../domain/map/camera';
import type { Point } from '../../../domain/map/world';
import type { MapListener } from '../surface';
import type { Stage } from './stage';

/** A finger that strays less than this is still tapping or pressing. */
const SLOP_DP = 8;

/** A flick carries the map on as far as it would go in this time. */
const COAST_S = 0.12;

/** A finger that has rested this long has no speed, though its last one may still be reported. */
const REST_MS = 100;

export interface Hand {
  gesture: ComposedGesture;
  /** Says where in the view the camera's centre lies. */
  centreOn(point: Point): void;
  /** Ignores the press that ends a drag: the pin has travelled along under the finger. */
  pressPoi(id: string): void;
}

/** The plain surface's gestures. */
export function createHand(stage: Stage, listener: MapListener, mayCoast: boolean): Hand {
  let centre: Point = { x: 0, y: 0 };
  let touch = { start: centre, dragDp: 0, hasPinched: false, isDown: false };
  let movedMs = 0;

  const cameraNow = (): Camera => stage.shot.getState().camera;
  const fromCentre = (x: number, y: number): Point => ({ x: x - centre.x, y: y - centre.y });

  function release(camera: Camera): void {
    touch.isDown = false;
    listener.onRelease(camera, [{ shiftDp: touch.dragDp, zoomChange: 0 }]);
  }

  const drag = Gesture.Pan()
    .withTestId('map-drag')
    .runOnJS(true)
    .minDistance(SLOP_DP)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      touch = { start: { x, y }, dragDp: 0, hasPinched: false, isDown: true };
      stage.moveByHand((camera) => camera);
      listener.onGrab();
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      movedMs = performance.now();
      touch.hasPinched ||= numberOfPointers > 1;
      const travel = { x: x - touch.start.x, y: y - touch.start.y };
      // The first change leaves out all that came before the drag was recognised.
      const isFirst = !touch.hasPinched && touch.dragDp === 0;
      if (!touch.hasPinched) touch.dragDp = Math.max(touch.dragDp, Math.hypot(travel.x, travel.y));
      stage.moveByHand((camera) => dragged(camera, isFirst ? travel : { x: changeX, y: changeY }));
    })
    .onFinalize(({ velocityX, velocityY }, hasDragged) => {
      if (!touch.isDown) return;
      const coast = { x: velocityX * COAST_S, y: velocityY * COAST_S };
      const isMoving = hasDragged && performance.now() - movedMs < REST_MS;
      const isFlick = mayCoast && isMoving && !touch.hasPinched;
      release(isFlick ? dragged(cameraNow(), coast) : cameraNow());
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      touch.hasPinched = true;
      const focus = fromCentre(focalX, focalY);
      stage.moveByHand((camera) => zoomedAbout(camera, Math.log2(scaleChange), focus));
    })
    .onEnd(() => {
      if (!touch.isDown) release(cameraNow());
    });

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(3 * SLOP_DP)
    .onStart(({ x, y }) => release(zoomedAbout(cameraNow(), 1, fromCentre(x, y))));

  const longPress = Gesture.LongPress()
    .withTestId('map-long-press')
    .runOnJS(true)
    .onStart(({ x, y }) => listener.onLongPress(unproject(cameraNow(), fromCentre(x, y))));

  return {
    gesture: Gesture.Simultaneous(drag, pinch, doubleTap, longPress),
    centreOn: (point) => void (centre = point),
    pressPoi(id) {
      if (touch.dragDp < SLOP_DP) listener.onPoiPress(id);
      touch.dragDp = 0;
    },
  };
}
