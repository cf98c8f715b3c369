import { displace } from '../../../domain/geo';
import { exactDistance, roughDistance } from '../../../lib/distances';
import { withUnit } from '../../../lib/format';
import { wayBetween } from '../way';

test.each([
  [846, 'metric', '846 m', '850 m'],
  [996, 'metric', '996 m', '1.0 km'],
  [9999.4, 'metric', '9,999 m', '10.0 km'],
  [9999.6, 'metric', '10.00 km', '10.0 km'],
  [1_202_400, 'metric', '1,202 km', '1,202 km'],
  [100, 'imperial', '328 ft', '330 ft'],
  [1609.4, 'imperial', '1.00 mi', '1.0 mi'],
] as const)(
  '%d m in %s units is %s on the chip and %s in a list',
  (metres, units, exact, rough) => {
    expect(withUnit(exactDistance(metres, units))).toBe(exact);
    expect(withUnit(roughDistance(metres, units))).toBe(rough);
  },
);

test.each([
  [{ lat: 52, lon: 5 }, -1, 500, 'N 0°', '500 metres north'],
  [{ lat: 52, lon: 5 }, -300, -400, 'SW 217°', '500 metres south-west'],
  [{ lat: -16.8, lon: 179.999 }, 500, 0, 'E 90°', '500 metres east'],
])('from %j, %d m east and %d m north is %s', (from, eastM, northM, direction, spoken) => {
  const way = wayBetween(from, displace(from, eastM, northM), 'metric', exactDistance);
  expect(way).toMatchObject({ direction, spoken });
});
