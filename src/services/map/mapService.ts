import type { StoreApi } from 'zustand/vanilla';
import { distanceM, type Bounds, type LatLon } from '../../domain/geo';
import { fitCamera, STREET_ZOOM, type Camera } from '../../domain/map/camera';
import { boxOfSketches } from '../../domain/map/sketch';
import { boxOfBounds, type Box } from '../../domain/map/world';
import type { Core } from '../core';
import type { RouteService } from '../route/routeService';
import { createMapCamera, type MapCamera } from './mapCamera';
import { createSketches, type Sketches } from './sketches';

/** With the fit's own margin, this clears the buttons and chips along the map's edges. */
const CONTROLS_DP = 48;

export interface MapService extends MapCamera {
  sketches: StoreApi<Sketches>;
  /** Centres on a place, at a zoom that fits its bounds, and turns tracking off. */
  showPlace(at: LatLon, bounds?: Bounds): void;
  /** Fits the trail and the followed route, and turns tracking off. */
  showWholeRide(): void;
  /** Null while the map has had nowhere to look. */
  viewCentre(): LatLon | null;
}

export function createMapService(core: Core, route: RouteService): MapService {
  const camera = createMapCamera(core);
  const sketches = createSketches(core.recorder, route.followed);
  let shown: { aim(): Camera; at: Camera } | null = null;

  function fitted(box: Box): Camera {
    const { width, height } = camera.view.getState().size;
    return fitCamera(box, { width: width - 2 * CONTROLS_DP, height: height - 2 * CONTROLS_DP });
  }

  function show(aim: () => Camera): void {
    shown = { aim, at: aim() };
    camera.steer({ kind: 'show', camera: shown.at });
  }

  return {
    ...camera,
    sketches,
    resize(size) {
      camera.resize(size);
      // A fit can come before the pane's first layout, or before the card that takes its room.
      const { isOn, move } = camera.view.getState().tracking;
      if (!shown || isOn) return;
      const isUntouched =
        move.camera.zoom === shown.at.zoom && distanceM(move.camera, shown.at) === 0;
      if (isUntouched && shown.aim().zoom < shown.at.zoom) show(shown.aim);
    },
    showPlace({ lat, lon }, bounds) {
      show(() => {
        const zoom = bounds ? fitted(boxOfBounds(bounds)).zoom : STREET_ZOOM;
        return { lat, lon, zoom, headingDeg: 0 };
      });
    },
    showWholeRide() {
      const box = boxOfSketches(Object.values(sketches.getState()));
      if (box) show(() => fitted(box));
      else core.notices.tell('Nothing to show yet', 'Start a ride, or follow a route from Tracks.');
    },
    viewCentre() {
      const { isPlaced, move } = camera.view.getState().tracking;
      return isPlaced ? { lat: move.camera.lat, lon: move.camera.lon } : null;
    },
  };
}
