import { seededChance } from '../chance';
import { between, blocksApart, trace, type Spot } from '../plan';
import { AVENUES, RAILWAY } from '../streets';
import { keyOf, type Stretch } from './layout';
import { plot, type Shape } from './shapes';

const PAVEMENT_BLOCKS = 0.1;
const CLEARANCE_BLOCKS = 0.21;
const OLD_TOWN_BLOCKS = 6.5;

/** Each side of a block, as a spot so far along its street and so far back from it. */
const SIDES: ((along: number, back: number) => Spot)[] = [
  (along, back) => [along, back],
  (along, back) => [1 - back, along],
  (along, back) => [1 - along, 1 - back],
  (along, back) => [back, 1 - along],
];

/** Terraces in the old town and houses further out, all facing a street. */
export function raiseBuildings(blocks: Spot[], streets: Stretch[]): Shape[] {
  const chance = seededChance(3);
  const frontages = new Set(streets.map(({ middle }) => keyOf(middle)));
  const throughRoutes = [RAILWAY, ...AVENUES.map(({ corners }) => corners)].flatMap((corners) =>
    trace(corners, 0.15),
  );

  return blocks.flatMap((corner) => {
    const inBlock = ([east, north]: Spot): Spot => [corner[0] + east, corner[1] + north];
    const middle = inBlock([0.5, 0.5]);
    const obstacles = throughRoutes.filter(
      ([column, row]) => Math.abs(column - middle[0]) < 1 && Math.abs(row - middle[1]) < 1,
    );
    const isTerraced = Math.hypot(...middle) < OLD_TOWN_BLOCKS + 3 * chance();
    const [lots, gap, depth] = isTerraced ? [3, 0.016, 0.15] : [4, 0.05, 0.08];
    // The row stops short of the next corner, which belongs to the next side.
    const width = 0.57 / lots;

    return SIDES.filter((side) => frontages.has(keyOf(inBlock(side(0.5, 0))))).flatMap((side) => {
      const row: Shape[] = [];
      for (let lot = 0, span = 1; lot < lots; lot += span) {
        span = isTerraced && lot < lots - 1 && chance() < 0.4 ? 2 : 1;
        const along = PAVEMENT_BLOCKS + lot * width;
        const front = inBlock(side(along, PAVEMENT_BLOCKS));
        const back = inBlock(
          side(along + span * width - gap, PAVEMENT_BLOCKS + depth * (1 + 0.5 * chance())),
        );
        const centre = between(front, back, 0.5);
        const isClear = obstacles.every((spot) => blocksApart(spot, centre) > CLEARANCE_BLOCKS);
        if (isClear && chance() > 0.07) row.push(plot(front, back));
      }
      return row;
    });
  });
}
