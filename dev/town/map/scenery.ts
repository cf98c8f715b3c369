import { seededChance } from '../chance';
import { PARKS, type Park } from '../land';
import { between, blocksApart, grid, range, RIVER_COLUMN, type Spot } from '../plan';
import { AVENUES, MAIN_ROWS, RAILWAY, TUNNEL } from '../streets';
import { raiseBuildings } from './buildings';
import { CORNERS, landAt, type Stretch } from './layout';
import { patch, plot, shapeOf, type Shape } from './shapes';

export type Scenery = Record<
  | 'fields'
  | 'woods'
  | 'blocks'
  | 'parks'
  | 'paths'
  | 'trees'
  | 'water'
  | 'buildings'
  | 'bridges'
  | 'sideStreets'
  | 'mainRoads'
  | 'tunnel'
  | 'railway',
  Shape[]
>;

const RIVER_ROWS = range(-90, 90, 0.25);

export function buildScenery(streets: Stretch[]): Scenery {
  const chance = seededChance(5);
  const blocks = CORNERS.filter(([column, row]) => landAt([column + 0.5, row + 0.5]) === 'houses');
  const farms = grid(range(-57, 57, 3), range(-57, 87, 3));
  const roads = (isMain: boolean): Shape[] =>
    streets.filter((street) => street.isMain === isMain).map(({ ends }) => shapeOf(ends));

  return {
    fields: farms
      .filter(() => chance() < 0.45)
      .map(([column, row]) =>
        plot([column, row], [column + 2.85, row + 1.4 + 1.45 * Math.round(chance())]),
      ),
    woods: farms
      .filter((spot) => landAt(spot) === 'country' && chance() < 0.08)
      .map((spot) => patch(spot, 1 + 1.8 * chance(), 0.22)),
    blocks: blocks.map(([column, row]) => plot([column, row], [column + 1, row + 1])),
    parks: [river(() => 0.5), ...PARKS.map((park) => plot(park.southWest, park.northEast))],
    paths: PARKS.flatMap(footpaths),
    trees: PARKS.flatMap((park) => trees(park, chance)),
    water: [
      river((row) => 0.29 + 0.05 * Math.sin(row * 1.3) + 0.015 * Math.sin(row * 3.1)),
      ...PARKS.flatMap(({ pond }) => (pond ? patch(pond, 0.27, 0.2) : [])),
    ],
    buildings: raiseBuildings(blocks, streets),
    bridges: MAIN_ROWS.map((row) => alongRow(row, RIVER_COLUMN - 0.37, RIVER_COLUMN + 0.37)),
    sideStreets: roads(false),
    mainRoads: [...roads(true), ...AVENUES.map(({ corners }) => shapeOf(corners))],
    tunnel: [alongRow(TUNNEL.row, TUNNEL.west, TUNNEL.east)],
    railway: [shapeOf(RAILWAY)],
  };
}

function alongRow(row: number, ...columns: number[]): Shape {
  return shapeOf(grid(columns, [row]));
}

function river(halfWidthAt: (row: number) => number): Shape {
  return shapeOf([
    ...RIVER_ROWS.map((row): Spot => [RIVER_COLUMN + halfWidthAt(row), row]),
    ...RIVER_ROWS.map((row): Spot => [RIVER_COLUMN - halfWidthAt(row + 1), -row]),
  ]);
}

/** Two winding paths from corner to corner. */
function footpaths({ southWest: [west, south], northEast: [east, north] }: Park): Shape[] {
  const path = (from: Spot, to: Spot): Shape =>
    shapeOf(
      range(0, 1, 1 / 32).map((share) => {
        const [column, row] = between(from, to, share);
        return [column + 0.32 * Math.sin(share * 2 * Math.PI), row];
      }),
    );
  return [path([west, south], [east, north]), path([east, south], [west, north])];
}

function trees({ southWest, northEast, pond }: Park, chance: () => number): Shape[] {
  const rows = (axis: 0 | 1): number[] =>
    range(southWest[axis] + 0.13, northEast[axis] - 0.22, 0.13);
  return grid(rows(0), rows(1))
    .filter(
      ([column, row]) =>
        Math.sin(column * 4.1) * Math.sin(row * 3.3 + column) > chance() * 1.2 - 0.1,
    )
    .filter((spot) => !pond || blocksApart(spot, pond) > 0.45)
    .map(([column, row]) =>
      patch([column + 0.1 * chance(), row + 0.1 * chance()], 0.035 + 0.03 * chance(), 0),
    );
}
