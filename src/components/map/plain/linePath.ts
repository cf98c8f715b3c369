import { lensOf } from '../../../domain/map/camera';
import type { Frame } from '../../../domain/map/frame';
import type { Line } from '../../../domain/map/sketch';
import { toWorld, type Point } from '../../../domain/map/world';

/** SVG path data, in dp from the frame's centre, without the edges that lie wholly to one side. */
export function linePath(lines: readonly Line[], frame: Frame): string {
  const lens = lensOf(frame.camera);
  const centreX = toWorld(frame.camera).x;
  const [right, bottom] = [frame.width / 2, frame.height / 2];
  const isOutside = (a: Point, b: Point): boolean =>
    (a.x > right && b.x > right) ||
    (a.x < -right && b.x < -right) ||
    (a.y > bottom && b.y > bottom) ||
    (a.y < -bottom && b.y < -bottom);

  let path = '';
  for (const line of lines) {
    const laps = Math.round(centreX - (line[line.length >> 1]?.x ?? centreX));
    let from: Point | undefined;
    let isPenDown = false;
    for (const { x, y } of line) {
      const to = lens({ x: x + laps, y });
      if (from && !isOutside(from, to)) {
        path += isPenDown ? `L${pair(to)}` : `M${pair(from)}L${pair(to)}`;
        isPenDown = true;
      } else {
        isPenDown = false;
      }
      from = to;
    }
  }
  return path;
}

function pair({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}
