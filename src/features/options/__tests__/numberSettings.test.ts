import fc from 'fast-check';
import { SETTING_RANGES } from '../../../domain/settings';
import { readTypedNumber, stepFrom, type NumberSetting } from '../numberSettings';

const NAMES = Object.keys(SETTING_RANGES) as NumberSetting[];

test.each(['72,5', '72.5', ' 72,5 kg ', '72.54KG'])('%j is a weight of 72.5 kg', (typed) => {
  expect(readTypedNumber('weightKg', typed)).toEqual({ kind: 'accepted', value: 72.5 });
});

test.each(['', 'heavy', '29.99', '200.01', '-70', '1e2', '0x46', '7,2,5', '160 lb'])(
  '%j is refused as a weight, with the range',
  (typed) => {
    const reason = 'Enter a number from 30 to 200 kg';
    expect(readTypedNumber('weightKg', typed)).toEqual({ kind: 'refused', reason });
  },
);

test('a font size is a whole number', () => {
  const reason = 'Enter a whole number from 12 to 72 pt';
  expect(readTypedNumber('mainFontPt', '34.5')).toEqual({ kind: 'refused', reason });
});

test('a step from a typed value lands on the next round one', () => {
  expect([stepFrom('weightKg', 72.5, -1), stepFrom('weightKg', 72.5, 1)]).toEqual([72, 73]);
  expect(stepFrom('thresholdWindowS', 42, 1)).toBe(45);
});

test.each(NAMES)('%s takes exactly its range, by typing or by steps', (name) => {
  const { min, max } = SETTING_RANGES[name];
  const typing = fc.property(fc.integer({ min: min - 3, max: max + 3 }), (value) => {
    const kind = value >= min && value <= max ? 'accepted' : 'refused';
    expect(readTypedNumber(name, String(value)).kind).toBe(kind);
  });
  fc.assert(typing, { seed: 8, examples: [[min - 1], [min], [max], [max + 1]] });
  expect([stepFrom(name, min, -1), stepFrom(name, max, 1)]).toEqual([min, max]);
});
