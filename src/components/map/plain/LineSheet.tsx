import { memo, useMemo, useState, type ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useUnistyles } from 'react-native-unistyles';
import { project, unproject, type Camera, type Size } from '../../../domain/map/camera';
import { frameAround, frameHolds, type Frame } from '../../../domain/map/frame';
import { BareView } from '../../ui/bareViews';
import { pensFor, type Pen } from '../looks';
import type { SurfaceProps } from '../surface';
import { linePath } from './linePath';
import { MarkerShapes } from '../MarkerPicture';

/** A phone keeps a bitmap of the whole sheet, so it is only a little larger than the view. */
const SHEET_MARGIN_DP = 64;

/** How far a zoom may stretch the sheet before its lines look too thick or too thin. */
const MAX_STRETCH_STEPS = 0.25;

type Drawing = Pick<SurfaceProps, 'route' | 'marks' | 'trail' | 'tail' | 'lineWidth'>;

interface Props extends Drawing, Pick<SurfaceProps, 'bottomInset'> {
  camera: Camera;
  size: Size;
  isZooming: boolean;
}

/** The lines, drawn once on a sheet that slides and turns with the camera until its edge would show. */
export function LineSheet({ camera, size, bottomInset, isZooming, ...drawing }: Props): ReactNode {
  const middle = { ...camera, ...unproject(camera, { x: 0, y: bottomInset / 2 }) };
  const [drawn, setDrawn] = useState(() => ({
    camera,
    frame: frameAround(middle, size, SHEET_MARGIN_DP),
  }));
  const { frame } = drawn;
  const stretch = camera.zoom - frame.camera.zoom;
  const serves =
    Math.abs(stretch) <= (isZooming ? MAX_STRETCH_STEPS : 0) && frameHolds(frame, middle, size);
  if (!serves && camera !== drawn.camera) {
    setDrawn({ camera, frame: frameAround(middle, size, SHEET_MARGIN_DP) });
  }

  const { x, y } = project(middle, frame.camera);
  const transform = [
    { translateX: x - SHEET_MARGIN_DP },
    { translateY: y - SHEET_MARGIN_DP },
    { rotate: `${frame.camera.headingDeg - camera.headingDeg}deg` },
    { scale: 2 ** stretch },
  ];
  return (
    <BareView style={{ position: 'absolute', pointerEvents: 'none', transform }}>
      <Lines frame={frame} {...drawing} />
    </BareView>
  );
}

const Lines = memo(function Lines(props: Drawing & { frame: Frame }): ReactNode {
  const { frame, route, marks, trail, tail, lineWidth } = props;
  const { camera, width, height } = frame;
  const pens = pensFor(lineWidth, useUnistyles().theme.colors);
  const routePath = useMemo(() => linePath(route, frame), [route, frame]);
  const frozenPath = useMemo(() => linePath(trail, frame), [trail, frame]);
  const tailPath = linePath([tail], frame);
  const arrows = useMemo(
    () =>
      marks.map((mark) => {
        const { x, y } = project(camera, mark);
        const turnDeg = mark.bearingDeg - camera.headingDeg;
        const [left, top, turn] = [x, y, turnDeg].map((value) => value.toFixed(1));
        return (
          <G
            key={mark.id}
            testID="map-direction"
            transform={`translate(${left} ${top}) rotate(${turn})`}
          >
            <MarkerShapes name="direction" />
          </G>
        );
      }),
    [marks, camera],
  );
  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
      <Ink testID="map-route" path={routePath} {...pens.route} />
      {arrows}
      <Ink path={frozenPath} {...pens.outline} />
      <Ink path={tailPath} {...pens.outline} />
      <Ink testID="map-trail" path={frozenPath} {...pens.trail} />
      <Ink testID="map-trail" path={tailPath} {...pens.trail} />
    </Svg>
  );
});

const Ink = memo(function Ink(props: Pen & { path: string; testID?: string }): ReactNode {
  if (!props.path) return null;
  return (
    <Path
      testID={props.testID}
      d={props.path}
      fill="none"
      stroke={props.color}
      strokeWidth={props.width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});
