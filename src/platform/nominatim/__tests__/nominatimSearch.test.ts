/**
 * Node's own build of axios, since Jest has no XMLHttpRequest for the phone's build to use.
 * @jest-environment node
 */
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createNominatimSearch } from '../nominatimSearch';

type Reply = (response: ServerResponse, query: URLSearchParams) => void;

const RIDER = { lat: 52.090_123, lon: 5.121_987 };

const row = (name: string, fields = {}) => ({ lat: '52.1', lon: '5.1', name, ...fields });

const json =
  (body: unknown): Reply =>
  (response) =>
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));

const page =
  (status: number, headers = {}): Reply =>
  (response) =>
    response.writeHead(status, { 'Content-Type': 'text/html', ...headers }).end('<p>No</p>');

const servers: Server[] = [];
let skippedMs = 0;

beforeEach(() => {
  skippedMs = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + skippedMs);
});

afterEach(() => {
  jest.restoreAllMocks();
  servers.splice(0).forEach((server) => server.close().closeAllConnections());
});

async function serve(reply: Reply) {
  const requests: { url: URL; headers: IncomingMessage['headers']; epochMs: number }[] = [];
  const server = createServer((request, response) => {
    const url = new URL(request.url ?? '', 'http://127.0.0.1');
    requests.push({ url, headers: request.headers, epochMs: Date.now() });
    site.reply(response, url.searchParams);
  });
  servers.push(server);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const site = {
    reply,
    requests,
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    asked: (name = 'q') => requests.map(({ url }) => url.searchParams.get(name)),
  };
  return site;
}

async function connect(reply: Reply, timeoutMs?: number) {
  const site = await serve(reply);
  const { search } = createNominatimSearch({
    serverUrl: () => site.url,
    appVersion: '1.2.3',
    timeoutMs,
  });
  return { site, search };
}

describe('a request', () => {
  test('names the app, and gives away only a coarse box around the rider', async () => {
    const { site, search } = await connect(json([row('Mill')]));
    expect(await search('  old \n mill ', { near: RIDER })).toEqual([
      { name: 'Mill', lat: 52.1, lon: 5.1 },
    ]);
    const { url, headers } = site.requests[0]!;
    expect(headers['user-agent']).toMatch(/^Velotrend\/1\.2\.3 /);
    expect(url.pathname).toBe('/search');
    expect(Object.fromEntries(url.searchParams)).toEqual({
      q: 'old mill',
      format: 'jsonv2',
      addressdetails: '1',
      limit: '20',
      'accept-language': expect.stringMatching(/^[a-z]{2,3}\b/),
      viewbox: '4.8,51.7,5.5,52.4',
    });
  });

  test('keeps its box on the map at a pole and the date line', async () => {
    const { site, search } = await connect(json([]));
    await search('hut', { near: { lat: -90, lon: 180 } });
    expect(site.asked('viewbox')).toEqual(['179.7,-90.0,180.0,-89.6']);
  });

  test.each(['B&B #2 + café?', 'x&format=xml', '100% [Żółć]', '東京駅', 'مقهى 🚲'])(
    'carries “%s” as text',
    async (query) => {
      const { site, search } = await connect(json([]));
      await search(query);
      expect([site.asked(), site.asked('format')]).toEqual([[query], ['jsonv2']]);
    },
  );

  test('is not made for blank text', async () => {
    const { site, search } = await connect(json([]));
    expect(await search('  ')).toEqual([]);
    expect(site.requests).toEqual([]);
  });

  test('for something nearby names its tags and a rounded position, and the nearest lead', async () => {
    const shops = [row('Far shop', { lat: '52.13' }), row('Near shop', { lat: '52.091' })];
    const { site, search } = await connect((response, query) =>
      json(query.get('q')?.includes('shop') ? shops : [row('Diner')])(response, query),
    );
    const places = await search('food', { near: RIDER, kind: 'food' });
    expect(site.asked()).toEqual([
      '[shop=supermarket] 52.090,5.122',
      '[amenity=restaurant] 52.090,5.122',
    ]);
    expect(places.map(({ name }) => name)).toEqual(['Near shop', 'Diner', 'Far shop']);
  });
});

