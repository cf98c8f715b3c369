import { act, screen } from '@testing-library/react-native';
import type { TestPhone } from '../dev/rig/testPhone';
import { openApp, settle, tap, wait } from './support/openApp';

const start = () => screen.getByRole('button', { name: 'Start' });

async function setInFront(phone: TestPhone, isInFront: boolean) {
  await act(async () => phone.setInFront(isInFront));
  await settle();
}

test('acceptance 1: denying location shows the banner and disables Start', async () => {
  const { phone } = await openApp({ conditions: { access: 'unasked', answer: 'denied' } });
  expect(screen.getByText('Location needed to record')).toBeVisible();
  expect(start()).toBeDisabled();

  await tap('Open settings');
  expect(phone.settingsOpenedFor).toEqual(['denied']);
  await setInFront(phone, false);
  phone.access = 'granted';
  await setInFront(phone, true);
  expect(screen.queryByText('Location needed to record')).toBeNull();
  expect(start()).toBeEnabled();
});

test('allowing location on first start enables Start', async () => {
  await openApp({ conditions: { access: 'unasked', answer: 'granted' } });
  expect(start()).toBeEnabled();
});

test.each([
  ['approximate', 'Precise location needed'],
  ['switched-off', 'Location is switched off'],
] as const)('%s location has its own explanation and remedy', async (access, title) => {
  const { phone } = await openApp({ conditions: { access } });
  expect(screen.getByText(title)).toBeVisible();
  expect(start()).toBeDisabled();
  await tap('Open settings');
  expect(phone.settingsOpenedFor).toEqual([access]);
});

test('30 s of 2,000 m fixes are explained, until a good one comes', async () => {
  const { ride } = await openApp();
  for (let second = 0; second < 30; second += 2)
    await ride({ seconds: 2, kmh: 0, accuracyM: 2000 });
  expect(screen.getByText('GPS is too weak to use')).toBeVisible();
  expect(screen.getByText('Move to where the phone can see the sky.')).toBeVisible();
  await ride({ seconds: 2, kmh: 0 });
  expect(screen.queryByText('GPS is too weak to use')).toBeNull();
});

test('location switched off mid-ride is explained, and recording carries on when it returns', async () => {
  const { phone, ride } = await openApp();
  await tap('Start');
  await ride({ seconds: 21, kmh: 18 });
  phone.access = 'switched-off';
  phone.locationMode = 'off';
  await wait(10_000);
  expect(screen.getByText('Location is switched off')).toBeVisible();

  phone.access = 'granted';
  await wait(3000);
  expect(phone.locationMode).toBe('ride');
  await ride({ seconds: 20, kmh: 18 });
  expect(screen.getByLabelText('Distance 0.20 kilometres')).toBeVisible();
});

test('location that lapsed while the rider was in the quick settings is started again', async () => {
  const { phone, ride } = await openApp();
  await tap('Start');
  await ride({ seconds: 5, kmh: 18 });
  phone.locationMode = 'off';
  await setInFront(phone, true);
  await wait(8000);
  expect(phone.locationMode).toBe('ride');
});

test('a refusal to start location is shown, and tried again', async () => {
  const { phone } = await openApp();
  phone.refusesLocation = true;
  await tap('Start');
  expect(screen.getByText('Location would not start')).toBeVisible();
  phone.refusesLocation = false;
  await wait(3000);
  expect(phone.locationMode).toBe('ride');
  expect(screen.queryByText('Location would not start')).toBeNull();
});

test('location runs only in front or during a ride, and the screen stays on while recording', async () => {
  const { phone, ride } = await openApp();
  expect(phone).toMatchObject({ locationMode: 'display', isScreenKeptOn: false });
  await setInFront(phone, false);
  expect(phone.locationMode).toBe('off');

  await setInFront(phone, true);
  await tap('Start');
  expect(phone).toMatchObject({ locationMode: 'ride', isScreenKeptOn: true });
  await ride({ seconds: 5, kmh: 18 });
  await tap('Pause');
  await setInFront(phone, false);
  expect(phone).toMatchObject({ locationMode: 'ride', isScreenKeptOn: false });

  await setInFront(phone, true);
  await tap('Stop');
  await tap('Save ride');
  expect(phone.locationMode).toBe('display');
});

test('a long silence in the background brings battery advice, and one in front does not', async () => {
  const { phone, ride } = await openApp();
  await tap('Start');
  await ride({ seconds: 10, kmh: 18 });
  await wait(360_000);
  await ride({ seconds: 10, kmh: 18 });
  await setInFront(phone, false);
  await ride({ seconds: 600, kmh: 18 }, 300);
  await setInFront(phone, true);
  expect(screen.queryByText(/Battery saver/)).toBeNull();

  await setInFront(phone, false);
  await wait(360_000);
  await ride({ seconds: 10, kmh: 18 });
  await setInFront(phone, true);
  expect(screen.getByText('No position for 6 minutes in the background')).toBeVisible();
  await tap('Dismiss');
  expect(screen.queryByText(/Battery saver/)).toBeNull();
});
