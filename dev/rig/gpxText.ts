import type { LatLon } from '../../src/domain/geo';

interface Point extends LatLon {
  altM?: number | null;
  epochMs?: number;
}

const SENSORS = `
    <extensions>
     <gpxtpx:TrackPointExtension>
      <gpxtpx:hr>141</gpxtpx:hr>
      <gpxtpx:cad>88</gpxtpx:cad>
     </gpxtpx:TrackPointExtension>
    </extensions>`;

/** A track as other programs write it: indented, and with sensor readings if asked for. */
export function gpxText(name: string, points: readonly Point[], hasSensors = false): string {
  const elements = points.map(({ lat, lon, altM, epochMs }) =>
    [
      `   <trkpt lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">`,
      typeof altM === 'number' ? `\n    <ele>${altM.toFixed(1)}</ele>` : '',
      epochMs === undefined ? '' : `\n    <time>${new Date(epochMs).toISOString()}</time>`,
      hasSensors ? SENSORS : '',
      '\n   </trkpt>\n',
    ].join(''),
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Another program" xmlns="http://www.topografix.com/GPX/1/1"
 xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">
 <trk>
  <name>${name}</name>
  <trkseg>
${elements.join('')}  </trkseg>
 </trk>
</gpx>
`;
}