describe('the usage policy', () => {
  test('requests are a second apart, and one given up in the queue is never sent', async () => {
    const { site, search } = await connect(json([]));
    const givenUp = new AbortController();
    const searches = [search('a'), search('b', { signal: givenUp.signal }), search('c')];
    givenUp.abort();
    await Promise.allSettled(searches);
    expect(site.asked()).toEqual(['a', 'c']);
    expect(site.requests[1]!.epochMs - site.requests[0]!.epochMs).toBeGreaterThanOrEqual(1000);
  });

  test('a repeated query is answered from the cache for a day, ranked from where the rider now is', async () => {
    const { site, search } = await connect(json([row('South', { lat: '52.01' }), row('North')]));
    await Promise.all([search('mill', { near: RIDER }), search('mill', { near: RIDER })]);
    const [first] = await search('Mill', { near: { lat: 52.02, lon: 5.11 } });
    expect([first?.name, site.requests.length]).toEqual(['South', 1]);
    skippedMs += 86_400_000;
    await search('mill', { near: RIDER });
    expect(site.requests).toHaveLength(2);
  });

  test.each([
    ['403', () => page(403), 60],
    ['429 with seconds', () => page(429, { 'Retry-After': '3600' }), 3600],
    [
      '503 with a date',
      () => page(503, { 'Retry-After': new Date(Date.now() + 600_000).toUTCString() }),
      600,
    ],
  ])('after a %s the server is left alone', async (_, refusal, quietS) => {
    const { site, search } = await connect(refusal());
    await expect(search('a')).rejects.toMatchObject({ kind: 'search-refused' });
    site.reply = json([]);
    skippedMs += (quietS - 30) * 1000;
    await expect(search('b')).rejects.toMatchObject({ kind: 'search-refused' });
    skippedMs += 30_000;
    await search('c');
    expect(site.asked()).toEqual(['a', 'c']);
  });

  test('another server can be used at once', async () => {
    const { site, search } = await connect(page(403));
    await expect(search('mill')).rejects.toMatchObject({ kind: 'search-refused' });
    site.url = (await serve(json([row('Mill')]))).url;
    skippedMs += 1000;
    expect(await search('mill')).toHaveLength(1);
  });
});

describe('a bad answer', () => {
  test.each<[string, Reply]>([
    ['a Wi-Fi sign-in page', page(200)],
    ['a server fault', page(500)],
    ['JSON that is no list', json({ error: 'no' })],
    ['a list of other things', json([{ id: 1 }])],
    ['a dropped connection', (response) => response.destroy()],
  ])('such as %s is a failure, and is not cached', async (_, reply) => {
    const { site, search } = await connect(reply);
    await expect(search('mill')).rejects.toMatchObject({ kind: 'search-unavailable' });
    site.reply = json([row('Mill')]);
    skippedMs += 1000;
    expect(await search('mill')).toHaveLength(1);
  });

  test('that never comes is a time-out', async () => {
    const { search } = await connect(() => undefined, 50);
    await expect(search('mill')).rejects.toMatchObject({ kind: 'search-timed-out' });
  });

  test('that is no longer wanted does not hold up the next search', async () => {
    const givenUp = new AbortController();
    const { site, search } = await connect(() => givenUp.abort(), 3_600_000);
    await expect(search('slow', { signal: givenUp.signal })).rejects.toThrow('canceled');
    site.reply = json([row('Mill')]);
    skippedMs += 1000;
    expect(await search('mill')).toHaveLength(1);
  });

  test('in one row does not spoil the others', async () => {
    const broken = [
      null,
      7,
      row('Blank', { lat: '' }),
      row('Off', { lat: '91' }),
      row('Odd', { lon: [5] }),
      row(''),
    ];
    const { search } = await connect(
      json([...broken, row('Mill', { address: 3, boundingbox: ['x'] })]),
    );
    expect(await search('mill')).toEqual([{ name: 'Mill', lat: 52.1, lon: 5.1 }]);
  });

  test('to a query that looks like an IP address is no match', async () => {
    const { search } = await connect(page(418));
    expect(await search('192.0.2.1')).toEqual([]);
  });
});
