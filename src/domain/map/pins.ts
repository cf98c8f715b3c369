import type { LatLon } from '../geo';
import type { Poi } from '../poi';
import type { Waypoint } from '../track';
import { lensOf, worldWidthDp } from './camera';
import { isInFrame, type Frame } from './frame';
import { nearestCopy, toWorld, type Point } from './world';

export type PinKind = 'picked' | 'target' | 'start' | 'end' | 'poi' | 'waypoint';

export interface Pin extends LatLon {
  /** A POI's pin has that POI's id. */
  id: string;
  kind: PinKind;
  name: string;
}

export interface ShownPin extends Pin {
  showsName: boolean;
}

interface Placed {
  pin: Pin;
  world: Point;
  screen: Point;
}

/** More would hide the map, and each is a native view. */
export const MAX_COMMON_PINS = 48;

const SMALLEST_CELL_DP = 16;

/** The room that a name needs around its pin. */
const NAME_ROOM = { xDp: 110, yDp: 52 };

export function poiPins(pois: readonly Poi[]): Pin[] {
  return pois.map(({ id, name, lat, lon, isTarget }) => ({
    id,
    name,
    lat,
    lon,
    kind: isTarget ? 'target' : 'poi',
  }));
}

export function pickedPin({ name, lat, lon }: Waypoint): Pin {
  return { id: 'picked', kind: 'picked', name, lat, lon };
}

export function routePins(
  lines: readonly (readonly LatLon[])[],
  waypoints: readonly Waypoint[] = [],
): Pin[] {
  const start = lines[0]?.[0];
  const end = lines.at(-1)?.at(-1);
  if (!start || !end) return [];
  return [
    { id: 'start', kind: 'start', name: 'Start', lat: start.lat, lon: start.lon },
    { id: 'end', kind: 'end', name: 'End', lat: end.lat, lon: end.lon },
    ...waypoints.map((at, index): Pin => ({ ...at, id: `waypoint:${index}`, kind: 'waypoint' })),
  ];
}

export function isPoiPin({ kind }: Pin): boolean {
  return kind === 'poi' || kind === 'target';
}

/**
 * The pins to draw, the most important first. A crowd is thinned evenly, never losing the target,
 * the search result or the route's ends, and a name shows only where it has room.
 */
export function pinsInFrame(pins: readonly Pin[], frame: Frame): ShownPin[] {
  const lens = lensOf(frame.camera);
  const centreX = toWorld(frame.camera).x;
  const special: Placed[] = [];
  let common: Placed[] = [];
  for (const pin of pins) {
    const { x, y } = toWorld(pin);
    const screen = lens({ x: nearestCopy(x, centreX), y });
    if (!isInFrame(frame, screen)) continue;
    (isCommon(pin) ? common : special).push({ pin, world: { x, y }, screen });
  }

  // The cells are fixed to the world, so the same pins survive as the map moves.
  let cell = SMALLEST_CELL_DP / worldWidthDp(Math.round(frame.camera.zoom));
  for (; common.length > MAX_COMMON_PINS; cell *= 2) common = oneToACell(common, cell);

  const shown = [...special, ...common];
  return shown.map((placed) => ({ ...placed.pin, showsName: hasRoomForName(placed, shown) }));
}

function isCommon({ kind }: Pin): boolean {
  return kind === 'poi' || kind === 'waypoint';
}

function isRouteEnd({ kind }: Pin): boolean {
  return kind === 'start' || kind === 'end';
}

function oneToACell(crowd: readonly Placed[], cell: number): Placed[] {
  const cells = new Map<string, Placed>();
  for (const placed of crowd) {
    const key = `${Math.floor(placed.world.x / cell)},${Math.floor(placed.world.y / cell)}`;
    if (!cells.has(key)) cells.set(key, placed);
  }
  return [...cells.values()];
}

/** Of two pins that are close together, the more important one has the name. */
function hasRoomForName(placed: Placed, shown: readonly Placed[]): boolean {
  const firstThere = shown.find(
    ({ pin, screen }) =>
      !isRouteEnd(pin) &&
      Math.abs(screen.x - placed.screen.x) < NAME_ROOM.xDp &&
      Math.abs(screen.y - placed.screen.y) < NAME_ROOM.yDp,
  );
  return firstThere === placed;
}
