import { METRICS } from '../../../src/theme/tokens';
import { range } from '../plan';
import type { Label } from './labels';
import type { Vista } from './paintScenery';
import type { Palette } from './palette';
import { metresApart } from './shapes';

/** A name is taken to be a row of beads of this size, for telling whether two overlap. */
const BEAD_PX = 18;
const DOT_PX = 3.5;

export function paintLabels(
  pen: CanvasRenderingContext2D,
  labels: Label[],
  { centre, radiusM, metresPerPx, headingRad, toCanvas }: Vista,
  palette: Palette,
): void {
  const taken: DOMPoint[] = [];
  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  pen.lineJoin = 'round';
  pen.lineWidth = 2.5;
  pen.strokeStyle = palette.halo;

  for (const label of labels) {
    const [closest, furthest] = label.metresPerPx;
    if (metresPerPx < closest || metresPerPx > furthest) continue;
    if (metresApart(label.at, centre) > radiusM) continue;

    pen.font = `${label.sizePx}px ${METRICS.fontFamily.medium}`;
    const { x, y } = toCanvas.transformPoint({ x: label.at.eastM, y: label.at.northM });
    // The tangent folds the angle into a half turn, so that no name is upside down.
    const tiltRad = Math.atan(Math.tan(-(label.directionRad ?? -headingRad) - headingRad));
    const dropPx = label.hasDot ? label.sizePx + 2 : 0;
    const halfPx = pen.measureText(label.text).width / 2;
    const beads = range(-halfPx, halfPx, BEAD_PX / 2).map(
      (px) => new DOMPoint(x + px * Math.cos(tiltRad), y + dropPx / 2 + px * Math.sin(tiltRad)),
    );
    if (beads.some((a) => taken.some((b) => Math.hypot(a.x - b.x, a.y - b.y) < BEAD_PX))) continue;
    taken.push(...beads);

    pen.save();
    pen.translate(x, y);
    pen.rotate(tiltRad);
    pen.fillStyle = palette[label.colour];
    pen.strokeText(label.text, 0, dropPx);
    pen.fillText(label.text, 0, dropPx);
    if (label.hasDot) {
      pen.beginPath();
      pen.arc(0, 0, DOT_PX, 0, 2 * Math.PI);
      pen.stroke();
      pen.fill();
    }
    pen.restore();
  }
}
