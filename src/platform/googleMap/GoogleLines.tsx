import { memo, useMemo, type ReactNode } from 'react';
import { Polyline } from 'react-native-maps';
import { useUnistyles } from 'react-native-unistyles';
import { pensFor } from '../../components/map/looks';
import type { Line } from '../../domain/map/sketch';
import { fromWorld } from '../../domain/map/world';
import { toLatLng } from './convert';

const STACK = ['route', 'outline', 'trail'] as const;

const PENS_OF = { route: ['route'], trail: ['outline', 'trail'] } as const;

interface Look {
  kind: keyof typeof PENS_OF;
  lineWidth: number;
}

/** The native side rebuilds a polyline whole on any change, so an unchanged one must not render. */
export const GoogleLine = memo(function GoogleLine(props: Look & { line: Line }): ReactNode {
  const { line, kind, lineWidth } = props;
  const pens = pensFor(lineWidth, useUnistyles().theme.colors);
  const coordinates = useMemo(() => line.map((vertex) => toLatLng(fromWorld(vertex))), [line]);
  // iOS ignores an empty list of points, and would leave the old line standing.
  if (coordinates.length < 2) return null;
  return PENS_OF[kind].map((pen) => (
    <Polyline
      key={pen}
      coordinates={coordinates}
      strokeColor={pens[pen].color}
      strokeWidth={pens[pen].width}
      zIndex={STACK.indexOf(pen) + 1}
      lineCap="round"
      lineJoin="round"
    />
  ));
});

export const GoogleLines = memo(function GoogleLines({
  lines,
  ...look
}: Look & { lines: readonly Line[] }): ReactNode {
  return lines.map((line, index) => <GoogleLine key={index} line={line} {...look} />);
});
