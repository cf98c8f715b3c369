import { toRadians, wrapDegrees } from '../../../src/domain/geo';
import type { Ground } from '../plan';
import { writeLabels } from './labels';
import { layStreets } from './layout';
import { paintLabels } from './paintLabels';
import { paintScenery, type Vista } from './paintScenery';
import type { Palette } from './palette';
import { buildScenery } from './scenery';
import { metresApart } from './shapes';

interface TownView {
  centre: Ground;
  metresPerPx: number;
  headingDeg: number;
  /** From the centre to the furthest corner of the map. */
  radiusPx: number;
  palette: Palette;
}

/** Painted beyond the view, so that most frames only have to slide the canvas. */
const MARGIN_PX = 120;

/** While the map zooms or turns, the last painting is stretched and leaned up to these limits. */
const MOST_STRETCH = 2;
const MOST_LEAN_DEG = 30;

/** It is painted afresh, sharp and with level names, once that has stopped for this long. */
const SETTLE_MS = 200;

/** Shows a view on a canvas whose middle lies at the view's centre. */
export type ShowTown = (view: TownView) => void;

export function createTownPainter(): (canvas: HTMLCanvasElement) => ShowTown {
  const streets = layStreets();
  const scenery = buildScenery(streets);
  const labels = writeLabels(streets);

  function paint(canvas: HTMLCanvasElement, view: TownView): void {
    const sidePx = 2 * Math.ceil(view.radiusPx + MARGIN_PX);
    canvas.width = canvas.height = sidePx * devicePixelRatio;
    canvas.style.width = `${sidePx}px`;
    const pen = canvas.getContext('2d');
    if (!pen) throw new Error('This browser cannot draw on a canvas');
    pen.scale(devicePixelRatio, devicePixelRatio);
    pen.translate(sidePx / 2, sidePx / 2);
    paintScenery(pen, scenery, vistaOf(view), view.palette);
    paintLabels(pen, labels, vistaOf(view), view.palette);
  }

  return (canvas) => {
    let painted: TownView | undefined;
    let latest: TownView | undefined;
    let settling: ReturnType<typeof setTimeout> | undefined;

    function show(view: TownView): void {
      if (!painted || !covers(painted, view)) paint(canvas, (painted = view));
      const slide = vistaOf(view).toCanvas.multiply(vistaOf(painted).toCanvas.inverse());
      canvas.style.transform = slide.toString();
      if (latest?.metresPerPx !== view.metresPerPx || latest.headingDeg !== view.headingDeg) {
        clearTimeout(settling);
        if (isDistorted(painted, view)) settling = setTimeout(settle, SETTLE_MS);
      }
      latest = view;
    }

    function settle(): void {
      painted = undefined;
      if (latest) show(latest);
    }

    return show;
  };
}

function covers(painted: TownView, wanted: TownView): boolean {
  const reachM = metresApart(painted.centre, wanted.centre) + wanted.radiusPx * wanted.metresPerPx;
  return (
    painted.palette === wanted.palette &&
    painted.metresPerPx / wanted.metresPerPx <= MOST_STRETCH &&
    leanDeg(painted, wanted) < MOST_LEAN_DEG &&
    reachM < vistaOf(painted).radiusM
  );
}

function isDistorted(painted: TownView, wanted: TownView): boolean {
  return (
    Math.abs(painted.metresPerPx / wanted.metresPerPx - 1) > 0.02 || leanDeg(painted, wanted) > 2
  );
}

function leanDeg(painted: TownView, wanted: TownView): number {
  return Math.abs(wrapDegrees(wanted.headingDeg - painted.headingDeg));
}

function vistaOf({ centre, metresPerPx, headingDeg, radiusPx }: TownView): Vista {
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
