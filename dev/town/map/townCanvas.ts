import { wrapDegrees } from '../../../src/domain/geo';
import type { Paint } from './painter';
import { metresApart } from './shapes';
import { MARGIN_PX, vistaOf, type TownView } from './vista';

/** While the map zooms or turns, the last painting is stretched and leaned up to these limits. */
const MOST_STRETCH = 1.6;
const MOST_LEAN_DEG = 30;

/** It is painted afresh, sharp and with level names, once that has stopped for this long. */
const SETTLE_MS = 200;

/** Shows each view on a canvas whose middle lies at the view's centre. */
export function showTownOn(canvas: HTMLCanvasElement, paint: Paint): (view: TownView) => void {
  let painted: TownView | undefined;
  let latest: TownView | undefined;
  let isPainting = false;
  let settling: ReturnType<typeof setTimeout> | undefined;

  function refresh(): void {
    if (!latest) return;
    if (painted) {
      const slide = vistaOf(latest).toCanvas.multiply(vistaOf(painted).toCanvas.inverse());
      canvas.style.transform = slide.toString();
      if (covers(painted, latest) && (settling || !isDistorted(painted, latest))) return;
    }
    if (!isPainting) void repaint(latest);
  }

  async function repaint(view: TownView): Promise<void> {
    isPainting = true;
    const painting = await paint(view);
    canvas.style.width = canvas.style.height = `${painting.width / devicePixelRatio}px`;
    canvas.getContext('bitmaprenderer')?.transferFromImageBitmap(painting);
    painted = view;
    isPainting = false;
    refresh();
  }

  function settle(): void {
    settling = undefined;
    refresh();
  }

  return (view) => {
    if (latest?.metresPerPx !== view.metresPerPx || latest.headingDeg !== view.headingDeg) {
      clearTimeout(settling);
      settling = setTimeout(settle, SETTLE_MS);
    }
    latest = view;
    refresh();
  };
}

/** Half the margin is kept in hand for the time that the next painting takes. */
function covers(painted: TownView, wanted: TownView): boolean {
  const reachM = (wanted.radiusPx + MARGIN_PX / 2) * wanted.metresPerPx;
  return (
    painted.palette === wanted.palette &&
    painted.metresPerPx / wanted.metresPerPx <= MOST_STRETCH &&
    leanDeg(painted, wanted) < MOST_LEAN_DEG &&
    metresApart(painted.centre, wanted.centre) + reachM < vistaOf(painted).radiusM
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
