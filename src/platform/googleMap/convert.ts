import type { Camera as GoogleCamera, LatLng } from 'react-native-maps';
import { wrapDegrees, type LatLon } from '../../domain/geo';
import { STREET_ZOOM, type Camera } from '../../domain/map/camera';

export function toLatLng({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
}

export function fromLatLng({ latitude, longitude }: LatLng): LatLon {
  return { lat: latitude, lon: longitude };
}

/** Android reads the pitch and heading of a first camera whether or not they are there. */
export function toGoogleCamera(camera: Camera): GoogleCamera {
  const heading = wrapDegrees(camera.headingDeg - 180) + 180;
  return { center: toLatLng(camera), zoom: camera.zoom, heading, pitch: 0 };
}

/** Only Apple's map has no zoom. */
export function fromGoogleCamera({ center, zoom = STREET_ZOOM, heading }: GoogleCamera): Camera {
  return { ...fromLatLng(center), zoom, headingDeg: heading };
}
