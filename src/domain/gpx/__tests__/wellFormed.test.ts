import fc from 'fast-check';
import { XMLValidator } from 'fast-xml-parser';
import { isWellFormedXml } from '../wellFormed';

const point = fc.constantFrom(
  '<trkpt lat="5#.1" lon="-#"><ele>#</ele><time>202#-05-09T07:14:05Z</time></trkpt>',
  '<wpt lat="#" lon="#"/>',
  `<rtept lat='1' lon="#"><name>&#38;<![CDATA[<a b="#">#</a>]]></name></rtept>`,
);
const damage = fc
  .tuple(fc.nat(), fc.nat(2), fc.constantFrom('', '<', '>', '&', '"', '/', '=', ' ', '1', 'x'))
  .map(([where, length, wrong]) => (text: string) => {
    const index = where % text.length;
    return text.slice(0, index) + wrong + text.slice(index + length);
  });

it('gives the verdict of validating every point, whether one is damaged or all', () => {
  const damaged = fc.constantFrom(0, 1, 2, 3, 4, 5, 'all');
  fc.assert(
    fc.property(point, damage, damaged, (template, spoil, which) => {
      const points = Array.from({ length: 6 }, (_, index) => {
        const sound = template.replace(/#(?!38)/g, String(index));
        return which === 'all' || which === index ? spoil(sound) : sound;
      });
      const xml = `<gpx>${points.join('')}</gpx>`;
      expect(isWellFormedXml(xml)).toBe(XMLValidator.validate(xml) === true);
    }),
    { seed: 7, numRuns: 2000 },
  );
});
