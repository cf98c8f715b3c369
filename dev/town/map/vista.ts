import { toRadians } from '../../../src/domain/geo';
import type { Ground } from '../plan';
import type { Palette } from './palette';

export interface TownView {
  centre: Ground;
  metresPerPx: number;
  headingDeg: number;
  /** From the centre to the furthest corner of the map. */
  radiusPx: number;
  palette: Palette;
}

/** A round part of the town, drawn about the canvas's origin with `headingRad` upwards. */
export interface Vista {
  centre: Ground;
  radiusM: number;
  metresPerPx: number;
  headingRad: number;
  /** From metres east and north to pixels. */
  toCanvas: DOMMatrix;
}

/** Painted beyond the view, so that the canvas can slide while the next painting is made. */
export const MARGIN_PX = 220;

export function vistaOf({ centre, metresPerPx, headingDeg, radiusPx }: TownView): Vista {
  return {
    centre,
    metresPerPx,
    radiusM: (radiusPx + MARGIN_PX) * metresPerPx,
    headingRad: toRadians(headingDeg),
    toCanvas: new DOMMatrix()
      .rotate(-headingDeg)
      .scale(1 / metresPerPx, -1 / metresPerPx)
      .translate(-centre.eastM, -centre.northM),
  };
}
