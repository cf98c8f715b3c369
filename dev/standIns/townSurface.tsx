import { Asset } from 'expo-asset';
import { useLayoutEffect, useMemo, useState, type ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { PlainSurface, type BackdropProps } from '../../src/components/map/PlainSurface';
import type { MapSurface } from '../../src/components/map/surface';
import { METRES_PER_DEGREE, toRadians } from '../../src/domain/geo';
import { project, worldWidthDp } from '../../src/domain/map/camera';
import { clamp } from '../../src/domain/numbers';
import type { MapService } from '../../src/services/map/mapService';
import { FONT_FILES } from '../../src/theme/fonts';
import { PALETTES } from '../town/map/palette';
import { startPainter } from '../town/map/painter';
import { showTownOn } from '../town/map/townCanvas';
import { TOWN_CENTRE } from '../town/plan';

/** Once round the world at the latitude of the town. */
const PARALLEL_M = 360 * METRES_PER_DEGREE * Math.cos(toRadians(TOWN_CENTRE.lat));

const WHEEL_PX_PER_ZOOM = 200;

/** Nothing is drawn further than this from Market Square. */
const EDGE_M = 12_000;

/** The app's plain map with Alderford behind it, and a mouse wheel in place of a pinch. */
export function createTownSurface(map: MapService): MapSurface {
  const paint = startPainter(Asset.fromModule(FONT_FILES.Inter_500Medium).uri);

  function Town({ camera, centre, width, height }: BackdropProps): ReactNode {
    const palette = PALETTES[useUnistyles().theme.scheme];
    const [canvas, setCanvas] = useState<HTMLCanvasElement | null>(null);
    const show = useMemo(() => canvas && showTownOn(canvas, paint), [canvas]);
    const metresPerPx = PARALLEL_M / worldWidthDp(camera.zoom);
    const square = project({ ...camera, headingDeg: 0 }, TOWN_CENTRE);
    const [eastM, northM] = [-square.x * metresPerPx, square.y * metresPerPx];
    const radiusPx = Math.hypot(width / 2, height - centre.y);

    useLayoutEffect(() => {
      const { headingDeg } = camera;
      show?.({ centre: { eastM, northM }, metresPerPx, headingDeg, radiusPx, palette });
    });

    return (
      <div
        className="town"
        aria-hidden
        style={{ background: palette.country, color: palette.streetName }}
      >
        <canvas ref={setCanvas} style={{ left: centre.x, top: centre.y }} />
        {Math.hypot(eastM, northM) > EDGE_M && <p>The simulator draws only Alderford</p>}
      </div>
    );
  }

  return function TownSurface(props) {
    const zoom = ({ deltaY }: { deltaY: number }): void =>
      map.steer({ kind: 'zoom', steps: clamp(-deltaY / WHEEL_PX_PER_ZOOM, -1, 1) });
    return (
      <div style={{ display: 'contents' }} onWheel={props.listener && zoom}>
        <PlainSurface {...props} Backdrop={Town} />
      </div>
    );
  };
}
