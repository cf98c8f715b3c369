import { PARKS, SETTLEMENTS } from '../land';
import { DISTRICTS, LANDMARKS } from '../places';
import { between, groundOf, range, RIVER_COLUMN, trace, type Ground, type Spot } from '../plan';
import { AVENUES } from '../streets';
import type { Stretch } from './layout';
import type { Palette } from './palette';

interface Lettering {
  colour: keyof Palette;
  sizePx: number;
  /** The scales at which it shows. */
  metresPerPx: [from: number, to: number];
}

export interface Label extends Lettering {
  text: string;
  at: Ground;
  /** Anticlockwise from east for a name that runs along a line. Without it the name is level. */
  directionRad?: number;
  /** For a place that is marked by a dot, the direction in which its name lies. */
  besideRad?: number;
}

const LETTERING = {
  settlement: { colour: 'areaName', sizePx: 15, metresPerPx: [5, 3000] },
  district: { colour: 'streetName', sizePx: 10, metresPerPx: [4, 16] },
  river: { colour: 'waterName', sizePx: 11, metresPerPx: [0, 5] },
  park: { colour: 'parkName', sizePx: 11, metresPerPx: [0, 6] },
  place: { colour: 'placeName', sizePx: 10, metresPerPx: [0, 2] },
  mainRoad: { colour: 'streetName', sizePx: 10, metresPerPx: [0, 4] },
  street: { colour: 'streetName', sizePx: 9, metresPerPx: [0, 2] },
} satisfies Record<string, Lettering>;

/** In order of importance: where two overlap, the earlier one is drawn. */
export function writeLabels(streets: Stretch[]): Label[] {
  // Staggered, so that neighbouring streets are not named side by side.
  const named = streets.filter(({ ends: [[column, row]] }) => (column + 2 * row + 500) % 5 === 3);
  const streetNames = (isMain: boolean, lettering: Lettering): Label[] =>
    named.flatMap((street) =>
      street.name && street.isMain === isMain ? along(street.name, ...street.ends, lettering) : [],
    );

  return [
    ...SETTLEMENTS.map(({ name, centre }) => level(name, centre, LETTERING.settlement)),
    ...DISTRICTS.map(([name, spot]) => level(name.toUpperCase(), spot, LETTERING.district)),
    ...PARKS.map(({ name, southWest, northEast }) =>
      level(name, between(southWest, northEast, 0.55), LETTERING.park),
    ),
    ...range(-79, 81, 8).map((row) =>
      along('River Alder', [RIVER_COLUMN, row], [RIVER_COLUMN, row + 1], LETTERING.river),
    ),
    ...AVENUES.flatMap(({ name, corners }) =>
      trace(corners, 5).flatMap((spot, index, spots) => {
        const next = spots[index + 1];
        return next ? along(name, spot, next, LETTERING.mainRoad) : [];
      }),
    ),
    ...streetNames(true, LETTERING.mainRoad),
    ...LANDMARKS.filter(([, kind]) => kind !== 'toilets' && kind !== 'water').map(
      ([name, , spot]) => besideDot(name, spot),
    ),
    ...streetNames(false, LETTERING.street),
  ];
}

function level(text: string, spot: Spot, lettering: Lettering): Label {
  return { ...lettering, text, at: groundOf(spot) };
}

function along(text: string, from: Spot, to: Spot, lettering: Lettering): Label {
  const [start, end] = [groundOf(between(from, to, 0.45)), groundOf(between(from, to, 0.55))];
  return {
    ...level(text, between(from, to, 0.5), lettering),
    directionRad: Math.atan2(end.northM - start.northM, end.eastM - start.eastM),
  };
}

/** The name goes on the side away from the street, where no route or trail will cross it. */
function besideDot(text: string, spot: Spot): Label {
  const [east, north] = [spot[0] - Math.round(spot[0]), spot[1] - Math.round(spot[1])];
  const besideRad = Math.abs(east) < Math.abs(north) ? Math.atan2(0, east) : Math.atan2(north, 0);
  return { ...level(text, spot, LETTERING.place), besideRad };
}
