import { act, fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-gifted-charts';
import { storeRoute } from '../dev/rig/storeRoute';
import type { TestPhone } from '../dev/rig/testPhone';
import { inTimeZone } from '../dev/rig/timeZone';
import { layOut, openApp, settle, showPane, tap, wait } from './support/openApp';

const localHour = (month: number, day: number, hour: number) =>
  new Date(2027, month - 1, day, hour).toISOString();

// The tests begin on Wednesday 12 May at 09:14.
const HISTORY = [
  `${localHour(4, 30, 23)},150.00,ride-a`,
  `${localHour(5, 9, 23)},700.00,ride-b`,
  `${localHour(5, 10, 0)},300.00,ride-b`,
  `${localHour(5, 11, 9)},40.00,ride-c`,
  `${localHour(5, 11, 10)},500.00,ride-c`,
  `${localHour(5, 11, 10)},60.00,ride-d`,
];

const linesIn = (phone: TestPhone) => phone.files.folder.get('calories.txt')?.match(/.+/g) ?? [];
const kcalIn = (line = '') => Number(line.split(',')[1]);
const chart = () => screen.getByLabelText('Calorie chart');

function totalOf(period: string) {
  const label = screen.getByLabelText(new RegExp(`^${period}, `)).props['aria-label'];
  return Number(label.slice(period.length).replace(/\D/g, ''));
}

async function showCalories() {
  await showPane('Calories');
  await layOut();
}

async function importLines(phone: TestPhone, lines: string[]) {
  phone.files.offer('old phone.txt', lines.join('\n'));
  await tap('Import calorie text');
}

async function openWithHistory() {
  const app = await openApp();
  await showCalories();
  await importLines(app.phone, HISTORY);
  return app;
}

async function saveRide() {
  await tap('Stop');
  await tap('Save ride');
}

describe('the pane', () => {
  test('acceptance 10: 30 minutes at 20 km/h and 70 kg show as 294 kcal in the present hour', async () => {
    const { ride } = await openApp();
    await tap('Start');
    await ride({ seconds: 1800, kmh: 20 }, 300);
    await saveRide();
    await showCalories();
    const total = totalOf('Last 24 hours');
    expect(Math.abs(total - 294)).toBeLessThanOrEqual(5);
    expect(chart()).toHaveAccessibilityValue({ text: `Wed 09:00, ${total} kilocalories` });
  });

  test('the ride in progress counts as it goes, at the weight of the moment', async () => {
    const { ride, services } = await openApp();
    await tap('Start');
    await showCalories();
    await ride({ seconds: 61, kmh: 20 });
    expect(totalOf('Last 24 hours')).toBe(10);
    await act(() => services.settings.update({ weightKg: 140 }));
    await ride({ seconds: 60, kmh: 20 });
    expect(totalOf('Last 24 hours')).toBe(29);
  });

  test('with no data every view has zero bars and says so, and nothing is exported', async () => {
    const { phone } = await openApp();
    await showCalories();
    for (const [view, barCount] of Object.entries({ '24 hours': 24, Week: 7, Month: 31 })) {
      await tap(view, 'radio');
      expect(screen.getByText('No calories recorded')).toBeVisible();
      expect(screen.UNSAFE_getByType(BarChart).props.data).toHaveLength(barCount);
    }
    await tap('Export calorie text');
    expect(screen.getByText('Nothing to export yet')).toBeOnTheScreen();
    expect(phone.files.shared).toEqual([]);
  });

  test('a week averages over the days so far, and steps back as far as the records go', async () => {
    await openWithHistory();
    await tap('Week', 'radio');
    expect(totalOf('10 – 16 May')).toBe(900);
    expect(screen.getByLabelText('Daily avg 300 kilocalories')).toBeVisible();
    expect(screen.getByLabelText('Best day 600 kilocalories')).toBeVisible();
    expect(screen.getByLabelText('Ride days 2')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Next week' })).toBeDisabled();

    await tap('Previous week');
    await tap('Previous week');
    expect(totalOf('26 Apr – 2 May')).toBe(150);
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
    await tap('Next week');
    expect(totalOf('3 – 9 May')).toBe(700);

    await tap('Month', 'radio');
    expect(totalOf('May 2027')).toBe(1600);
    await tap('Previous month');
    expect(totalOf('April 2027')).toBe(150);
    expect(screen.getByLabelText('Daily avg 5 kilocalories')).toBeVisible();
  });

  test('a tap on a bar, or a screen reader’s step, gives its value', async () => {
    await openWithHistory();
    await tap('Week', 'radio');
    fireEvent(chart(), 'responderRelease', { nativeEvent: { locationX: 60 } });
    expect(chart()).toHaveAccessibilityValue({ text: 'Mon 10 May, 300 kilocalories' });
    fireEvent(chart(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    expect(chart()).toHaveAccessibilityValue({ text: 'Tue 11 May, 600 kilocalories' });
  });

  test('the last 24 hours move on with the clock', async () => {
    await openWithHistory();
    expect(totalOf('Last 24 hours')).toBe(560);
    jest.setSystemTime(new Date(2027, 4, 12, 10));
    await wait(1000);
    await settle();
    expect(totalOf('Last 24 hours')).toBe(0);
  });
});

describe('local time', () => {
  test('a ride in Paris at 23:10 UTC on New Year’s Eve is counted in January', () =>
    inTimeZone('Europe/Paris', async () => {
      jest.setSystemTime(new Date('2024-12-31T23:10Z'));
      const { ride } = await openApp();
      await tap('Start');
      await ride({ seconds: 301, kmh: 20 }, 100);
      await showCalories();
      await tap('Month', 'radio');
      expect(totalOf('January 2025')).toBe(49);
      expect(chart()).toHaveAccessibilityValue({ text: 'Wed 1 Jan, 49 kilocalories' });
    }));

  test.each([
    ['Europe/Berlin', '2026-10-25T00:30Z', '2026-10-25T00:00', '2026-10-25T01:00'],
    ['Asia/Kolkata', '2026-10-25T18:00Z', '2026-10-25T17:30', '2026-10-25T18:30'],
  ])('an hour in %s from %s is 1:00:00, and two records of 294 kcal', (zone, start, ...hours) =>
    inTimeZone(zone, async () => {
      jest.setSystemTime(new Date(start));
      const { ride, phone } = await openApp();
      await tap('Start');
      await ride({ seconds: 3600, kmh: 20 }, 600);
      await saveRide();
      expect(screen.getByLabelText(/ 1 hour 0 minutes 0 seconds$/)).toBeVisible();
      expect(linesIn(phone).map((line) => line.slice(0, 16))).toEqual(hours);
      linesIn(phone).forEach((line) => expect(Math.abs(kcalIn(line) - 294)).toBeLessThan(1));
    }),
  );
});

describe('the text file', () => {
  test('it is rewritten on an import, a save and a delete', async () => {
    const { phone, ride, services } = await openWithHistory();
    expect(linesIn(phone)).toEqual(HISTORY);

    await showPane('Computer');
    await tap('Start');
    await ride({ seconds: 61, kmh: 20 }, 20);
    await saveRide();
    const [hourStart, , trackId = ''] = linesIn(phone)[HISTORY.length]?.split(',') ?? [];
    expect(hourStart).toBe(localHour(5, 12, 9));

    await act(() => services.tracks.remove(trackId));
    await settle();
    expect(linesIn(phone)).toEqual(HISTORY);
    expect(phone.files.litter.size).toBe(0);
  });

  test('an export shares it, with the ride in progress', async () => {
    const { phone, ride } = await openApp();
    await tap('Start');
    await ride({ seconds: 61, kmh: 20 }, 20);
    await showCalories();
    await tap('Export calorie text');
    expect(phone.files.shared).toEqual([{ path: 'calories.txt', mimeType: 'text/plain' }]);
    expect(kcalIn(linesIn(phone)[0])).toBeCloseTo(9.8, 0);
  });

  test('where the app’s folder is private, it can be saved to another', async () => {
    const app = await openWithHistory();
    app.phone.files.saveCopy = jest.fn().mockResolvedValue('saved');
    await openApp(app);
    await showCalories();
    await tap('Save a copy to a folder');
    expect(app.phone.files.saveCopy).toHaveBeenCalledWith('calories.txt', 'text/plain');
    expect(screen.getByText('Calorie text saved')).toBeOnTheScreen();
  });

  test('a share sheet that does not open is not blamed on storage', async () => {
    const { phone } = await openWithHistory();
    phone.files.share = () => Promise.reject(new Error('Another share is in progress'));
    await tap('Export calorie text');
    expect(screen.getByText('The share sheet did not open')).toBeOnTheScreen();
  });

  test('it is left alone by an import of nothing new, and by deleting a route', async () => {
    const { phone, services } = await openWithHistory();
    const draft = jest.spyOn(phone.files, 'draft');
    await importLines(phone, HISTORY);
    const route = await storeRoute(services.database, 'River loop', []);
    await act(() => services.tracks.remove(route.id));
    await settle();
    expect(draft).not.toHaveBeenCalled();

    await importLines(phone, [`${localHour(5, 1, 8)},90.00,ride-e`]);
    expect(draft).toHaveBeenCalledTimes(1);
  });

  test('it comes back at launch if it has gone', async () => {
    const app = await openWithHistory();
    app.phone.files.folder.clear();
    await openApp(app);
    expect(linesIn(app.phone)).toEqual(HISTORY);
  });

  test('a rewrite that fails is reported, and leaves the old file whole', async () => {
    const { phone, services } = await openWithHistory();
    phone.isDiskFull = true;
    act(() => services.changes.announce('calories'));
    await settle();
    expect(screen.getByText('The calorie text file was not updated')).toBeOnTheScreen();
    await tap('Export calorie text');
    expect(screen.getByText('The file was not exported')).toBeOnTheScreen();
    expect(linesIn(phone)).toEqual(HISTORY);
    expect(phone.files.litter.size).toBe(0);
  });
});

describe('an import', () => {
  test('skips the same hour and track, however it is spelt, and gives the counts', async () => {
    const { phone } = await openApp();
    await showCalories();
    await importLines(phone, ['2027-05-09T07:00:00Z,100,ride-a']);
    await importLines(phone, [
      '2027-05-09 09:00+02:00;999,5;ride-a',
      '2027-05-09 09:00+02:00;20,5;ride-b',
      '2027-05-09T07:00Z;20,5;ride-b',
    ]);
    expect(screen.getByText('1 record added')).toBeOnTheScreen();
    expect(screen.getByText('2 duplicates skipped')).toBeOnTheScreen();
    expect(linesIn(phone).map(kcalIn)).toEqual([100, 20.5]);
  });

  test('with one bad line names it, and changes nothing', async () => {
    const { phone } = await openApp();
    await showCalories();
    await importLines(phone, [...HISTORY, '03/04/2027 10:00,90,ride-e']);
    expect(screen.getByText('File could not be read')).toBeVisible();
    expect(screen.getByText(/^Line 7: “03\/04\/2027 10:00” is an ambiguous date/)).toBeVisible();
    expect(await phone.sql.all('SELECT * FROM calorie_records')).toEqual([]);
    expect(phone.files.litter.size).toBe(0);

    // The rider then cancels the picker.
    await tap('Import calorie text');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('that storage refuses part of the way through keeps none of it', async () => {
    const { phone } = await openApp();
    await showCalories();
    let inserts = 0;
    phone.beforeStatement = (statement) => {
      if (statement.includes('INTO calorie_records') && ++inserts > 1) throw new Error('disk full');
    };
    await importLines(
      phone,
      Array.from({ length: 1500 }, (_, index) => `${localHour(5, 1, 9)},1,ride-${index}`),
    );
    expect(await screen.findByText('The change was not saved')).toBeVisible();
    expect(await phone.sql.all('SELECT * FROM calorie_records')).toEqual([]);
  });
});
