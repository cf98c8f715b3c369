import { fireEvent, screen, within } from '@testing-library/react-native';
import { layOut, openApp, showPane, tap, typeInto, wait } from './support/openApp';

async function type(button: RegExp, field: string, text: string) {
  await tap(button);
  await typeInto(field, text);
  await tap('Save');
}

test('acceptance 11: a main font of 60 pt redraws the tiles at once, and leaves the trend font alone', async () => {
  await openApp();
  const distance = () => within(screen.getByLabelText(/^Distance /)).getByText('0.00');
  expect(distance()).toHaveStyle({ fontSize: 34 });
  await tap('Options');
  await type(/^Main font size/, 'Main font size in pt', '60');
  await tap('Night', 'radio');
  expect(screen.getByText('8.42')).toHaveStyle({ fontSize: 60 });
  expect(screen.getByText('5 min')).toHaveStyle({ fontSize: 12 });
  expect(screen.getByLabelText('Trend font size, 12 pt')).toBeVisible();
  await tap('Back');
  await layOut();
  expect(distance()).toHaveStyle({ fontSize: 60 });
});

test('every option is remembered after the app is killed', async () => {
  const app = await openApp();
  await tap('Options');
  for (const name of ['Speed beep', 'Elevation beep', 'Tracking', 'Show search']) {
    await tap(name, 'switch');
  }
  await tap('Decrease threshold window');
  await tap('Increase main font size');
  await tap('Decrease trend font size');
  await tap('Increase line width');
  await tap('Day', 'radio');
  await tap('Imperial', 'radio');
  await type(/^Rider weight/, 'Rider weight in kg', '72,5');
  await type(/Search server/, 'Server address', 'places.example.org');

  const { services } = await openApp(app);
  expect(services.settings.store.getState()).toMatchObject({
    speedBeep: true,
    elevBeep: true,
    tracking: false,
    showSearch: false,
    thresholdWindowS: 55,
    mainFontPt: 35,
    trendFontPt: 11,
    lineWidthPx: 5,
    colorMode: 'day',
    units: 'imperial',
    weightKg: 72.5,
    searchServer: 'https://places.example.org',
  });
});

test('turning a beep on plays its sample, and turning it off is silent', async () => {
  const { phone } = await openApp();
  await tap('Options');
  await tap('Speed beep', 'switch');
  await tap('Speed beep', 'switch');
  await tap('Elevation beep', 'switch');
  expect(phone.beeps.map(({ measure }) => measure)).toEqual(['speed', 'elevation']);

  phone.isSpeakerBroken = true;
  await tap('Speed beep', 'switch');
  expect(screen.getByRole('switch', { name: 'Speed beep' })).toBeChecked();
});

test('a held stepper gets from 34 to 60 pt in under two seconds, and stops when let go', async () => {
  const { services } = await openApp();
  await tap('Options');
  const increase = screen.getByRole('button', { name: 'Increase main font size' });
  fireEvent(increase, 'longPress');
  await wait(1250);
  fireEvent(increase, 'pressOut');
  await wait(1000);
  expect(screen.getByLabelText('Main font size, 60 pt')).toBeVisible();

  fireEvent(increase, 'longPress');
  await wait(3000);
  expect(increase).toBeDisabled();
  await tap('Decrease main font size');
  await wait(1000);
  expect(services.settings.store.getState().mainFontPt).toBe(71);
});

test('a value out of range names the range, and the old one stays', async () => {
  await openApp();
  await tap('Options');
  await type(/^Rider weight/, 'Rider weight in kg', '250');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 30 to 200 kg');
  expect(screen.getByLabelText('Rider weight in kg')).toHaveDisplayValue('250');
  await tap('Close');
  expect(screen.getByLabelText('Rider weight, 70 kg')).toBeVisible();
});

test('imperial units apply mid-ride, with pounds beside the weight', async () => {
  const { ride } = await openApp();
  await tap('Start');
  await ride({ seconds: 181, kmh: 32.187 });
  await tap('Options');
  expect(screen.queryByText('154 lb')).toBeNull();
  await tap('Imperial', 'radio');
  expect(screen.getByText('154 lb')).toBeVisible();
  await tap('Back');
  expect(screen.getByLabelText(/^Speed 20.0 miles per hour/)).toBeVisible();
  expect(screen.getByLabelText('Distance 1.00 miles')).toBeVisible();
  expect(screen.getByLabelText(/^Elevation 328 feet/)).toBeVisible();
});

test('a bad search server is refused, and an empty one brings back the default', async () => {
  const { services } = await openApp({ settings: { searchServer: 'https://places.example.org' } });
  await tap('Options');
  await type(/Search server/, 'Server address', 'http://places.example.org');
  expect(screen.getByRole('alert')).toHaveTextContent('The address must use https://');
  await typeInto('Server address', '');
  await tap('Save');
  expect(services.settings.store.getState().searchServer).toBeNull();
  expect(screen.getByText('nominatim.openstreetmap.org')).toBeVisible();
});

test('About gives the version, the credits and what leaves the phone', async () => {
  await openApp();
  await tap('Options');
  expect(screen.getByText('Version 9.9.9')).toBeVisible();
  await tap('Credits');
  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeVisible();
  await tap('Close');
  await tap('What leaves the phone');
  expect(screen.getByText(/go to the search server/)).toBeVisible();
});

test('Options is within two taps of every pane', async () => {
  await openApp();
  for (const pane of ['Computer', 'Map', 'Trends', 'Calories', 'Tracks'] as const) {
    await showPane(pane);
    if (pane === 'Map') await tap('Map menu');
    if (pane === 'Tracks') await showPane('Computer');
    await tap('Options');
    expect(screen.getByRole('switch', { name: 'Speed beep' })).toBeVisible();
    await tap('Back');
  }
});
