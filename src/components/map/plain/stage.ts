import { Easing } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { wrapDegrees } from '../../../domain/geo';
import { between, dpFromCentre, type Camera, type CameraMove } from '../../../domain/map/camera';
import type { RiderPosition } from '../../../domain/ride/types';
import { MOTION_MS } from '../looks';

/** A rider crosses a few dp a second, so most frames of a glide would show nothing new. */
const VISIBLE_STEP = { dp: 0.25, deg: 0.1 };

/** What is on the screen this frame. The rider's dot moves as a camera does; its zoom is unused. */
interface Shot {
  camera: Camera;
  dot: Camera | null;
}

type Flight = (nowMs: number) => { at: Camera; hasLanded: boolean };

/** Moves the camera and the rider's dot on one clock, so that a followed dot stands still. */
export interface Stage {
  shot: StoreApi<Shot>;
  /** Carries out whichever of the two is new. */
  direct(move: CameraMove, rider: RiderPosition | null): void;
  /** Hands the camera to a finger, which stops any flight. */
  moveByHand(change: (camera: Camera) => Camera): void;
  stop(): void;
}

export function createStage(firstMove: CameraMove): Stage {
  const shot = createStore<Shot>(() => ({ camera: firstMove.camera, dot: null }));
  let last = { move: firstMove, rider: null as RiderPosition | null, fixMs: -Infinity };
  let cameraFlight: Flight | null = null;
  let dotFlight: Flight | null = null;
  let frameRequest = 0;

  function drawFrame(): void {
    const nowMs = performance.now();
    const shown = shot.getState();
    const [camera, dot] = [cameraFlight?.(nowMs), dotFlight?.(nowMs)];
    const next = { camera: camera?.at ?? shown.camera, dot: dot?.at ?? null };
    const isOver = camera?.hasLanded !== false && dot?.hasLanded !== false;
    const { zoom } = shown.camera;
    const isVisible =
      next.camera.zoom !== zoom ||
      looksDifferent(shown.camera, next.camera, zoom) ||
      looksDifferent(shown.dot, next.dot, zoom);
    if (isOver || isVisible) shot.setState(next);
    if (!isOver) frameRequest = requestAnimationFrame(drawFrame);
  }

  function direct(move: CameraMove, rider: RiderPosition | null): void {
    const nowMs = performance.now();
    const { camera, dot } = shot.getState();
    const motion = move === last.move ? 'glide' : move.motion;
    // Fixes can come faster than one a second, and a glide must keep up with them.
    const durationMs = Math.min(
      MOTION_MS[motion],
      motion === 'glide' ? nowMs - last.fixMs : Infinity,
    );
    const easing = motion === 'ease' ? Easing.out(Easing.cubic) : Easing.linear;
    const fly =
      (from: Camera, to: Camera): Flight =>
      (atMs) => {
        const hasLanded = atMs >= nowMs + durationMs;
        return {
          at: hasLanded ? to : between(from, to, easing((atMs - nowMs) / durationMs)),
          hasLanded,
        };
      };

    if (move !== last.move) cameraFlight = fly(camera, move.camera);
    const dotGoal = rider && { ...rider, zoom: 0, headingDeg: rider.headingDeg ?? 0 };
    dotFlight = dotGoal && fly(dot ?? dotGoal, dotGoal);
    last = { move, rider, fixMs: rider === last.rider ? last.fixMs : nowMs };
    cancelAnimationFrame(frameRequest);
    drawFrame();
  }

  return {
    shot,
    direct,
    moveByHand(change) {
      cameraFlight = null;
      shot.setState(({ camera }) => ({ camera: change(camera) }));
    },
    stop: () => cancelAnimationFrame(frameRequest),
  };
}

function looksDifferent(shown: Camera | null, next: Camera | null, zoom: number): boolean {
  if (!shown || !next) return shown !== next;
  return (
    Math.abs(wrapDegrees(next.headingDeg - shown.headingDeg)) >= VISIBLE_STEP.deg ||
    dpFromCentre({ ...shown, zoom }, next) >= VISIBLE_STEP.dp
  );
}
