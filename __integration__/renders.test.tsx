import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import * as figures from '../src/components/ui/Figure';
import { PANES } from '../src/navigation/panes';
import type { PaneName } from '../src/navigation/routes';
import { layOut, openApp, showPane, tap } from './support/openApp';

/** Ten metres, which moves the last digit of the distance. */
const ONE_FIX = { seconds: 1, kmh: 36 };

afterEach(() => jest.restoreAllMocks());

/** A steady ride with every pane mounted and one shown, and a record of what renders from then on. */
async function rideOn(shown: PaneName) {
  const figure = jest.spyOn(figures, 'Figure');
  const panes = new Set<string>();
  for (const pane of PANES) {
    const { name, Screen } = pane;
    const profiled = jest.spyOn(pane, 'Screen').mockImplementation(() => (
      <Profiler id={name} onRender={() => panes.add(name)}>
        <Screen />
      </Profiler>
    ));
    // The navigator warns of a screen whose name has no capital.
    Object.defineProperty(profiled, 'name', { value: name });
  }

  const app = await openApp();
  await act(() =>
    app.services.pois.add({ ...app.rider.at, name: 'Home', origin: 'here', isTarget: true }),
  );
  await tap('Start');
  await app.ride({ ...ONE_FIX, seconds: 101 });
  for (const { name } of PANES) {
    await showPane(name);
    await layOut();
  }
  await showPane(shown);

  async function renderedBy(work: () => Promise<void>) {
    figure.mockClear();
    panes.clear();
    await work();
    return { panes: [...panes], figures: figure.mock.calls.map(([{ value }]) => value) };
  }
  return { ...app, renderedBy };
}

describe('a fix', () => {
  it('at a steady speed renders the distance and the time on Computer, once each', async () => {
    const { ride, renderedBy } = await rideOn('Computer');
    expect((await renderedBy(() => ride(ONE_FIX))).figures).toEqual(['1.01', '1:42']);
  });

  it('at a new speed renders just the figures whose digits changed', async () => {
    const { ride, renderedBy } = await rideOn('Computer');
    const shown = () => screen.getAllByText(/^[\d.:]+$/).map(({ props }) => props.children);
    const before = shown();
    const rendered = await renderedBy(() => ride({ ...ONE_FIX, kmh: 33 }));
    expect(rendered.figures[0]).toMatch(/^3[3-5]\.\d$/);
    expect(rendered.figures).toEqual(shown().filter((value, index) => value !== before[index]));
  });

  it('at a steady speed renders only the distance on Map', async () => {
    const { ride, renderedBy } = await rideOn('Map');
    expect((await renderedBy(() => ride(ONE_FIX))).figures).toEqual(['1.01']);
  });

  it('at a steady speed renders no figure on Trends', async () => {
    const { ride, renderedBy } = await rideOn('Trends');
    expect((await renderedBy(() => ride(ONE_FIX))).figures).toEqual([]);
  });
});

describe('a hidden pane', () => {
  const CLIMB = { seconds: 60, kmh: 36, toKmh: 12, climbM: 20 };

  it.each<[PaneName, PaneName[]]>([
    ['Computer', ['Computer']],
    ['Map', ['Map']],
    ['Trends', ['Trends']],
    ['Tracks', []],
  ])('renders nothing behind %s', async (shown, expected) => {
    const { ride, renderedBy } = await rideOn(shown);
    expect((await renderedBy(() => ride(CLIMB))).panes).toEqual(expected);
  });

  it('renders nothing while the app is in the background, and catches up on return', async () => {
    const { phone, ride, renderedBy } = await rideOn('Computer');
    await act(async () => phone.setInFront(false));
    expect((await renderedBy(() => ride({ ...ONE_FIX, seconds: 100 }))).panes).toEqual([]);
    await act(async () => phone.setInFront(true));
    expect(screen.getByLabelText('Distance 2.00 kilometres')).toBeOnTheScreen();
  });
});
