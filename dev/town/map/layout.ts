import { seededChance } from '../chance';
import { PARKS, SETTLEMENTS } from '../land';
import { between, blocksApart, grid, range, RIVER_COLUMN, trace, type Spot } from '../plan';
import { OUTINGS, TOWN_LOOP } from '../routes';
import { columnName, MAIN_COLUMNS, MAIN_ROWS, rowName } from '../streets';

/** A street from one corner to the next. */
export interface Stretch {
  ends: [Spot, Spot];
  middle: Spot;
  name: string | undefined;
  isMain: boolean;
}

/** The south-west corner of every block that could be built on. */
export const CORNERS = SETTLEMENTS.flatMap(({ centre: [column, row], radiusBlocks }) => {
  const reach = Math.ceil(radiusBlocks * 1.1);
  return grid(range(column - reach, column + reach), range(row - reach, row + reach));
});

/** Leaving some side streets out breaks up the grid. */
const UNBUILT_SHARE = 0.17;

export function landAt(spot: Spot): 'river' | 'park' | 'houses' | 'country' {
  const [column, row] = spot;
  if (Math.abs(column - RIVER_COLUMN) < 0.5) return 'river';
  const isPark = PARKS.some(
    ({ southWest: [west, south], northEast: [east, north] }) =>
      column > west && column < east && row > south && row < north,
  );
  if (isPark) return 'park';
  const isSettled = SETTLEMENTS.some(({ centre, radiusBlocks }) => {
    const angle = Math.atan2(row - centre[1], column - centre[0]);
    return blocksApart(spot, centre) < radiusBlocks * (1 - 0.08 * Math.sin(5 * angle));
  });
  return isSettled ? 'houses' : 'country';
}

export function layStreets(): Stretch[] {
  const chance = seededChance(7);
  const routes = [TOWN_LOOP, ...Object.values(OUTINGS)];
  const ridden = new Set(routes.flatMap((route) => trace(route, 0.5)).map(keyOf));

  function lay(from: Spot, isEastward: boolean): Stretch[] {
    const [column, row] = from;
    const to: Spot = isEastward ? [column + 1, row] : [column, row + 1];
    const middle = between(from, to, 0.5);
    const isMain = isEastward ? MAIN_ROWS.includes(row) : MAIN_COLUMNS.includes(column);
    const near = landAt([column + 0.5, row + 0.5]);
    const far = landAt(isEastward ? [column + 0.5, row - 0.5] : [column - 0.5, row + 0.5]);
    const isLaid =
      near === far
        ? ridden.has(keyOf(middle)) ||
          (isMain ? near !== 'country' : near === 'houses' && chance() > UNBUILT_SHARE)
        : [near, far].some((land) => land === 'houses' || land === 'park');
    const name = isEastward ? rowName(row) : columnName(column);
    return isLaid ? [{ ends: [from, to], middle, name, isMain }] : [];
  }

  return CORNERS.flatMap((corner) => [...lay(corner, true), ...lay(corner, false)]);
}

export function keyOf(spot: Spot): string {
  return spot.map((blocks) => Math.round(blocks * 100)).join();
}
