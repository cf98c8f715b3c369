import { MAX_TRACK_NAME_LENGTH, tidyName } from '../names';
import { BELIEVABLE_ALTITUDES_M } from '../ride/gates';
import type { TrackPoint, Waypoint } from '../track';
import { LATITUDES, LONGITUDES, readEpochMs, readNumber } from './values';
import { createXmlStream, type XmlAttributes } from './xmlStream';

export interface GpxBatch {
  /** A better kind of point has turned up, so the earlier batches are not the line after all. */
  startsOver: boolean;
  points: TrackPoint[];
}

export interface GpxLabels {
  /** Empty when the file names nothing. */
  name: string;
  /** The named waypoints beside a track or a route. */
  waypoints: Waypoint[];
}

/** Both throw unless the text is well-formed XML with one `gpx` root. */
interface GpxReader {
  /** Takes the next text, which may end anywhere, and gives the points that it completes. */
  read(text: string): GpxBatch;
  finish(): GpxLabels;
}

/** The line is made of the last of these kinds that has a usable point. */
const POINT_KINDS: readonly (string | null)[] = ['wpt', 'rtept', 'trkpt'];

/** Each becomes a pin, and a map slows down with more. */
export const MAX_WAYPOINTS = 500;

export function createGpxReader(): GpxReader {
  const names = { gpx: [] as string[], trk: [] as string[], rte: [] as string[] };
  const waypoints: Waypoint[] = [];
  let hasRoot = false;
  let batch: GpxBatch = { startsOver: false, points: [] };
  let lineKind: string | null = null;
  let segment = 0;
  let isSegmentOver = false;
  let point: TrackPoint | null = null;

  function open(name: string, parent: string | null, attributes?: XmlAttributes): void {
    if (parent === null) {
      if (hasRoot || name !== 'gpx') throw new Error('The root is not one gpx element');
      hasRoot = true;
    }
    if (POINT_KINDS.includes(name)) point = pointAt(attributes);
  }

  function close(name: string, parent: string | null, text: string): void {
    if (POINT_KINDS.includes(parent)) {
      if (!point) return;
      if (name === 'ele') point.altM ??= readNumber(text, BELIEVABLE_ALTITUDES_M);
      else if (name === 'time') point.epochMs ??= readEpochMs(text);
      else if (name === 'name' && parent === 'wpt')
        addWaypoint(point, tidyName(text, MAX_TRACK_NAME_LENGTH));
    } else if (POINT_KINDS.includes(name)) {
      if (point) addToLine(point, name);
      point = null;
    } else if (name === 'name') {
      addName(parent === 'metadata' ? 'gpx' : parent, tidyName(text, MAX_TRACK_NAME_LENGTH));
    } else if (name === 'trkseg' || name === 'trk' || name === 'rte') {
      isSegmentOver = lineKind !== 'wpt';
    }
  }

  function addToLine(added: TrackPoint, kind: string): void {
    if (kind === lineKind) {
      if (isSegmentOver) segment += 1;
    } else {
      if (POINT_KINDS.indexOf(kind) < POINT_KINDS.indexOf(lineKind)) return;
      batch = { startsOver: lineKind !== null, points: [] };
      lineKind = kind;
      segment = 0;
    }
    isSegmentOver = false;
    added.segment = segment;
    batch.points.push(added);
  }

  function addWaypoint({ lat, lon }: TrackPoint, name: string): void {
    if (name && waypoints.length < MAX_WAYPOINTS) waypoints.push({ name, lat, lon });
  }

  function addName(owner: string | null, name: string): void {
    const isNameable = owner === 'gpx' || owner === 'trk' || owner === 'rte';
    if (name && isNameable && names[owner].length < 2) names[owner].push(name);
  }

  const xml = createXmlStream({ open, close });

  return {
    read(text) {
      batch = { startsOver: false, points: [] };
      xml.write(text);
      return batch;
    },
    finish() {
      xml.finish();
      if (!hasRoot) throw new Error('The document is empty');
      const [title] = names.gpx;
      if (lineKind === null || lineKind === 'wpt') return { name: title ?? '', waypoints: [] };
      const [first, second] = lineKind === 'trkpt' ? names.trk : names.rte;
      // A tour of several stages is not called after its first.
      return { name: (second ? (title ?? first) : (first ?? title)) ?? '', waypoints };
    },
  };
}

function pointAt(attributes: XmlAttributes | undefined): TrackPoint | null {
  const lat = readNumber(attributes?.lat, LATITUDES);
  const lon = readNumber(attributes?.lon, LONGITUDES);
  if (lat === null || lon === null) return null;
  return { lat, lon, segment: 0, altM: null, speedMs: null, accuracyM: null, epochMs: null };
}
