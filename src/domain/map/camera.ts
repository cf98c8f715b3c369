import { toRadians, wrapDegrees, type LatLon } from '../geo';
import { clamp, type Range } from '../numbers';
import { fromWorld, middleOf, nearestCopy, toWorld, type Box, type Point } from './world';

export interface Camera extends LatLon {
  /** Google's scale: the world is 256 dp wide at 0, and twice as wide at each step. */
  zoom: number;
  /** The bearing that points up the screen. It may run past 360, so that a turn is a difference. */
  headingDeg: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An order to the camera. A glide lasts until the next fix is due; an ease is brief. */
export interface CameraMove {
  camera: Camera;
  motion: 'jump' | 'ease' | 'glide';
}

export const ZOOM: Range = { min: 2, max: 20 };

/** Shows a few streets each way. */
export const STREET_ZOOM = 16;

/** Keeps a fitted line and its end marks clear of the edges. */
const FIT_MARGIN_DP = 28;

export function clampZoom(zoom: number): number {
  return clamp(zoom, ZOOM.min, ZOOM.max);
}

export function worldWidthDp(zoom: number): number {
  return 256 * 2 ** zoom;
}

/** Turns a world point into dp from the camera's centre. It does not wrap at the date line. */
export function lensOf(camera: Camera): (point: Point) => Point {
  const centre = toWorld(camera);
  const { cos, sin } = axesOf(camera.headingDeg, worldWidthDp(camera.zoom));
  return ({ x, y }) => ({
    x: (x - centre.x) * cos + (y - centre.y) * sin,
    y: (y - centre.y) * cos - (x - centre.x) * sin,
  });
}

/** Where a place shows, in dp from the camera's centre. */
export function project(camera: Camera, place: LatLon): Point {
  const { x, y } = toWorld(place);
  return lensOf(camera)({ x: nearestCopy(x, toWorld(camera).x), y });
}

/** The inverse of `project`. */
export function unproject(camera: Camera, { x, y }: Point): LatLon {
  const centre = toWorld(camera);
  const { cos, sin } = axesOf(camera.headingDeg, 1 / worldWidthDp(camera.zoom));
  return fromWorld({ x: centre.x + x * cos - y * sin, y: centre.y + x * sin + y * cos });
}

export function dpFromCentre(camera: Camera, place: LatLon): number {
  const { x, y } = project(camera, place);
  return Math.hypot(x, y);
}

/** The camera after the map has been dragged by so many dp. */
export function dragged(camera: Camera, { x, y }: Point): Camera {
  return { ...camera, ...unproject(camera, { x: -x, y: -y }) };
}

/** Zooms so that the place at `focus`, in dp from the centre, stays where it is. */
export function zoomedAbout(camera: Camera, steps: number, focus: Point): Camera {
  const zoom = clampZoom(camera.zoom + steps);
  return dragged({ ...camera, ...unproject(camera, focus), zoom }, focus);
}

/** Part of the way between two cameras, taking the short way round the world and the compass. */
export function between(from: Camera, to: Camera, share: number): Camera {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * share),
    zoom: from.zoom + (to.zoom - from.zoom) * share,
    headingDeg: from.headingDeg + wrapDegrees(to.headingDeg - from.headingDeg) * share,
  };
}

/** The north-up camera that shows all of a box, and never comes closer than the streets. */
export function fitCamera(box: Box, { width, height }: Size): Camera {
  const zoomFor = (sideDp: number, span: number): number =>
    Math.log2(Math.max(sideDp - 2 * FIT_MARGIN_DP, FIT_MARGIN_DP) / (span * worldWidthDp(0)));
  const zoom = Math.min(
    zoomFor(width, box.right - box.left),
    zoomFor(height, box.bottom - box.top),
  );
  return { ...fromWorld(middleOf(box)), zoom: clamp(zoom, ZOOM.min, STREET_ZOOM), headingDeg: 0 };
}

function axesOf(headingDeg: number, scale: number): { cos: number; sin: number } {
  const turn = toRadians(headingDeg);
  return { cos: Math.cos(turn) * scale, sin: Math.sin(turn) * scale };
}
