import { blocksApart, RIVER_COLUMN, type Spot } from './plan';

export const SETTLEMENTS: { name: string; centre: Spot; radiusBlocks: number }[] = [
  { name: 'Alderford', centre: [0, 0], radiusBlocks: 11.4 },
  { name: 'Millbrook', centre: [2, 30], radiusBlocks: 3.2 },
  { name: 'Thornby', centre: [26, -7], radiusBlocks: 2.4 },
  { name: 'Saltcote', centre: [7, -24], radiusBlocks: 2.2 },
];

export interface Park {
  name: string;
  southWest: Spot;
  northEast: Spot;
  pond?: Spot;
}

export const PARKS: Park[] = [
  { name: 'Guild Gardens', southWest: [1, 0], northEast: [3, 2], pond: [2.25, 0.6] },
  { name: 'Castle Park', southWest: [1, 3], northEast: [4, 5] },
  { name: 'Mill Meadow', southWest: [-5, 5], northEast: [-2, 8], pond: [-3.2, 7.1] },
  { name: 'Abbey Fields', southWest: [-7, -4], northEast: [-4, -2], pond: [-6.1, -3.4] },
  { name: 'Beacon Hill', southWest: [1, -10], northEast: [3, -7] },
  { name: 'College Green', southWest: [8, -3], northEast: [10, -1] },
  { name: 'West Heath', southWest: [-10, 1], northEast: [-8, 4], pond: [-9, 1.7] },
];

const HILLS: { top: Spot; heightM: number; spreadBlocks: number }[] = [
  { top: [1.6, 3.8], heightM: 27, spreadBlocks: 2.4 },
  { top: [-7.5, 2.5], heightM: 24, spreadBlocks: 3 },
  { top: [3.5, -7], heightM: 17, spreadBlocks: 2.8 },
  { top: [9, 6], heightM: 46, spreadBlocks: 4 },
];

const RIVER_LEVEL_M = 112;
const VALLEY_RISE_M_PER_BLOCK = 1.2;

export function altitudeM(spot: Spot): number {
  return HILLS.reduce(
    (sumM, { top, heightM, spreadBlocks }) =>
      sumM + heightM * Math.exp(-((blocksApart(spot, top) / spreadBlocks) ** 2)),
    RIVER_LEVEL_M + Math.abs(spot[0] - RIVER_COLUMN) * VALLEY_RISE_M_PER_BLOCK,
  );
}
