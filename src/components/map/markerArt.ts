import type { PinKind } from '../../domain/map/pins';
import type { RiderPosition } from '../../domain/ride/types';
import { THEMES } from '../../theme/tokens';

export type MarkerName = PinKind | 'direction' | 'rider' | 'riderHeading' | 'riderStale';

interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
}

/** Drawn in dp around the place that it marks. `top` is how far it reaches above that place. */
interface MarkerArt {
  width: number;
  height: number;
  top: number;
  shapes: Shape[];
}

// Each has a white rim, so one set of colours serves by day and by night.
const { accentFill, accentRing, navy, navyWarning, onFill, outline, rising, route } =
  THEMES.day.colors;

function disc(radius: number, y = 0): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${-radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function rimmed(d: string, fill: string, strokeWidth = 2): Shape {
  return { d, fill, stroke: onFill, strokeWidth };
}

function stroked(d: string, stroke: string, strokeWidth: number): Shape {
  return { d, fill: 'none', stroke, strokeWidth };
}

function centred(side: number, ...shapes: Shape[]): MarkerArt {
  return { width: side, height: side, top: side / 2, shapes };
}

/** A drop that stands on its point. `emblem` is given the height of the middle of its head. */
function drop(radius: number, fill: string, emblem: (y: number) => Shape[]): MarkerArt {
  const y = -Math.round(radius * 1.7);
  const [waistX, waistY, hipY] = [radius * 0.4, y * 0.3, y * 0.62];
  const body =
    `M0 0C${-waistX} ${waistY} ${-radius} ${hipY} ${-radius} ${y}` +
    `a${radius} ${radius} 0 1 1 ${2 * radius} 0C${radius} ${hipY} ${waistX} ${waistY} 0 0Z`;
  const top = radius - y + 2;
  return {
    width: 2 * radius + 4,
    height: top + 2,
    top,
    shapes: [rimmed(body, fill), ...emblem(y)],
  };
}

const CHEVRON = 'M-2.5 1.5L0 -1.5L2.5 1.5';
const DOT = rimmed(disc(10.5), accentFill, 3);
const GLOW = { d: disc(23), fill: `${accentRing}26` };
const FLAG = 'M0 0V-25H16V-13H0';
const CHEQUERS = ['0 -25', '8 -25', '4 -21', '12 -21', '0 -17', '8 -17'].map(
  (corner) => `M${corner}h4v4h-4Z`,
);

/** Google's map on Android shows these as picture files, which dev/assets/markers.ts makes. */
export const MARKER_ART: Record<MarkerName, MarkerArt> = {
  poi: drop(12, navy, (y) => [{ d: disc(4.5, y), fill: onFill }]),
  target: drop(16, navyWarning, (y) => [
    stroked(disc(8.5, y), navy, 2.5),
    { d: disc(3.5, y), fill: navy },
  ]),
  picked: drop(16, accentFill, (y) => [{ d: disc(6, y), fill: onFill }]),
  waypoint: drop(10, route, (y) => [{ d: `M0 ${y - 5}l5 5l-5 5l-5 -5Z`, fill: onFill }]),
  start: centred(22, rimmed(disc(9), rising), { d: 'M-2.5 -4L4.5 0L-2.5 4Z', fill: onFill }),
  // A flag, so that it still shows behind the start of a loop.
  end: {
    width: 40,
    height: 36,
    top: 28,
    shapes: [
      rimmed(disc(5.5), navy),
      stroked(FLAG, onFill, 5),
      { d: 'M0 -25h16v12H0Z', fill: onFill },
      { d: CHEQUERS.join(''), fill: navy },
      stroked(FLAG, navy, 1.5),
    ],
  },
  direction: centred(12, stroked(CHEVRON, route, 4), stroked(CHEVRON, onFill, 1.75)),
  rider: centred(48, GLOW, DOT),
  riderHeading: centred(48, GLOW, rimmed('M0 -22L9 -8H-9Z', accentFill, 1.5), DOT),
  riderStale: centred(48, { ...DOT, fill: outline }),
};

export function viewBoxOf({ width, height, top }: MarkerArt): string {
  return `${-width / 2} ${-top} ${width} ${height}`;
}

export function riderLook({ isStale, headingDeg }: RiderPosition): {
  marker: MarkerName;
  label: string;
  accuracyFill: string;
} {
  if (isStale) {
    return {
      marker: 'riderStale',
      label: 'Your last known position',
      accuracyFill: `${outline}33`,
    };
  }
  const marker = headingDeg === null ? 'rider' : 'riderHeading';
  return { marker, label: 'Your position', accuracyFill: `${accentRing}33` };
}
