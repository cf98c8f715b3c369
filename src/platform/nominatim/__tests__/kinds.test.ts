import { kindOfTag } from '../kinds';

test('a bike rack is not a bike shop', () => {
  expect(kindOfTag('shop', 'bicycle')).toBe('bike-shop');
  expect(kindOfTag('amenity', 'bicycle_parking')).toBeUndefined();
});
