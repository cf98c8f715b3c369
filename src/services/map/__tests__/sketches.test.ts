import { createStore } from 'zustand/vanilla';
import { displace } from '../../../domain/geo';
import { EMPTY_SKETCH, sketchOf } from '../../../domain/map/sketch';
import type { FollowedRoute } from '../../route/routeService';
import { createSketches } from '../sketches';

const line = Array.from({ length: 4000 }, (_, n) =>
  displace({ lat: 52, lon: 5 }, 5 * n, 40 * Math.sin(n / 9)),
);
const ROUTE: FollowedRoute = {
  trackId: 'a',
  name: 'Coast',
  lines: [line, line.slice(0, 9)],
  waypoints: [],
};

function follow() {
  const followed = createStore<{ route: FollowedRoute | null }>(() => ({ route: null }));
  const sketches = createSketches({ observe() {} }, followed);
  followed.setState({ route: ROUTE });
  return { followed, drawn: () => sketches.getState().route };
}

beforeEach(() => jest.useFakeTimers());

test('a long route is sketched in steps, to the same result as in one', async () => {
  const { drawn } = follow();
  expect(drawn()).toBe(EMPTY_SKETCH);
  await jest.runAllTimersAsync();
  expect(drawn()).toEqual(sketchOf(ROUTE.lines));
});

test('a route that is unfollowed meanwhile never appears', async () => {
  const { followed, drawn } = follow();
  followed.setState({ route: null });
  await jest.runAllTimersAsync();
  expect(drawn()).toBe(EMPTY_SKETCH);
});

test('renaming the route redraws nothing', async () => {
  const { followed, drawn } = follow();
  await jest.runAllTimersAsync();
  const before = drawn();
  followed.setState({ route: { ...ROUTE, name: 'Dunes' } });
  expect(drawn()).toBe(before);
});
