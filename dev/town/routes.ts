import type { Spot } from './plan';

/** From Market Square over Castle Hill, down the far bank and home through the tunnel. */
// prettier-ignore
export const TOWN_LOOP: Spot[] = [
  [0, 0.4], [0, 2], [1, 2], [1, 5], [-1, 5], [-1, 8], [-2, 8], [-2, 3], [-7, 3], [-7, -4],
  [-2, -4], [-2, -8], [4, -8], [4, -2], [0, -2], [0, 0.4],
];
