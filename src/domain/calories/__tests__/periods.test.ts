import fc from 'fast-check';
import { inTimeZone } from '../../../../dev/rig/timeZone';
import { localHourStartMs } from '../../ride/calories';
import { slotsOf, type Slot, type Span } from '../periods';

const HOUR_MS = 3_600_000;

const slotsAt = (span: Span, now: string, stepsBack = 0) =>
  slotsOf({ span, stepsBack }, Date.parse(now));
const startOf = (slot?: Slot) => new Date(slot?.startEpochMs ?? NaN).toISOString().slice(0, 16);
const hoursIn = (slot: Slot) => (slot.endEpochMs - slot.startEpochMs) / HOUR_MS;

test('in Paris, 23:10 UTC on New Year’s Eve is already January', () =>
  inTimeZone('Europe/Paris', () => {
    expect(startOf(slotsAt('month', '2024-12-31T23:10Z')[0])).toBe('2024-12-31T23:00');
  }));

test('in Kolkata, hours and days begin at half past by UTC', () =>
  inTimeZone('Asia/Kolkata', () => {
    expect(startOf(slotsAt('hours', '2027-05-12T04:10Z').at(-1))).toBe('2027-05-12T03:30');
    expect(startOf(slotsAt('week', '2027-05-12T04:10Z')[0])).toBe('2027-05-09T18:30');
  }));

test('the hour that Berlin repeats has two bars', () =>
  inTimeZone('Europe/Berlin', () => {
    const hours = slotsAt('hours', '2026-10-25T02:10Z').slice(-4);
    expect(hours.map((slot) => new Date(slot.startEpochMs).getHours())).toEqual([1, 2, 2, 3]);
  }));

test('stepping back from the 31st skips no short month', () =>
  inTimeZone('Europe/Paris', () => {
    const lengths = [0, 1, 2, 13].map((back) => slotsAt('month', '2028-03-31T10:00Z', back).length);
    expect(lengths).toEqual([31, 29, 31, 28]);
  }));

// The last three cities change their clocks at midnight, so that it is missing or comes twice.
describe.each([
  ['Europe/Paris', '2026-03-29T01:00Z', [24, 23]],
  ['Europe/Berlin', '2026-10-25T01:00Z', [24, 25]],
  ['Asia/Kolkata', '2026-05-30T18:30Z', [24, 24]],
  ['Australia/Lord_Howe', '2024-10-05T15:30Z', [24, 23.5]],
  ['Australia/Lord_Howe', '2024-04-06T15:00Z', [24, 24.5]],
  ['America/Santiago', '2024-09-08T04:00Z', [24, 23]],
  ['America/Santiago', '2024-04-07T03:00Z', [25, 24]],
  ['America/Havana', '2020-11-01T05:00Z', [24, 25]],
  ['America/Asuncion', '2023-10-01T04:00Z', [24, 23]],
])('in %s around %s', (zone, change, weekendHours) => {
  const near = (hours: number) =>
    fc
      .integer({ min: -4 * hours, max: 4 * hours })
      .map((quarters) => Date.parse(change) + (quarters * HOUR_MS) / 4);

  test('the days of that week have their true lengths', () =>
    inTimeZone(zone, () => {
      expect(slotsAt('week', change).map(hoursIn)).toEqual([24, 24, 24, 24, 24, ...weekendHours]);
    }));

  test('weeks and months are whole local days, and each follows on from the last', () =>
    inTimeZone(zone, () => {
      const spans = fc.constantFrom<Span>('week', 'month');
      const tiles = fc.property(near(1500), spans, (nowMs, span) => {
        const present = slotsOf({ span, stepsBack: 0 }, nowMs);
        const days = [...slotsOf({ span, stepsBack: 1 }, nowMs), ...present];
        const starts = days.map((day) => day.startEpochMs);
        const dateAt = (epochMs: number) => new Date(epochMs).getDate();
        const first = new Date(present[0]?.startEpochMs ?? NaN);
        expect(span === 'week' ? first.getDay() : first.getDate()).toBe(1);
        expect(days.slice(0, -1).map((day) => day.endEpochMs)).toEqual(starts.slice(1));
        expect(starts.filter((startMs) => dateAt(startMs - 1) === dateAt(startMs))).toEqual([]);
      });
      fc.assert(tiles, { seed: 8, numRuns: 60 });
    }));

  test('what is burned now lands in the present hour and day', () =>
    inTimeZone(zone, () => {
      const spans = fc.constantFrom<Span>('hours', 'week', 'month');
      const lands = fc.property(near(3), spans, (nowMs, span) => {
        const slots = slotsOf({ span, stepsBack: 0 }, nowMs);
        const holding = (epochMs: number) =>
          slots.filter((slot) => slot.startEpochMs <= epochMs && epochMs < slot.endEpochMs);
        expect(holding(nowMs)).toHaveLength(1);
        expect(holding(localHourStartMs(nowMs))).toEqual(holding(nowMs));
        if (span === 'hours') expect(slots.filter((slot) => hoursIn(slot) > 0)).toHaveLength(24);
      });
      fc.assert(lands, { seed: 8 });
    }));
});
