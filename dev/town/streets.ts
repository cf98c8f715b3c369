import type { Spot } from './plan';

/** The plan runs this many blocks each way from Market Square. */
export const TOWN_REACH = 12;

// prettier-ignore
const WEST_TO_EAST = [
  'Boundary Road', 'Heath Lane', 'Larch Way', 'Paddock Lane', 'Fuller Street', 'Orchard Road',
  'Dyers Lane', 'Osier Street', 'Tannery Lane', 'Weir Lane', 'West Quay', 'Riverside',
  'High Street', 'Castle Hill', 'Chapel Street', 'Linden Street', 'Station Road', 'Foundry Street',
  'Maltings Lane', 'College Street', 'Eastgate', 'Hazel Grove', 'Kiln Lane', 'Warren Road',
  'Furze Lane',
];

// prettier-ignore
const SOUTH_TO_NORTH = [
  'Marsh Lane', 'Sedge Way', 'Heron Street', 'Wharf Street', 'Beacon Road', 'Ropewalk',
  'Anchor Street', 'Ferry Lane', 'Abbey Road', 'Friars Walk', 'Corn Street', 'Silver Street',
  'Bridge Street', 'Guild Street', 'Park Street', 'Barbican Lane', 'Minster Street', 'Crown Road',
  'Prospect Place', 'Cooper Street', 'Mill Road', 'Granary Lane', 'Northfield Road', 'Barley Way',
  'Windmill Lane',
];

/** Main roads. Those that run east and west cross the river. */
export const MAIN_COLUMNS = [-7, 0, 4, 8];
export const MAIN_ROWS = [-8, -4, 0, 5, 8];

export function columnName(column: number): string | undefined {
  return WEST_TO_EAST[column + TOWN_REACH];
}

export function rowName(row: number): string | undefined {
  return SOUTH_TO_NORTH[row + TOWN_REACH];
}

/** Main roads that cut across the plan or leave town. */
// prettier-ignore
export const AVENUES: { name: string; corners: Spot[] }[] = [
  { name: 'Victoria Avenue', corners: [[4, 0], [12, 8], [19, 12], [30, 15], [60, 28]] },
  { name: 'Old Coach Road', corners: [[-7, 0], [-12, -5], [-18, -9], [-30, -12], [-60, -25]] },
  { name: 'Millbrook Road', corners: [[0, 8], [0, 90]] },
  { name: 'Coast Road', corners: [[4, -8], [4, -15], [7, -24], [12, -36], [16, -60]] },
  { name: 'Thornby Road', corners: [[8, -4], [16, -4], [26, -7], [60, -12]] },
  { name: 'Heath Road', corners: [[-7, 5], [-15, 5], [-25, 9], [-60, 18]] },
];

// prettier-ignore
export const RAILWAY: Spot[] = [
  [22, -60], [10, -24], [6.5, -15], [5.5, -10], [5.5, 12], [4.5, 24], [4.5, 90],
];

/** Beacon Road runs under Beacon Hill, where no fix arrives. */
export const TUNNEL = { row: -8, west: 1.2, east: 2.6 };

export function isInTunnel([column, row]: Spot): boolean {
  return row === TUNNEL.row && column > TUNNEL.west && column < TUNNEL.east;
}

/** The lights are always red. */
// prettier-ignore
export const TRAFFIC_LIGHTS: Spot[] = [[0, 5], [-7, 0], [4, -4], [8, 0]];
