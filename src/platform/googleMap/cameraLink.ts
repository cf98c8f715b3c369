import type MapView from 'react-native-maps';
import type { Details, Region } from 'react-native-maps';
import { dpFromCentre, type Camera, type CameraMove } from '../../domain/map/camera';
import type { Stroke } from '../../domain/map/tracking';
import { MOTION_MS } from '../../components/map/looks';
import type { MapListener } from '../../components/map/surface';
import { createQueue } from '../../lib/queue';
import { fromGoogleCamera, toGoogleCamera } from './convert';

/** A lifted finger may yet become a double tap or a fling, which an order would cut short. */
const QUIET_MS = 350;

/** Keeps a lost event from holding the map still for the rest of the ride. */
const GIVE_UP_MS = 10_000;

type GoogleView = Pick<MapView, 'getCamera' | 'setCamera' | 'animateCamera'>;

/** Takes orders to Google's camera, and turns its events into grabs and releases. */
interface CameraLink {
  attach(view: GoogleView | null): void;
  /** The first order, and one that is given again, is carried out as a jump. */
  order(move: CameraMove): void;
  onFingers(count: number): void;
  onMoveStart(region: Region, details: Details): void;
  onMove(region: Region, details: Details): void;
  onMoveEnd(): void;
}

/**
 * Google's events have no finger count, and a camera order overwrites their `isGesture`. So that
 * flag only ever begins a stroke, and what the stroke did is read from the camera before and after.
 */
export function createCameraLink(first: Camera, listener?: MapListener): CameraLink {
  const enqueue = createQueue();
  let view: GoogleView | null = null;
  /** Where the camera was last seen, or last sent. */
  let known = first;
  /** Null once an order has changed it, since a later order can cut that change short. */
  let restingZoom: number | null = first.zoom;
  let hold: { strokes: Stroke[]; hasFinger: boolean; isMoving: boolean } | null = null;
  let lastMove: CameraMove | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function look(): Promise<void> {
    known = (await view?.getCamera().then(fromGoogleCamera, () => null)) ?? known;
  }

  function grab(): NonNullable<typeof hold> {
    if (hold) return hold;
    listener?.onGrab();
    void enqueue(look);
    return (hold = { strokes: [], hasFinger: false, isMoving: false });
  }

  function endStroke(): void {
    if (!hold?.isMoving) return;
    const { strokes } = hold;
    hold.isMoving = false;
    void enqueue(async () => {
      const from = known;
      await look();
      const shiftDp = dpFromCentre({ ...from, zoom: Math.min(from.zoom, known.zoom) }, known);
      strokes.push({ shiftDp, zoomChange: known.zoom - from.zoom });
    });
  }

  function releaseWhenQuiet(): void {
    clearTimeout(timer);
    timer = undefined;
    if (!hold) return;
    const { strokes, hasFinger, isMoving } = hold;
    const own = (timer = setTimeout(release, hasFinger || isMoving ? GIVE_UP_MS : QUIET_MS));

    function release(): void {
      endStroke();
      void enqueue(async () => {
        if (timer !== own) return;
        hold = null;
        restingZoom = known.zoom;
        listener?.onRelease(known, strokes);
      });
    }
  }

  return {
    attach: (next) => void (view = next),
    order(move) {
      const { camera } = move;
      const motion = lastMove && lastMove !== move ? move.motion : 'jump';
      lastMove = move;
      // It was on its way when the finger came down. The release brings a fresh one.
      if (hold) return;
      const { center, heading, zoom } = toGoogleCamera(camera);
      if (motion === 'jump') restingZoom = camera.zoom;
      else if (zoom !== restingZoom) restingZoom = null;
      const changes = { center, heading, ...(restingZoom === null && { zoom }) };
      if (motion === 'jump') view?.setCamera({ ...changes, zoom });
      else view?.animateCamera(changes, { duration: MOTION_MS[motion] });
      known = camera;
    },
    onFingers(count) {
      if (count > 0 || hold) grab().hasFinger = count > 0;
      releaseWhenQuiet();
    },
    onMoveStart(_, { isGesture }) {
      if (!isGesture) return;
      endStroke();
      grab().isMoving = true;
      releaseWhenQuiet();
    },
    onMove(_, { isGesture }) {
      // The end of an interrupted glide can arrive after the start of the drag.
      if (isGesture) grab().isMoving = true;
      if (hold?.isMoving) releaseWhenQuiet();
    },
    onMoveEnd() {
      endStroke();
      releaseWhenQuiet();
    },
  };
}
