import { project, unproject, worldWidthDp, type Camera, type Size } from './camera';
import type { Point } from './world';

/**
 * The view with a margin around it. What is drawn is chosen for a frame, and stays as it is
 * while the camera moves about inside.
 */
export interface Frame extends Size {
  camera: Camera;
}

const SCENERY_MARGIN_DP = 200;

/** Enough of that margin is kept for the map behind the figures, and for half a pin's name. */
const SCENERY_RESERVE_DP = 100;

const CORNERS: readonly Point[] = [
  { x: -0.5, y: -0.5 },
  { x: 0.5, y: -0.5 },
  { x: 0.5, y: 0.5 },
  { x: -0.5, y: 0.5 },
];

export function frameAround(camera: Camera, view: Size, marginDp: number): Frame {
  return { camera, width: view.width + 2 * marginDp, height: view.height + 2 * marginDp };
}

/** `point` is in dp from the frame's centre. */
export function isInFrame({ width, height }: Size, point: Point): boolean {
  return Math.abs(point.x) <= width / 2 && Math.abs(point.y) <= height / 2;
}

export function frameHolds(frame: Frame, camera: Camera, view: Size): boolean {
  return CORNERS.every(({ x, y }) => {
    const corner = unproject(camera, { x: x * view.width, y: y * view.height });
    return isInFrame(frame, project(frame.camera, corner));
  });
}

/** The frame for pins and exact lines. It is `last` itself for as long as that one serves. */
export function sceneryFrame(camera: Camera, view: Size, last?: Frame): Frame {
  const serves =
    last?.camera.zoom === camera.zoom &&
    frameHolds(last, camera, frameAround(camera, view, SCENERY_RESERVE_DP));
  return serves ? last : frameAround(camera, view, SCENERY_MARGIN_DP);
}

/** From the frame's centre to its corners, as a share of the world's width. */
export function reachOf({ camera, width, height }: Frame): number {
  return Math.hypot(width, height) / 2 / worldWidthDp(camera.zoom);
}
