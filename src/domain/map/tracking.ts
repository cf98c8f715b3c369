import { wrapDegrees, type LatLon } from '../geo';
import type { Settings } from '../settings';
import { clampZoom, dpFromCentre, STREET_ZOOM, ZOOM, type Camera, type CameraMove } from './camera';

/** A bump in the road moves a resting thumb less than this. */
const PAN_DP = 24;

/** Zooming about a point on the screen shifts the centre too, but never by a whole screen. */
const PAN_WHILE_ZOOMING_DP = 600;

/** Google's zoom wavers in its last digits during a plain drag. */
const ZOOM_NOISE = 0.02;

/** A longer flight would show nothing but a blur. */
const MAX_FLIGHT_DP = 1500;

const WHOLE_WORLD = { lat: 30, lon: 0, zoom: ZOOM.min };

/** One unbroken movement of the map by hand. The shift is measured at the wider of its zooms. */
export interface Stroke {
  shiftDp: number;
  zoomChange: number;
}

interface RiderOnMap extends LatLon {
  headingDeg: number | null;
}

export interface Tracking {
  isOn: boolean;
  isHeadingUp: boolean;
  /** A finger is on the map. */
  isHeld: boolean;
  /** False while the map shows the whole world, for want of anywhere better. */
  isPlaced: boolean;
  rider: RiderOnMap | null;
  /** The rider's own zoom, kept while the app shows something at another. */
  zoomToRestore: number | null;
  /** The latest order to the camera. A new object is a new order. */
  move: CameraMove;
}

export type TrackingEvent =
  | { kind: 'fix'; rider: RiderOnMap }
  /** The map has come into view. */
  | { kind: 'return'; rider: RiderOnMap | null }
  | { kind: 'grab' }
  | { kind: 'release'; camera: Camera; strokes: readonly Stroke[] }
  | { kind: 'switch'; isOn: boolean }
  | { kind: 'orient'; isHeadingUp: boolean }
  | { kind: 'zoom'; steps: number }
  | { kind: 'show'; camera: Camera };

export function startTracking(
  settings: Pick<Settings, 'tracking' | 'headingUp' | 'lastMapView'>,
): Tracking {
  const { lastMapView } = settings;
  return {
    isOn: settings.tracking,
    isHeadingUp: settings.headingUp,
    isHeld: false,
    isPlaced: lastMapView !== null,
    rider: null,
    zoomToRestore: lastMapView ? null : STREET_ZOOM,
    move: { camera: { ...(lastMapView ?? WHOLE_WORLD), headingDeg: 0 }, motion: 'jump' },
  };
}

export function stepTracking(state: Tracking, event: TrackingEvent): Tracking {
  const { camera } = state.move;
  switch (event.kind) {
    case 'fix':
      return follow({ ...state, rider: event.rider }, state.rider ? 'glide' : 'jump');
    case 'return':
      return aim({ ...state, rider: event.rider ?? state.rider, isHeld: false }, camera, 'jump');
    case 'grab':
      return { ...state, isHeld: true };
    case 'release': {
      const panned = isPan(event.strokes) && { isOn: false, isPlaced: true };
      // The finger may have stopped a turn halfway.
      const left = { ...event.camera, headingDeg: camera.headingDeg };
      return aim({ ...state, ...panned, isHeld: false }, left, 'ease');
    }
    case 'switch':
      return follow({ ...state, isOn: event.isOn }, 'ease');
    case 'orient': {
      const headingDeg = state.rider?.headingDeg ?? camera.headingDeg;
      return aim({ ...state, isHeadingUp: event.isHeadingUp }, { ...camera, headingDeg }, 'ease');
    }
    case 'zoom':
      return aim(state, { ...camera, zoom: clampZoom(camera.zoom + event.steps) }, 'ease');
    case 'show': {
      const zoomToRestore = state.zoomToRestore ?? camera.zoom;
      return aim({ ...state, isOn: false, isPlaced: true, zoomToRestore }, event.camera, 'ease');
    }
  }
}

function isPan(strokes: readonly Stroke[]): boolean {
  const drags = strokes.filter(
    ({ shiftDp, zoomChange }) =>
      Math.abs(zoomChange) < ZOOM_NOISE || shiftDp > PAN_WHILE_ZOOMING_DP,
  );
  return drags.reduce((sumDp, { shiftDp }) => sumDp + shiftDp, 0) >= PAN_DP;
}

/** Even with tracking off, the very first fix is better to look at than the whole world. */
function followedRider({ isOn, isPlaced, rider }: Tracking): RiderOnMap | null {
  return isOn || !isPlaced ? rider : null;
}

function follow(state: Tracking, motion: CameraMove['motion']): Tracking {
  return followedRider(state) ? aim(state, state.move.camera, motion) : state;
}

/** Every order passes here, so none is given under a finger or away from a followed rider. */
function aim(state: Tracking, wanted: Camera, motion: CameraMove['motion']): Tracking {
  if (state.isHeld) return state;
  const rider = followedRider(state);
  const from = state.move.camera;
  const upDeg = state.isHeadingUp ? (rider?.headingDeg ?? wanted.headingDeg) : 0;
  const camera = {
    ...wanted,
    ...(rider && { lat: rider.lat, lon: rider.lon, zoom: state.zoomToRestore ?? wanted.zoom }),
    headingDeg: from.headingDeg + wrapDegrees(upDeg - from.headingDeg),
  };
  const isFar = Math.max(dpFromCentre(from, camera), dpFromCentre(camera, from)) > MAX_FLIGHT_DP;
  return {
    ...state,
    ...(rider && { isPlaced: true, zoomToRestore: null }),
    move: { camera, motion: isFar ? 'jump' : motion },
  };
}
