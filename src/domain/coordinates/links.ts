import type { LatLon } from '../geo';
import { readPair } from './pair';

const LINK =
  /(?<![\w.-])(?:[a-z]+:\/\/|geo: ?(?=[-+\d])|(?:www|maps|google)\.(?=\w)|(?:[\w-]+\.)+(?:com|org|net|gl|cz)[/?#])(?:, (?=-?\d+\.\d)|[^\s<>])*/i;

const SITE = /^(?:https?:\/\/)?([^/?#:]*)/;

const NUMBER = '([-+]?\\d+(?:\\.\\d+)?)';

type Reader = (link: string) => LatLon | null;

/** In a pattern, each "%" stands for a number. */
function latThenLon(pattern: string): Reader {
  const expression = new RegExp(pattern.replace(/%/g, NUMBER));
  return (link) => {
    const [, lat, lon] = expression.exec(link) ?? [];
    return lat && lon ? { lat: Number(lat), lon: Number(lon) } : null;
  };
}

function lonThenLat(pattern: string): Reader {
  const read = latThenLon(pattern);
  return (link) => {
    const swapped = read(link);
    return swapped && { lat: swapped.lon, lon: swapped.lat };
  };
}

function parameters(lat: string, lon: string): Reader {
  return latThenLon(`^(?=.*[?&#](?:${lat})=%(?:[&#]|$))(?=.*[?&#](?:${lon})=%(?:[&#]|$))`);
}

const readPlainPair = latThenLon('^%, ?%$');

/** A part of a link that holds whatever was typed into the site, perhaps with a label. */
function typedInto(part: RegExp): Reader {
  return (link) =>
    firstOf(link.matchAll(part), ([, value = '']) => {
      const text = value.replace(/[+_]/g, ' ').replace(/^.*@|\(.*/g, '');
      return readPlainPair(text.trim()) ?? readPair(text);
    });
}

const readSearchParameter = typedInto(/[?&](?:q|query|where1|coordinate|pin|marker)=([^&#]*)/g);

/** The end of a route is its pin. The middle of its view is nowhere in particular. */
const DIRECTIONS = /\/dir(?:ections)?\b|[?&](?:daddr|destination)=/;

const DESTINATIONS = [
  typedInto(/[?&](?:daddr|destination|to)=(?:ll\.)?([^&#]*)/g),
  typedInto(
    /^(?:https?:\/\/)?[^/]*\/maps\/dir\/(?:[^/@]*\/)*([^/@?]+)(?:\/@|\/data=|\/?(?:\?|$))/g,
  ),
  lonThenLat('^.*!1d%!2d%'),
  latThenLon('[?&]route=[^&#]*;%,%'),
];

const LABELLED = [parameters('mlat', 'mlon'), parameters('lat|latitude', 'lon|lng|long|longitude')];

/** Pins come first: the middle of the view is the place only when a link has no pin. */
const USUAL = [
  latThenLon('^.*!3d%!4d%'),
  typedInto(/\/(?:place|search)\/([^/?]*)/g),
  readSearchParameter,
  latThenLon('(?:navigation:q=|[?&]to=ll\\.|/l/)%,%'),
  latThenLon('[?&]sp=point\\.%_%'),
  ...LABELLED,
  latThenLon('[?&](?:ll|latlng|center|viewpoint|cp|map)=%[,~] ?%'),
  latThenLon('/@%,%'),
  latThenLon('(?:[#&]map=|#)[\\d.]+/%/%'),
];

/** Sites differ in which number comes first, so a bare pair is read only on a known one. */
const SITES: [RegExp, Reader[]][] = [
  [
    /(?:^|\.)(?:google|comgooglemaps|apple|bing|waze|here|openstreetmap|osm|osmand|cyclosm|opentopomap|brouter|bikerouter|komoot)(?:\.|$)|^maps$/,
    USUAL,
  ],
  [
    /(?:^|\.)yandex\./,
    [lonThenLat('[?&](?:pt|whatshere\\[point\\]|poi\\[point\\])=%,%'), lonThenLat('[?&]ll=%,%')],
  ],
  [/(?:^|\.)mapy\.(?:cz|com)$/, [lonThenLat('[?&]id=%,%'), parameters('y', 'x')]],
  [/^geohack\./, [typedInto(/[?&]params=([\d._]+[ns][\d._]+[ew])/g)]],
];

/** Separates the first link from the words around it. */
export function splitOffLink(text: string): { link: string | undefined; rest: string } {
  return {
    link: LINK.exec(text)?.[0].replace(/[.,;!)\]"]{1,4}$/, ''),
    rest: text.replace(LINK, ''),
  };
}

/** Reads only what the link itself holds: a short link is never followed. */
export function readLink(escaped: string): LatLon | null {
  const link = escaped
    .replace(/(?:%[\da-f]{2})+/gi, unescaped)
    .replace(/&amp;/g, '&')
    .toLowerCase();
  if (link.startsWith('geo:')) return readGeoUri(link);
  const site = SITE.exec(link)?.[1] ?? '';
  const readers = SITES.find(([name]) => name.test(site))?.[1] ?? LABELLED;
  const isRoute = readers === USUAL && DIRECTIONS.test(link);
  return firstOf(isRoute ? DESTINATIONS : readers, (read) => read(link));
}

const readGeoPath = latThenLon('^geo: ?%, ?%(?:,[-\\d.]+)?(?:[;?(]|$)');

/** RFC 5870, and Android's extension, in which "0,0" only makes room for a query. */
function readGeoUri(uri: string): LatLon | null {
  if (/;crs=(?!wgs84\b)/.test(uri)) return null;
  const at = readGeoPath(uri);
  const isPlaceholder = at?.lat === 0 && at.lon === 0 && /[?&]q=/.test(uri);
  return readSearchParameter(uri) ?? (isPlaceholder ? null : at);
}

function unescaped(escapes: string): string {
  try {
    return decodeURIComponent(escapes);
  } catch {
    // A label in another encoding does not spoil the position beside it.
    return escapes;
  }
}

function firstOf<Item>(items: Iterable<Item>, read: (item: Item) => LatLon | null): LatLon | null {
  for (const item of items) {
    const at = read(item);
    if (at) return at;
  }
  return null;
}
