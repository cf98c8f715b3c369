import { findStrays } from '../strays';

it("names stand-ins and test helpers, but not a package's own dev folder", () => {
  const strays = [
    '/dev/town/streets.ts',
    '/src/platform/__tests__/fake.ts',
    '/__integration__/a.ts',
  ];
  const shipped = ['/index.ts', '/src/platform/device.ts', '/node_modules/expo/dev/index.js'];
  expect(findStrays([...shipped, ...strays])).toEqual(strays);
});

it('reads Windows paths', () => {
  expect(findStrays(['/index.ts', '/dev\\index.tsx'])).toEqual(['/dev/index.tsx']);
});

it('refuses a list in a form that it does not know, rather than pass it', () => {
  expect(() => findStrays(['/home/app/index.ts', '/home/app/dev/index.tsx'])).toThrow('/index.ts');
});
