import type { Spot } from './plan';

/** From Market Square over Castle Hill, down the far bank and home through the tunnel. */
// prettier-ignore
export const TOWN_LOOP: Spot[] = [
  [0, 0.4], [0, 2], [1, 2], [1, 5], [-1, 5], [-1, 8], [-2, 8], [-2, 3], [-7, 3], [-7, -4],
  [-2, -4], [-2, -8], [4, -8], [4, -2], [0, -2], [0, 0.4],
];

// prettier-ignore
export const OUTINGS = {
  commute: [[-7, -5], [-7, 0], [0, 0], [0, -2], [4, -2], [4, -4], [8, -4], [8, -2]],
  errand: [[0, 0], [4, 0], [4, 3], [7, 3], [7, -2], [2, -2], [2, -4], [-1, -4], [-1, 0], [0, 0]],
  hills: [
    [0, 0], [4, 0], [8, 4], [8, 8], [4, 8], [4, 5], [-2, 5], [-2, 3], [-7, 3], [-7, 0], [0, 0],
  ],
  quays: [
    [-1, 0], [-1, 8], [-5, 8], [-5, 5], [-2, 5], [-2, -8], [0, -8], [0, -4], [-1, -4], [-1, 0],
  ],
} satisfies Record<string, Spot[]>;
