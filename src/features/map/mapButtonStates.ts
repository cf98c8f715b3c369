import { ZOOM } from '../../domain/map/camera';
import type { Tracking } from '../../domain/map/tracking';

const TRACKING_LOOKS = {
  on: { icon: 'navigate', look: 'accent', label: 'Tracking is on' },
  off: { icon: 'navigate-outline', look: 'card', label: 'Re-centre and track' },
} as const;

type MapButtonStates = (typeof TRACKING_LOOKS)['on' | 'off'] & {
  canZoomIn: boolean;
  canZoomOut: boolean;
  /** There is no position to centre on yet. */
  isWaiting: boolean;
};

export function readMapButtons({ isOn, rider, move }: Tracking): MapButtonStates {
  return {
    ...TRACKING_LOOKS[isOn ? 'on' : 'off'],
    canZoomIn: move.camera.zoom < ZOOM.max,
    canZoomOut: move.camera.zoom > ZOOM.min,
    isWaiting: rider === null,
  };
}
