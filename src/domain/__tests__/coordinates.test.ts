import fc from 'fast-check';
import { formatCoordinates, parseCoordinates, readPosition } from '../coordinates';

const RUNS = { seed: 6, numRuns: 300 };

function expectAt(text: string, lat: number, lon: number) {
  expect(parseCoordinates(text)).toEqual({
    lat: expect.closeTo(lat, 4),
    lon: expect.closeTo(lon, 4),
  });
}

describe('reads 52°05′24″ N, 5°07′12″ E from', () => {
  test.each([
    '52.09, 5.12',
    '52.09,5.12',
    '52.09 , 5.12',
    '52.09;5.12',
    '52.09 / 5.12',
    '52.09 | 5.12',
    '52.09\r\n5.12',
    '+52.09 +5.12',
    '52.09, 5.12.',
    '[52.09, 5.12]',
    '"52.09, 5.12"',
    '“52.09, 5.12”',
    '"52.09","5.12"',
    '📍 52.09, 5.12',
    '@52.09,5.12,17z',
    '\u202a52.09,\u00a05.12\u202c',
    '５２．０９，５．１２',
    '٥٢٫٠٩، ٥٫١٢',
    '52,09 5,12',
    '52,09; 5,12',
    '52,09,5,12',
    '52.09° 5.12°',
    '52,09°, 5,12°',
    '52.09N 5.12E',
    '52.09N5.12E',
    'n52.09e5.12',
    'N 52.09° E 5.12°',
    'N: 52.09 E: 5.12',
    'N52.09 - E5.12',
    '52.09N-5.12E',
    'E5.12 N52.09',
    '52.09 north, 5.12 east',
    '52.09 degrees North and 5.12 degrees East',
    '52,09° Nord 5,12° Ost',
    '52°05′24″ с. ш. 5°07′12″ в. д.',
    '北緯52度05分24秒 東経5度07分12秒',
    `52°05'24"N 5°07'12"E`,
    `52°05'24"N5°07'12"E`,
    `N52°05'24" E5°07'12"`,
    `(52° 5' 24", 5° 7' 12")`,
    '52˚05´24´´N 5˚07´12´´E',
    `52*05'24"N 5*07'12"E`,
    `52o05'24"N 5o07'12"E`,
    `52 deg 5' 24.00" N, 5 deg 7' 12.00" E`,
    '52d05m24sN 5d07m12sE',
    '52d 05m 24s N, 5d 07m 12s E',
    '52:05:24N 5:07:12E',
    '52-05-24N 005-07-12E',
    '52 05 24, 5 07 12',
    '52 05 24.0 5 07 12.0',
    'N 52° 05.400 E 005° 07.200',
    '52 05.400 5 07.200',
    `52°05,4' N 5°07,2' E`,
    `52°05'.4N 005°07'.2E`,
    '520524N 0050712E',
    '5205.400,N,00507.200,E',
    '+52.09+005.12/',
    'Latitude: 52.09 Longitude: 5.12',
    'Lat. 52,09 Long. 5,12',
    'lon 5.12 lat 52.09',
    'lat=52.09&lng=5.12',
    '52.09 lat, 5.12 lon',
    `Latitude: 52° 5' 24" N, Longitude: 5° 7' 12" E`,
    'Breitengrad: 52,09 Längengrad: 5,12',
    'Lat/Long: 52.09, 5.12',
    'lon, lat = 5.12, 52.09',
    'GPS: 52.09, 5.12',
    'GPS coordinates 52.09 5.12',
    'Meet here: 52.0900, 5.1200',
    'Dropped pin\n52.09, 5.12',
    'St John’s Bridge (52.0900, 5.1200)',
    '52.0900, 5.1200 (Old Bridge)',
    '52.09, 5.12 (WGS84)',
    '52.09, 5.12 ±5m',
    '52.09, 5.12\nAccuracy: 5 m',
    '52.09 N, 5.12 E, 35 m',
    'lat: 52.09, lon: 5.12, alt: 35',
    '52°05′24″N 5°07′12″E\ufeff / \ufeff52.09°N 5.12°E\ufeff / 52.09; 5.12',
    'https://maps.google.com/?z=12&amp;q=52.09,5.12',
    'https://www.google.com/maps/dir/Gouda/Bridge/@52,4.9,9z/data=!4m8!1m2!1d4.7!2d52.01!1m2!1d5.12!2d52.09',
    'LatLng(52.09, 5.12)',
    '{"lng": 5.12, "lat": 52.09}',
    '{"lat":"52.09","lon":"5.12"}',
    '<wpt lat="52.09" lon="5.12">',
    '{"type": "Point", "coordinates": [5.12, 52.09]}',
    'POINT(5.12 52.09)',
    'geo:52.09,5.12,14;crs=wgs84;u=30',
    'GEO:52.09,5.12?q=Bridge',
    'geo:50,4?q=52.09,5.12(Old%20Bridge)',
    'https://www.google.com/maps/place/Bridge/@52.1,5.2,15z/data=!4m6!3m5!1s0x0:0x1!8m2!3d52.09!4d5.12!16s',
    "https://www.google.nl/maps/place/52%C2%B005'24.0%22N+5%C2%B007'12.0%22E/@52.1,5.2,15z",
    'https://www.google.com/maps/search/52.09,+5.12?entry=tts',
    'https://www.google.com/maps/dir/51.5,4.5/52.09,5.12/@51.8,4.8,9z',
    'https://www.google.com/maps/dir/?api=1&origin=51.5,4.5&destination=52.09%2C5.12',
    'https://maps.google.com/maps?ll=52.1,5.2&q=loc:52.09+5.12',
    'https://maps.google.com/?q=Caf%E9@52.09,5.12',
    'maps.google.com/?q=52.09, 5.12',
    'See you at https://maps.google.com/?q=52.09,5.12.',
    'google.navigation:q=52.09,5.12&mode=b',
    'https://www.openstreetmap.org/?mlon=5.12&mlat=52.09#map=12/52.1/5.2',
    'https://www.openstreetmap.org/directions?route=51.5%2C4.5%3B52.09%2C5.12#map=9/51.8/4.8',
    'https://www.cyclosm.org/#map=14/52.09/5.12/cyclosm',
    'https://osmand.net/map?pin=52.09,5.12#12/52.1/5.2',
    'https://maps.apple.com/place?address=1%20Weir%20Lane&coordinate=52.09,5.12&name=Pin',
    'https://www.bing.com/maps?cp=52.1~5.2&sp=point.52.09_5.12_Bridge',
    'https://www.bing.com/maps?cp=52.09%7E5.12&lvl=16',
    'https://waze.com/ul?ll=52.09%2C5.12&navigate=yes',
    'https://www.waze.com/live-map/directions?to=ll.52.09%2C5.12',
    'https://share.here.com/l/52.09,5.12,Bridge',
    'https://www.komoot.com/plan/@52.09,5.12,14z',
    'https://yandex.com/maps/?ll=5.2%2C52.1&pt=5.12,52.09&z=12',
    'https://en.mapy.cz/turisticka?x=5.12&y=52.09&z=15',
    'https://geohack.toolforge.org/geohack.php?pagename=Bridge&params=52_05_24_N_5_07_12_E_type:landmark',
    'https://example.org/map?lon=5.12&lat=52.09',
    '52.09, 5.12 https://maps.app.goo.gl/AbCd',
  ])('%s', (text) => expectAt(text, 52.09, 5.12));
});

