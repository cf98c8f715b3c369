import { range } from '../plan';
import type { Label } from './labels';
import type { Palette } from './palette';
import { metresApart } from './shapes';
import type { Vista } from './vista';

export const LABEL_FONT = 'Lettering';

/** A name is taken to be a row of beads of this size, for telling whether two overlap. */
const BEAD_PX = 18;
const DOT_PX = 3.5;

export function paintLabels(
  pen: OffscreenCanvasRenderingContext2D,
  labels: Label[],
  { centre, radiusM, metresPerPx, headingRad, toCanvas }: Vista,
  palette: Palette,
): void {
  const taken: { x: number; y: number }[] = [];
  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  pen.lineJoin = 'round';
  pen.lineWidth = 2.5;
  pen.strokeStyle = palette.halo;

  for (const label of labels) {
    const [closest, furthest] = label.metresPerPx;
    if (metresPerPx < closest || metresPerPx > furthest) continue;
    if (metresApart(label.at, centre) > radiusM) continue;

    pen.font = `${label.sizePx}px ${LABEL_FONT}`;
    const { x, y } = toCanvas.transformPoint({ x: label.at.eastM, y: label.at.northM });
    // The tangent folds the angle into a half turn, so that no name is upside down.
    const tiltRad = Math.atan(Math.tan(-(label.directionRad ?? -headingRad) - headingRad));
    const halfPx = pen.measureText(label.text).width / 2;
    const sideRad = label.besideRad === undefined ? null : label.besideRad + headingRad;
    const shiftX = sideRad === null ? 0 : Math.round(Math.cos(sideRad)) * (halfPx + 2 * DOT_PX);
    const shiftY = sideRad === null ? 0 : -Math.round(Math.sin(sideRad)) * (label.sizePx + 1);
    const beads = range(-halfPx, halfPx, BEAD_PX / 2).map((px) => ({
      x: x + shiftX + px * Math.cos(tiltRad),
      y: y + shiftY + px * Math.sin(tiltRad),
    }));
    if (beads.some((a) => taken.some((b) => Math.hypot(a.x - b.x, a.y - b.y) < BEAD_PX))) continue;
    taken.push(...beads);

    pen.save();
    pen.translate(x, y);
    pen.rotate(tiltRad);
    pen.fillStyle = palette[label.colour];
    pen.strokeText(label.text, shiftX, shiftY);
    pen.fillText(label.text, shiftX, shiftY);
    if (sideRad !== null) {
      pen.beginPath();
      pen.arc(0, 0, DOT_PX, 0, 2 * Math.PI);
      pen.stroke();
      pen.fill();
    }
    pen.restore();
  }
}
