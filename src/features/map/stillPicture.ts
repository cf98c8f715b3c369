import type { SurfaceProps } from '../../components/map/surface';
import type { LatLon } from '../../domain/geo';
import { fitCamera, type Size } from '../../domain/map/camera';
import { directionMarks } from '../../domain/map/directionMarks';
import { linesInFrame } from '../../domain/map/linesInFrame';
import { pinsInFrame, routePins } from '../../domain/map/pins';
import { boxOfSketches, sketchOf } from '../../domain/map/sketch';
import type { Track } from '../../domain/track';

/** A track fitted to a view: green if it was ridden, red if imported. Null if it has no points. */
export function stillPicture(
  lines: readonly (readonly LatLon[])[],
  source: Track['source'],
  size: Size,
): Omit<SurfaceProps, 'lineWidth'> | null {
  const sketch = sketchOf(lines);
  const box = boxOfSketches([sketch]);
  if (!box) return null;
  const frame = { ...size, camera: fitCamera(box, size) };
  const drawn = linesInFrame(sketch.frozen, frame);
  const route = source === 'imported' ? drawn : [];
  return {
    move: { camera: frame.camera, motion: 'jump' },
    route,
    marks: directionMarks(route, frame),
    trail: source === 'recorded' ? drawn : [],
    pins: pinsInFrame(routePins(lines), frame),
    tail: [],
    rider: null,
    bottomInset: 0,
  };
}
