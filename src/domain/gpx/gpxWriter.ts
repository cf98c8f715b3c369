import type { Track, TrackPoint } from '../track';

export type GpxForm = 'track' | 'waypoints';

/** A GPX 1.1 document is `opening`, then `write` for each run of points in order, then `closing`. */
interface GpxWriter {
  opening: string;
  write(points: readonly TrackPoint[]): string;
  closing: string;
}

/** About a centimetre, for both. */
const DEGREE_DECIMALS = 7;
const METRE_DECIMALS = 2;

export function createGpxWriter(
  track: Pick<Track, 'name' | 'startedAt'>,
  form: GpxForm,
): GpxWriter {
  const name = `<name>${escapeText(track.name)}</name>`;
  const header = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Velotrend" xmlns="http://www.topografix.com/GPX/1/1">
<metadata>${name}<time>${track.startedAt}</time></metadata>
`;
  let segment: number | undefined;
  let count = 0;

  function trackPoint(point: TrackPoint): string {
    const isNewSegment = point.segment !== (segment ?? point.segment);
    segment = point.segment;
    return `${isNewSegment ? '</trkseg>\n<trkseg>\n' : ''}${element('trkpt', point)}`;
  }

  // Numbered, since devices merge waypoints of one name and may list them in any order.
  function waypoint(point: TrackPoint): string {
    count += 1;
    return element('wpt', point, `<name>${count}</name>`);
  }

  if (form === 'waypoints') {
    return { opening: header, write: (run) => run.map(waypoint).join(''), closing: '</gpx>\n' };
  }
  return {
    opening: `${header}<trk>${name}<type>cycling</type>\n<trkseg>\n`,
    write: (run) => run.map(trackPoint).join(''),
    closing: '</trkseg>\n</trk>\n</gpx>\n',
  };
}

function element(tag: string, { lat, lon, altM, epochMs }: TrackPoint, more = ''): string {
  const north = decimal(lat, DEGREE_DECIMALS);
  const east = decimal(lon, DEGREE_DECIMALS);
  const ele = altM === null ? '' : `<ele>${decimal(altM, METRE_DECIMALS)}</ele>`;
  const time = epochMs === null ? '' : `<time>${utcTime(epochMs)}</time>`;
  // The schema knows the date line only as −180.
  return `<${tag} lat="${north}" lon="${east === '180' ? '-180' : east}">${ele}${time}${more}</${tag}>\n`;
}

/** Never with an exponent, which the schema forbids and `String` gives to small numbers. */
function decimal(value: number, decimals: number): string {
  const text = value.toFixed(decimals).replace(/\.?0+$/, '');
  return text === '-0' ? '0' : text;
}

function utcTime(epochMs: number): string {
  return new Date(epochMs).toISOString().replace('.000', '');
}

/** Also drops what XML cannot hold in any form: most control codes, and half an emoji. */
function escapeText(text: string): string {
  return text
    .replace(/[^\t\n\r -\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu, '')
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;');
}
