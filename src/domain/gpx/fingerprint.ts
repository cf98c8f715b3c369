import type { TrackPoint } from '../track';
import type { GpxLabels } from './gpxReader';

interface Fingerprint {
  add(point: TrackPoint): void;
  finish(labels: GpxLabels): string;
}

/**
 * A 64-bit hash of what an import keeps, not of its bytes, so that a route downloaded twice is
 * recognised though the planner stamped each copy. It guards against accidents, not forgery.
 */
export function createFingerprint(): Fingerprint {
  const bits = new DataView(new ArrayBuffer(8));
  let high = 1;
  let low = 2;

  function mix(value: number | null): void {
    bits.setFloat64(0, value ?? Infinity);
    high = Math.imul(high ^ bits.getInt32(0), 0x85ebca6b) ^ (low >>> 15);
    low = Math.imul(low ^ bits.getInt32(4), 0xc2b2ae35) ^ (high >>> 13);
  }

  return {
    add({ segment, lat, lon, altM, epochMs }) {
      [segment, lat, lon, altM, epochMs].forEach(mix);
    },
    finish(labels) {
      const text = JSON.stringify(labels);
      for (let index = 0; index < text.length; index++) mix(text.charCodeAt(index));
      return `${(high >>> 0).toString(16)}-${(low >>> 0).toString(16)}`;
    },
  };
}