describe('keeps south and west in', () => {
  test.each([
    '-0.51, -70.25',
    '–0.51 —70.25',
    '－0.51，‐70.25',
    '-0,51,-70,25',
    '-.51, -70.25',
    '0.51S 70.25W',
    '-0.51 S, -70.25 W',
    '70.25 oeste, 0.51 sur',
    `-0°30'36", -70°15'00"`,
    'S00 30.6 W070 15.0',
    '0d30m36sS 70d15m0sW',
    'lat -0.51 lon -70.25',
    'South: 0.510, West: 70.250',
  ])('%s', (text) => expectAt(text, -0.51, -70.25));
});

test.each([
  ['47, 8', 47, 8],
  ['47,-8', 47, -8],
  ['47N 8W', 47, -8],
  ['N47° E8°', 47, 8],
  ['geo:47,8', 47, 8],
  ['-90.0, 180.0', -90, 180],
  ['-0.0, -0.0', 0, 0],
])('reads whole degrees and the edges of the map: %s', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({ lat, lon });
});

describe('never guesses at', () => {
  test.each([
    '52,09',
    '52,09°',
    '52,09,5',
    '52° 05.4',
    `52°05'24"N`,
    '52.09, 5.12, 14.5',
    '52.09 5.12 52.10 5.13',
    '52.09 - 5.12',
    '52.09-5.12',
    '- 52.09, 5.12',
    '52.09 N, 5.12',
    '52.09 N 5.12 S',
    '52.09 N 5.12 O',
    '+52.09 S, 5.12 E',
    'N-52.09 E5.12',
    'South: 52.090, 5.120',
    'lat 52.09 E, lon 5.12 N',
    'lat 52.09, lat 5.12',
    'x: 5.120, y: 52.090',
    'Point (5.120, 52.090)',
    '5.120, 52.090 (lon, lat)',
    '52.090, 5.120 (southern half)',
    'x, y: 5.120, 52.090',
    `52.5°05'N 5.5°07'E`,
    `52°05'60"N 5°07'12"E`,
    '1e1, 2e1',
    '52 5',
    '10-12',
    '24/7',
    '10:30, 11:45',
    '12.05.2027',
    '20 12 34 56',
    '192.168.1.10',
    'N7 E20',
    'W1 2N',
    '3511 EN',
    '12, 14 Weir Lane',
    'Platform: 4, 5',
    'cafe near 52.09, 5.12',
    '31U 645212 5773128',
  ])('%s', (text) => expect(readPosition(text)).toEqual({ kind: 'not-a-position' }));

  test.each([
    'https://maps.app.goo.gl/AbCd',
    'https://www.google.com/maps/search/?api=1&query=bike+shop',
    'https://www.google.com/maps/dir/Utrecht/Gouda/@52.05,4.91,11z',
    'https://www.openstreetmap.org/way/52/5',
    'https://example.org/heatmap#12/5.12/52.09',
    'https://example.org/?ll=5.12,52.09',
    'geo:0,0?q=12+Weir+Lane',
    'geo:52.09,5.12;crs=moon-2011',
  ])('%s', (text) => expect(readPosition(text)).toEqual({ kind: 'link-without-position' }));

  test.each(['151.21, -33.85', '90.0001, 0.0', `10°N 180°00'01"E`, 'geo:95,5'])('%s', (text) =>
    expect(readPosition(text)).toEqual({ kind: 'out-of-range' }),
  );
});

