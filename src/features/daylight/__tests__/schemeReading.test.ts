import { schemeReadingOf } from '../schemeReading';

const AUTO = { colorMode: 'auto', daylight: null, isPhoneDark: false } as const;

test('with no position yet, the phone’s own scheme applies', () => {
  expect(schemeReadingOf(AUTO).scheme).toBe('day');
  expect(schemeReadingOf({ ...AUTO, isPhoneDark: true }).scheme).toBe('night');
});

test('the sun overrides the phone’s scheme, and says when it next changes', () => {
  const daylight = { isDay: true, changeEpochMs: +new Date(2027, 4, 9, 20, 41) };
  expect(schemeReadingOf({ ...AUTO, daylight, isPhoneDark: true })).toEqual({
    scheme: 'day',
    outlook: 'Night colours from 20:41',
  });
});

test.each(['day', 'night'] as const)('fixed %s overrides the sun and the phone', (colorMode) => {
  const daylight = { isDay: colorMode !== 'day', changeEpochMs: null };
  const isPhoneDark = colorMode === 'day';
  expect(schemeReadingOf({ colorMode, daylight, isPhoneDark }).scheme).toBe(colorMode);
});
