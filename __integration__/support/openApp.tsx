import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createTestPhone, type PhoneConditions, type TestPhone } from '../../dev/rig/testPhone';
import { createTestRider, type Leg, type TestRider } from '../../dev/rig/testRider';
import { App } from '../../src/app/App';
import { createServices } from '../../src/app/createServices';
import { PlainSurface } from '../../src/components/map/PlainSurface';
import type { MapSurface } from '../../src/components/map/surface';
import type { Settings } from '../../src/domain/settings';
import type { PaneName } from '../../src/navigation/routes';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Drops every pending timer, as the end of a process does. */
function restartTimers(now: number | Date) {
  jest.useFakeTimers({ now, doNotFake: ['nextTick'] });
}

// A Wednesday morning, in whichever time zone the tests run.
beforeEach(() => restartTimers(new Date(2027, 4, 12, 9, 14)));

afterEach(async () => {
  await cleanupAsync();
  jest.clearAllTimers();
});

interface Opening {
  phone?: TestPhone;
  conditions?: Partial<PhoneConditions>;
  rider?: TestRider;
  settings?: Partial<Settings>;
  MapSurface?: MapSurface;
}

/** Opens the real App over real SQL. Hand an open app back in to kill it and open it again. */
export async function openApp({ MapSurface = PlainSurface, ...opening }: Opening = {}) {
  await cleanupAsync();
  restartTimers(Date.now());
  const phone = opening.phone ?? (await createTestPhone(opening.conditions));
  const rider = opening.rider ?? createTestRider();
  const services = createServices(phone.newProcess());
  if (opening.settings) await services.settings.update(opening.settings);
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <App services={services} MapSurface={MapSurface} />
    </SafeAreaProvider>,
  );
  await settle();

  /** Rides a leg as the clock runs. Larger batches make a long ride quicker to test. */
  async function ride(leg: Leg, fixesPerBatch = 1) {
    const fixes = rider.ride(leg, Date.now());
    await act(async () => {
      while (fixes.length > 0) {
        const batch = fixes.splice(0, fixesPerBatch);
        jest.advanceTimersByTime(batch.length * 1000);
        await phone.deliver(batch);
      }
    });
    await settle();
  }

  return { phone, rider, services, MapSurface, ride };
}

/** Lets time pass, and the screen catch up. */
export async function wait(ms: number) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Lets queries and the renders that they cause finish, in next to no time. */
export async function settle() {
  for (let round = 0; round < 4; round++) await wait(1);
}

export async function tap(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
  await settle();
}

export async function typeInto(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export function showPane(name: PaneName) {
  return tap(name, 'tab');
}

/** Jest lays nothing out, so this gives a size to every view that asks for its own. */
export async function layOut(width = 358, height = 600) {
  const views = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && node.props.onLayout,
  );
  await act(async () => {
    const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width, height } } };
    views.forEach((view) => view.props.onLayout(event));
  });
  await settle();
}