test('any position survives being written in each common notation', () => {
  const tenthsOfSeconds = (degrees: number) =>
    fc.integer({ min: -degrees * 36_000, max: degrees * 36_000 });

  function notations(tenths: number, [positive, negative]: string) {
    const size = Math.abs(tenths);
    const [sign, letter] = tenths < 0 ? ['-', negative] : ['', positive];
    const decimal = (size / 36_000).toFixed(6);
    const [d, m, s] = [Math.floor(size / 36_000), (size % 36_000) / 600, (size % 600) / 10];
    return [
      `${sign}${decimal}`,
      `${decimal}° ${letter}`,
      `${letter}${d} ${m.toFixed(4)}`,
      `${d} ${Math.floor(m)} ${s} ${letter}`,
      `${sign}${d}°${Math.floor(m)}′${s}″`,
    ].flatMap((text) => [text, text.replace('.', ',')]);
  }

  fc.assert(
    fc.property(
      tenthsOfSeconds(90),
      tenthsOfSeconds(180),
      fc.constantFrom(' ', ', ', ',', ';'),
      (lat, lon, gap) => {
        const at = { lat: lat / 36_000, lon: lon / 36_000 };
        const lons = notations(lon, 'EW');
        notations(lat, 'NS').forEach((text, index) =>
          expectAt(text + gap + lons[index], at.lat, at.lon),
        );
        expectAt(formatCoordinates(at), at.lat, at.lon);
      },
    ),
    RUNS,
  );
});

test('any text gives a place on Earth or nothing', () => {
  const piece = fc.constantFrom(
    ...`0 5 12 91 181 . , ; - ° ' " N W lat lon geo: %E9 ?q= osm.org/`.split(' '),
    ' ',
  );
  fc.assert(
    fc.property(fc.oneof(fc.string({ unit: piece }), fc.string({ unit: 'binary' })), (text) => {
      const { lat, lon } = parseCoordinates(text) ?? { lat: 0, lon: 0 };
      expect(Math.abs(lat) <= 90 && Math.abs(lon) <= 180).toBe(true);
    }),
    { ...RUNS, numRuns: 3000 },
  );
});

test('text longer than any link is refused unread', () => {
  expect(parseCoordinates(`52.09, 5.12${' '.repeat(5000)}`)).toBeNull();
});
