import fc from 'fast-check';
import { durationOf, formatNumber, formatWeight, quantityOf, withUnit } from '../format';

test.each([
  [1234.561, 2, '1,234.56'],
  [999.996, 2, '1,000.00'],
  [1234567, 0, '1,234,567'],
  [-12.3, 0, '−12'],
  [-0.2, 0, '0'],
])('%d to %i places reads %s', (value, decimals, text) => {
  expect(formatNumber(value, decimals)).toBe(text);
});

test('figures convert to the rider’s units', () => {
  expect(withUnit(quantityOf('speed', 10, 'metric'))).toBe('36.0 km/h');
  expect(withUnit(quantityOf('speed', 10, 'imperial'))).toBe('22.4 mph');
  expect(withUnit(quantityOf('distance', 1609.344, 'imperial'))).toBe('1.00 mi');
  expect(withUnit(quantityOf('elevation', 1000, 'imperial'))).toBe('3,281 ft');
  expect(formatWeight(70, 'imperial')).toBe('154 lb');
});

test('a duration reads back as the whole seconds that it holds', () => {
  const readsBack = fc.property(fc.nat(400_000), fc.nat(999), (seconds, ms) => {
    const { value } = durationOf(seconds + ms / 1000);
    expect(value).toMatch(/^(\d+:[0-5]\d|[1-5]?\d):[0-5]\d$/);
    expect(value.split(':').reduce((sum, part) => sum * 60 + Number(part), 0)).toBe(seconds);
  });
  fc.assert(readsBack, { seed: 3 });
});
