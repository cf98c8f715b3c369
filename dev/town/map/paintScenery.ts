import type { Palette } from './palette';
import type { Scenery } from './scenery';
import { metresApart } from './shapes';
import type { Vista } from './vista';

/** One pass of the brush: a line if it has a width, else a filled area. */
interface Coat {
  of: keyof Scenery;
  colour: keyof Palette;
  widthM?: number;
  leastPx?: number;
  /** Dashes, or with none given a line with square ends. */
  dashPx?: number[];
  /** Left out when the map is zoomed further out than this. */
  untilMetresPerPx?: number;
}

const COATS: Coat[] = [
  { of: 'fields', colour: 'field' },
  { of: 'woods', colour: 'wood' },
  { of: 'blocks', colour: 'block' },
  { of: 'parks', colour: 'park' },
  { of: 'paths', colour: 'path', widthM: 3.5, untilMetresPerPx: 5 },
  { of: 'trees', colour: 'tree', untilMetresPerPx: 5 },
  { of: 'water', colour: 'water' },
  { of: 'buildings', colour: 'building', untilMetresPerPx: 5 },
  { of: 'bridges', colour: 'bridge', widthM: 24, dashPx: [] },
  { of: 'sideStreets', colour: 'kerb', widthM: 12.5, untilMetresPerPx: 5 },
  { of: 'mainRoads', colour: 'mainKerb', widthM: 19, leastPx: 3.5, untilMetresPerPx: 200 },
  { of: 'sideStreets', colour: 'street', widthM: 10, leastPx: 1.4, untilMetresPerPx: 30 },
  { of: 'mainRoads', colour: 'mainRoad', widthM: 16, leastPx: 2, untilMetresPerPx: 200 },
  { of: 'tunnel', colour: 'park', widthM: 20, leastPx: 4, dashPx: [5, 4] },
  { of: 'railway', colour: 'railway', widthM: 5.5, leastPx: 1, untilMetresPerPx: 60 },
  { of: 'railway', colour: 'block', widthM: 3, dashPx: [8, 8], untilMetresPerPx: 3 },
];

export function paintScenery(
  pen: OffscreenCanvasRenderingContext2D,
  scenery: Scenery,
  { centre, radiusM, metresPerPx, toCanvas }: Vista,
  palette: Palette,
): void {
  pen.save();
  pen.setTransform(pen.getTransform().multiply(toCanvas));
  pen.lineJoin = 'round';
  for (const { of, colour, widthM, leastPx = 0, dashPx, untilMetresPerPx = Infinity } of COATS) {
    if (metresPerPx > untilMetresPerPx) continue;
    pen.beginPath();
    for (const shape of scenery[of]) {
      if (metresApart(shape.centre, centre) > shape.radiusM + radiusM) continue;
      shape.points.forEach(({ eastM, northM }, index) =>
        index === 0 ? pen.moveTo(eastM, northM) : pen.lineTo(eastM, northM),
      );
    }
    pen.fillStyle = pen.strokeStyle = palette[colour];
    if (widthM === undefined) {
      pen.fill();
    } else {
      pen.lineWidth = Math.max(widthM, leastPx * metresPerPx);
      pen.lineCap = dashPx ? 'butt' : 'round';
      pen.setLineDash(dashPx?.map((px) => px * metresPerPx) ?? []);
      pen.stroke();
    }
  }
  pen.restore();
}
