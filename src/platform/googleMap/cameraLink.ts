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

/** Longer than any fling. It keeps a lost event from stopping the map for the rest of the ride. */
const GIVE_UP_MS = 3000;

export type GoogleView = Pick<MapView, 'getCamera' | 'setCamera' | 'animateCamera'>;

/** Takes orders to Google's camera, and turns its events into grabs and releases. */
export interface CameraLink {
  attach(view: GoogleView | null): void;
  order(move: CameraMove): void;
  onFingers(count: number): void;
  onMoveStart(region: Region, details: Details): void;
  onMove(): void;
  onMoveEnd(): void;
}

/**
 * Google's events have no finger count, and a camera order overwrites their `isGesture`. So only a
 * movement's start is believed, and what it did is read from the camera before and after.
 */
export function createCameraLink(first: Camera, listener?: MapListener): CameraLink {
  const enqueue = createQueue();
  let view: GoogleView | null = null;
  /** Where the camera was last seen, or last sent. */
  let known = first;
  /** Null once an order has changed it, since a later order can cut that change short. */
  let restingZoom: number | null = first.zoom;
  let hold: { strokes: Stroke[]; hasFinger: boolean; isMoving: boolean } | null = null;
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
    if (!hold || hold.hasFinger) return;
    const { strokes, isMoving } = hold;
    const own = (timer = setTimeout(release, isMoving ? GIVE_UP_MS : QUIET_MS));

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
    order({ camera, motion }) {
      const { center, heading, zoom } = toGoogleCamera(camera);
      if (zoom !== restingZoom) restingZoom = null;
      const changes = { center, heading, ...(restingZoom === null && { zoom }) };
      if (motion === 'jump') view?.setCamera({ ...changes, zoom });
      else view?.animateCamera(changes, { duration: MOTION_MS[motion] });
      known = camera;
      // No order is given under a finger, so any hold has ended unheard, as when a sheet opened.
      hold = null;
      releaseWhenQuiet();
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
    onMove() {
      if (hold?.isMoving) releaseWhenQuiet();
    },
    onMoveEnd() {
      endStroke();
      releaseWhenQuiet();
    },
  };
}
