import fc from 'fast-check';
import Papa from 'papaparse';
import { pickedFileOf } from '../../../../dev/rig/memoryFiles';
import { writeRecords } from '../../../domain/calories/record';
import { Failure } from '../../../lib/failures';
import { MAX_IMPORT_BYTES } from '../../importLimit';
import { readCalorieFile } from '../readCalorieFile';

const SEVEN = '2027-05-09T07:00:00.000Z';
const EIGHT = '2027-05-09T08:00:00.000Z';
const FIRST = `${SEVEN},294.50,ride-a`;
const SECOND = `${EIGHT},1130.00,ride-a`;
const RECORDS = [
  { hourStart: SEVEN, kcal: 294.5, trackId: 'ride-a' },
  { hourStart: EIGHT, kcal: 1130, trackId: 'ride-a' },
];

function read(text: string, encoding: BufferEncoding = 'utf8') {
  return readCalorieFile(pickedFileOf('calories.txt', new Uint8Array(Buffer.from(text, encoding))));
}

test.each([
  ['as the app writes it', `${FIRST}\n${SECOND}\n`],
  ['with a header', `hourStart,kcal,trackId\n${FIRST}\n${SECOND}`],
  ['with a header in other words', `Hour,Energy,Ride\n${FIRST}\n${SECOND}`],
  ['under a title and a date', `"My rides, 2027",,\n2027-06-01,,\n\n${FIRST}\n${SECOND}`],
  ['with blank rows, a comment and a total', `\n${FIRST}\n,,\n# hot\n${SECOND}\nTotal,1424.5,`],
  ['with CRLF and a BOM', `\ufeff${FIRST}\r\n${SECOND}\r\n`],
  ['with CR alone', `${FIRST}\r${SECOND}\r`],
  ['with mixed line endings', `Title\r\n${FIRST}\n${SECOND}\r\n`],
  ['with quotes', `"${SEVEN}","294.5","ride-a"\r\n"${EIGHT}","1,130.00","ride-a"\r\n`],
  ['with tabs', `${SEVEN}\t294,5\tride-a\n${EIGHT}\t1 130\tride-a`],
  ['with each line in one cell', `"${SEVEN},294.5,ride-a"\n"${EIGHT},1130,ride-a"`],
  ['with semicolons and decimal commas', `sep=;\n${SEVEN};294,5;ride-a\n${EIGHT};1.130,0;ride-a`],
  ['with spaces and empty columns', ` ${SEVEN} , 294.5 , ride-a ,,\n${EIGHT},1.13E+03,ride-a,,`],
  [
    'with columns moved and added',
    `Track ID,Note,kcal,Hour start\nride-a,"wet,\ncold",294.5,${SEVEN}\nride-a,,1130,${EIGHT}`,
  ],
])('a file reads the same %s', async (_, text) => {
  expect(await read(text)).toEqual(RECORDS);
});

test('a spreadsheet’s "Unicode text" reads the same', async () => {
  const text = `\ufeff${FIRST}\r\n${SECOND}\r\n`.replaceAll(',', '\t');
  expect(await read(text, 'utf16le')).toEqual(RECORDS);
});

test.each([
  '2027-05-09T07:00Z',
  '2027-05-09t07:00:00z',
  '2027-05-09 7:00:00 UTC',
  '2027-05-09T09:00:00+02:00',
  '2027/05/09 12:30 +0530',
  '2027-05-08T23:00:00.000-08',
  '20270509T070000Z',
])('%s is the same instant', async (spelling) => {
  expect(await read(`${spelling},1,ride-a`)).toMatchObject([{ hourStart: SEVEN }]);
});

test('three decimals are a fraction where the file uses that mark for fractions', async () => {
  expect(await read(`${SEVEN},1.234,a`)).toMatchObject([{ kcal: 1.234 }]);
  expect(await read(`${SEVEN};1,234;a`)).toMatchObject([{ kcal: 1.234 }]);
  expect(await read(`${SEVEN}\t1.234\ta\n${EIGHT}\t20.5\ta`)).toMatchObject([{ kcal: 1.234 }, {}]);
});

