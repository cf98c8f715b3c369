import { summariseRoute } from '../routeSummary';

const ON_ROUTE = { leftM: 6120, offRouteM: null, approachM: null, isFinished: false };

test.each([
  [6120, 'metric', '6.1 km left'],
  [996, 'metric', '1.0 km left'],
  [444, 'metric', '440 m left'],
  [6120, 'imperial', '3.8 mi left'],
  [100, 'imperial', '330 ft left'],
] as const)('%d m in %s units reads "%s"', (leftM, units, left) => {
  expect(summariseRoute('River loop', { ...ON_ROUTE, leftM }, units).left).toBe(left);
});

test('the notice says how far the route is', () => {
  expect(summariseRoute('River loop', { ...ON_ROUTE, offRouteM: 83 }, 'metric')).toMatchObject({
    offRoute: 'Off route by 80\u00a0m',
    spoken: 'Off route. River loop, 80 metres away',
  });
});

test('a rider on the way to the route sees how far it is, with no warning', () => {
  expect(summariseRoute('River loop', { ...ON_ROUTE, approachM: 1240 }, 'metric')).toMatchObject({
    left: '1.2 km away',
    offRoute: null,
  });
});
