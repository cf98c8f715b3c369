import { createStore, type StoreApi } from 'zustand/vanilla';
import { distanceM } from '../../domain/geo';
import type { Size } from '../../domain/map/camera';
import { sceneryFrame, type Frame } from '../../domain/map/frame';
import {
  startTracking,
  stepTracking,
  type Tracking,
  type TrackingEvent,
} from '../../domain/map/tracking';
import type { Core } from '../core';

/** While following, the view is written down this often, in case the app is killed. */
const SAVE_EVERY_M = 250;

/** Stands in until the pane has been laid out. */
const USUAL_VIEW: Size = { width: 390, height: 560 };

interface Viewport {
  tracking: Tracking;
  /** The part of the map that no card covers. */
  size: Size;
  frame: Frame;
}

export interface MapCamera {
  view: StoreApi<Viewport>;
  steer(event: TrackingEvent): void;
  resize(size: Size): void;
  /** Follows the rider from now until the returned function is called. */
  watch(): () => void;
}

/** Runs the tracking state machine, and keeps it and the settings in step. */
export function createMapCamera({ settings, recorder, notices, lifecycle }: Core): MapCamera {
  const view = createStore(() => viewOf(startTracking(settings.store.getState()), USUAL_VIEW));

  function steer(event: TrackingEvent): void {
    const { tracking: before, size, frame } = view.getState();
    const tracking = stepTracking(before, event);
    view.setState(viewOf(tracking, size, frame));

    if (before.isOn && !tracking.isOn && event.kind !== 'switch') {
      void settings.update({ tracking: false });
      if (event.kind === 'release') notices.tell('Tracking off', 'Tap the arrow to re-centre.');
    }
    saveView(event.kind === 'fix' ? SAVE_EVERY_M : 0);
  }

  function saveView(slackM: number): void {
    const { isPlaced, move } = view.getState().tracking;
    const { lat, lon, zoom } = move.camera;
    const saved = settings.store.getState().lastMapView;
    const isSaved = saved?.zoom === zoom && distanceM(saved, move.camera) <= slackM;
    if (isPlaced && !isSaved) void settings.update({ lastMapView: { lat, lon, zoom } });
  }

  function watch(): () => void {
    steer({ kind: 'return', rider: recorder.live.getState().position });
    const unsubscribe = recorder.live.subscribe(({ position }, before) => {
      if (position && position !== before.position) steer({ kind: 'fix', rider: position });
    });
    return () => {
      unsubscribe();
      saveView(0);
    };
  }

  lifecycle.beforeFirstScreen(() => {
    view.setState(viewOf(startTracking(settings.store.getState()), USUAL_VIEW));
    settings.store.subscribe(() => {
      const { tracking: isOn, headingUp: isHeadingUp } = settings.store.getState();
      const { tracking } = view.getState();
      if (isOn !== tracking.isOn) steer({ kind: 'switch', isOn });
      if (isHeadingUp !== tracking.isHeadingUp) steer({ kind: 'orient', isHeadingUp });
    });
  });

  return {
    view,
    steer,
    watch,
    resize: (size) => view.setState(({ tracking }) => viewOf(tracking, size)),
  };
}

function viewOf(tracking: Tracking, size: Size, lastFrame?: Frame): Viewport {
  return { tracking, size, frame: sceneryFrame(tracking.move.camera, size, lastFrame) };
}