describe.each([
  ['05/09/2027 07:00,294,ride-a', '“05/09/2027 07:00” is an ambiguous date'],
  ['2027-05-09 07:00,294,ride-a', '“2027-05-09 07:00” has no time zone'],
  ['2027-02-30T07:00Z,294,ride-a', '“2027-02-30T07:00Z” is not a possible date'],
  ['46516.29,294,ride-a', '“46516.29” is not a date and time'],
  ['#VALUE!,294,ride-a', '“#VALUE!” is not a date and time'],
  [`${SEVEN},-5,ride-a`, '“-5” is not a number of kcal'],
  [`${SEVEN},NaN,ride-a`, '“NaN” is not a number of kcal'],
  [`${SEVEN},29450,ride-a`, '“29450” is not a number of kcal'],
  [`${SEVEN},"1,130",ride-a`, '“1,130” is an ambiguous number'],
  [`${SEVEN},294,5,ride-a`, `“${SEVEN},294,5,ride-a” has 4 values`],
  [`${SEVEN},294`, `“${SEVEN},294” needs an hourStart, a kcal and a trackId`],
  [`${SEVEN},294,a;=1+1`, '“a;=1+1” is not a track id'],
  [`${SEVEN},294,"ride-a`, 'a quotation mark is out of place'],
])('the line %s', (line, reason) => {
  test('is named among good ones', async () => {
    await expect(read(`"Two-line\ntitle"\n${FIRST}\n\n${line}\n${SECOND}`)).rejects.toThrow(
      `Line 5: ${reason}`,
    );
  });

  test('is not taken for a title when it comes first', async () => {
    await expect(read(`${line}\n${SECOND}`)).rejects.toThrow(`Line 1: ${reason}`);
  });
});

test.each(['', 'hourStart,kcal,trackId\n', '<gpx>\n<wpt lat="1" lon="2"/>\n</gpx>'])(
  '%j is refused as holding no records',
  async (text) => {
    await expect(read(text)).rejects.toThrow('It holds no lines of hourStart,kcal,trackId.');
  },
);

test('a file over 20 MB is refused unread', async () => {
  const file = { name: 'a', sizeBytes: MAX_IMPORT_BYTES + 1, read: jest.fn(), close: jest.fn() };
  await expect(readCalorieFile(file)).rejects.toMatchObject({ kind: 'file-too-large' });
  expect(file.read).not.toHaveBeenCalled();
});

test('an endless line is refused at once', async () => {
  await expect(read(`${FIRST}\n${'x'.repeat(200_000)}`)).rejects.toThrow('Line 2: it is far too');
});

test('a long file loses nothing between its chunks, and its lines are counted right', async () => {
  const records = Array.from({ length: 3000 }, (_, index) => ({
    hourStart: new Date(Date.UTC(2020, 0, 1, index)).toISOString(),
    kcal: index / 4,
    trackId: `vélo, "${index}"`,
  }));
  const text = writeRecords(records).replaceAll('\n', '\r\n');
  expect(await read(text)).toEqual(records);
  await expect(read(`${text}oops`)).rejects.toThrow('Line 3,001: “oops”');
});

test('whatever is written reads back the same, and no cell of it can act as a formula', async () => {
  const record = fc.record({
    hourStart: fc.nat(1_000_000).map((halfHours) => new Date(halfHours * 1_800_000).toISOString()),
    kcal: fc.nat(300_000).map((hundredths) => hundredths / 100),
    trackId: fc.stringMatching(/^[=+@a"#-][ -:<-~]{0,12}[a-z)"]$/),
  });
  const roundTrip = fc.asyncProperty(fc.array(record, { minLength: 1 }), async (records) => {
    const text = writeRecords(records);
    const cells = Papa.parse<string[]>(text, { delimiter: ',' }).data.flat();
    expect(cells.filter((cell) => /^[=+@-]/.test(cell))).toEqual([]);
    expect(await read(text)).toEqual(records);
  });
  await fc.assert(roundTrip, { seed: 8 });
});

test('a damaged file gives sound records or a message, and never a raw error', async () => {
  const text = `${FIRST}\n${SECOND}\n`;
  const copes = fc.asyncProperty(fc.nat(text.length), fc.nat(3), fc.string(), (at, cut, junk) =>
    read(text.slice(0, at) + junk + text.slice(at + cut)).then(
      (records) =>
        records.every(({ hourStart, kcal }) => hourStart.length === SEVEN.length && kcal >= 0),
      (error) => error instanceof Failure,
    ),
  );
  await fc.assert(copes, { seed: 8, numRuns: 300 });
});
