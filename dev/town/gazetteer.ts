import { displace, type Bounds, type LatLon } from '../../src/domain/geo';
import type { PlaceKind } from '../../src/domain/search/place';
import type { Candidate } from '../../src/domain/search/shortlist';
import { WORLD_CITIES } from './cities';
import { PARKS, SETTLEMENTS } from './land';
import { DISTRICTS, LANDMARKS } from './places';
import { between, BLOCK_M, blocksApart, positionOf, range, RIVER_COLUMN, type Spot } from './plan';
import { AVENUES, columnName, rowName, TOWN_REACH } from './streets';

const HOUSES_PER_BLOCK = 10;
const LAST_HOUSE = 199;

const STREETS = range(-TOWN_REACH + 1, TOWN_REACH - 1).flatMap((line) => [
  { name: columnName(line), spotAt: (blocks: number): Spot => [line, blocks] },
  { name: rowName(line), spotAt: (blocks: number): Spot => [blocks, line] },
]);

export function knownPlaces(): Candidate[] {
  return [
    ...LANDMARKS.map(([name, kind, spot]) => ({
      ...local(name, kind, spot),
      address: addressOf(spot),
    })),
    ...PARKS.map((park) =>
      local(park.name, 'nature', between(park.southWest, park.northEast, 0.5)),
    ),
    ...STREETS.flatMap(({ name, spotAt }) => (name ? local(name, 'road', spotAt(0.5)) : [])),
    ...AVENUES.flatMap(({ name, corners: [from, to] }) =>
      from && to ? local(name, 'road', between(from, to, 1.5 / blocksApart(from, to))) : [],
    ),
    local('River Alder', 'waterside', [RIVER_COLUMN, 1.5]),
    ...DISTRICTS.map(([name, spot]) => local(name, 'region', spot)),
    ...SETTLEMENTS.map(({ name, centre, radiusBlocks }) =>
      settlement(name, 'Alder Valley', positionOf(centre), radiusBlocks * BLOCK_M),
    ),
    ...WORLD_CITIES.map(([name, country, lat, lon]) => ({
      ...settlement(name, country, { lat, lon }, 8000),
      importance: 0.8,
    })),
  ];
}

/** That house in every street. Numbers rise from the south and from the west. */
export function housesNumbered(house: number): Candidate[] {
  if (house < 1 || house > LAST_HOUSE) return [];
  const blocks = (house - LAST_HOUSE / 2) / HOUSES_PER_BLOCK;
  return STREETS.map(({ name, spotAt }) => local(`${house} ${name}`, 'address', spotAt(blocks)));
}

function addressOf(spot: Spot): string {
  const [column, row] = spot;
  const [nearColumn, nearRow] = [Math.round(column), Math.round(row)];
  const isOnColumn = Math.abs(column - nearColumn) < Math.abs(row - nearRow);
  const street = isOnColumn ? columnName(nearColumn) : rowName(nearRow);
  const house = Math.round((isOnColumn ? row : column) * HOUSES_PER_BLOCK + LAST_HOUSE / 2);
  return Math.hypot(...spot) < TOWN_REACH ? `${house} ${street}, ${townOf(spot)}` : townOf(spot);
}

function townOf(spot: Spot): string {
  return SETTLEMENTS.reduce((a, b) =>
    blocksApart(spot, a.centre) < blocksApart(spot, b.centre) ? a : b,
  ).name;
}

function local(name: string, kind: PlaceKind, spot: Spot): Candidate {
  return { ...positionOf(spot), name, kind, address: townOf(spot) };
}

function settlement(name: string, address: string, centre: LatLon, radiusM: number): Candidate {
  const [low, high] = [displace(centre, -radiusM, -radiusM), displace(centre, radiusM, radiusM)];
  const bounds: Bounds = { south: low.lat, west: low.lon, north: high.lat, east: high.lon };
  return { ...centre, name, address, kind: 'settlement', bounds };
}
