import { xmlDecoderFor } from '../xmlDecoder';

const declaring = (label: string) => `<?xml version="1.0" encoding="${label}"?><a>Süß</a>`;
const decode = (bytes: Buffer) =>
  xmlDecoderFor(new Uint8Array(bytes)).decode(new Uint8Array(bytes));

it.each([
  ['UTF-8 when nothing is declared', Buffer.from('<a>Süß</a>')],
  ['the declared encoding', Buffer.from(declaring('ISO-8859-1'), 'latin1')],
  ['a byte order mark over the declaration', Buffer.from(`\uFEFF${declaring('UTF-8')}`, 'utf16le')],
  ['UTF-8 that calls itself UTF-16', Buffer.from(declaring('utf-16'))],
])('reads %s', (_, bytes) => expect(decode(bytes)).toMatch(/^<.*>Süß<\/a>$/));

it('refuses bytes that are not what they are declared to be, rather than guess', () => {
  expect(() => decode(Buffer.from(declaring('UTF-8'), 'latin1'))).toThrow();
  expect(() => decode(Buffer.from(declaring('runic')))).toThrow();
});
