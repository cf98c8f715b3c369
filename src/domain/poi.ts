import type { LatLon } from './geo';

export interface Poi extends LatLon {
  id: string;
  name: string;
  origin: 'longpress' | 'search' | 'here' | 'manual';
  isTarget: boolean;
  createdAt: string;
}
