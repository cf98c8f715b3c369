import { screen } from '@testing-library/react-native';
import { createTestPhone } from '../dev/rig/testPhone';
import { layOut, openApp, showPane, tap } from './support/openApp';

test('the app opens on Computer, and the tab bar reaches every pane', async () => {
  await openApp();
  await layOut();
  expect(screen.getByRole('tab', { name: 'Computer' })).toBeSelected();
  for (const name of ['Map', 'Trends', 'Calories', 'Tracks'] as const) {
    await showPane(name);
    expect(screen.getByRole('tab', { name })).toBeSelected();
  }
});

test('a database that will not open is explained, left alone, and can be tried again', async () => {
  const first = await openApp({ settings: { weightKg: 81 } });
  first.phone.beforeStatement = () => Promise.reject(new Error('disk I/O error'));
  const { phone, services } = await openApp(first);
  expect(screen.getByText('Your rides could not be opened')).toBeVisible();

  phone.beforeStatement = () => undefined;
  await tap('Try again');
  expect(screen.getByRole('tab', { name: 'Computer' })).toBeSelected();
  expect(services.settings.store.getState().weightKg).toBe(81);
});

test('a database from a newer version is refused untouched', async () => {
  const phone = await createTestPhone();
  await phone.sql.exec('CREATE TABLE future (x); PRAGMA user_version = 99');
  const before = phone.disk.export();
  await openApp({ phone });
  expect(screen.getByText('Update Velotrend to open your rides')).toBeVisible();
  expect(phone.disk.export()).toEqual(before);
});

test('a screen that crashes says so, while the ride goes on recording', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const { ride } = await openApp({
    MapSurface() {
      throw new Error('Broken map');
    },
  });
  await tap('Start');
  await showPane('Map');
  expect(screen.getByText('This screen stopped working')).toBeVisible();
  await ride({ seconds: 21, kmh: 18 });
  await showPane('Computer');
  expect(screen.getByLabelText('Distance 0.10 kilometres')).toBeVisible();
  logged.mockRestore();
});
