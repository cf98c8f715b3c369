import { DEFAULT_SEARCH_SERVER, readServerAddress } from '../server';

test.each([
  [' geo.example.org ', 'https://geo.example.org'],
  ['HTTPS://Geo.Example.org:8443/', 'https://geo.example.org:8443'],
  ['https://example.org/Nominatim/search.php', 'https://example.org/Nominatim'],
  [`${DEFAULT_SEARCH_SERVER}/search/`, null],
  ['', null],
])('“%s” is stored as %s', (typed, server) => {
  expect(readServerAddress(typed)).toEqual({ kind: 'accepted', value: server });
});

test.each([
  'http://example.org',
  'ftp://example.org',
  'my server',
  'https://',
  'https://me:secret@example.org',
  'https://example.org/?q=x',
  'https://example.org:70000',
  `example.org/${'a'.repeat(200)}`,
])('“%s” is refused with a reason', (typed) => {
  expect(readServerAddress(typed)).toEqual({
    kind: 'refused',
    reason: expect.stringContaining('https://'),
  });
});
