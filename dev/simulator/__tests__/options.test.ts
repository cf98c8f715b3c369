import { readOptions, takeSettings } from '../options';

test('an address without parameters gives the town ride with sample data', () => {
  expect(readOptions(new URLSearchParams())).toMatchObject({
    ride: 'town',
    rate: '1',
    permission: 'ask',
    data: 'sample',
  });
});

test('a mistyped choice is refused with the choices on offer', () => {
  expect(() => readOptions(new URLSearchParams('rate=5'))).toThrow('Use one of: 1, 10, 60');
});

test('settings take their own types and leave the address', () => {
  const params = new URLSearchParams(
    'ride=km&set.units=imperial&set.mainFontPt=72&set.speedBeep=true&set.tracking=0',
  );
  expect(takeSettings(params)).toEqual({
    units: 'imperial',
    mainFontPt: 72,
    speedBeep: true,
    tracking: false,
  });
  expect(params.toString()).toBe('ride=km');
});

test.each(['set.colour=night', 'set.mainFontPt=big', 'set.tracking=maybe'])(
  '%s is refused',
  (query) => {
    expect(() => takeSettings(new URLSearchParams(query))).toThrow(query);
  },
);
