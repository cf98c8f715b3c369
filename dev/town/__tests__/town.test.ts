import { layStreets } from '../map/layout';
import { blocksApart, trace } from '../plan';
import { OUTINGS, TOWN_LOOP } from '../routes';
import { AVENUES } from '../streets';

const STRETCHES = [
  ...layStreets().map(({ ends }) => ends),
  ...AVENUES.map(({ corners }) => corners),
];

test.each(Object.entries({ ...OUTINGS, loop: TOWN_LOOP }))(
  'the %s ride keeps to streets',
  (_, route) => {
    const offStreet = trace(route, 0.5).filter((spot) =>
      STRETCHES.every(
        ([from, to]) =>
          blocksApart(from!, spot) + blocksApart(spot, to!) > blocksApart(from!, to!) + 1e-9,
      ),
    );
    expect(offStreet).toEqual([]);
  },
);
