import type { LatLon } from './geo';
import type { Range } from './numbers';

export type Units = 'metric' | 'imperial';

export interface Settings {
  speedBeep: boolean;
  elevBeep: boolean;
  mainFontPt: number;
  trendFontPt: number;
  lineWidthPx: number;
  colorMode: 'auto' | 'day' | 'night';
  units: Units;
  weightKg: number;
  thresholdWindowS: number;
  showSearch: boolean;
  tracking: boolean;
  headingUp: boolean;
  followedTrackId: string | null;
  lastMapView: (LatLon & { zoom: number }) | null;
  /** Roughly where the rider last was, so that the colours are right before the first fix. */
  lastPosition: LatLon | null;
  /** Null means the app's default server, so that an update can change that default. */
  searchServer: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  speedBeep: false,
  elevBeep: false,
  mainFontPt: 34,
  trendFontPt: 12,
  lineWidthPx: 4,
  colorMode: 'auto',
  units: 'metric',
  weightKg: 70,
  // At 30 s the elevation arrow would stay flat on a 5% climb at 8 km/h.
  thresholdWindowS: 60,
  showSearch: true,
  tracking: true,
  headingUp: false,
  followedTrackId: null,
  lastMapView: null,
  lastPosition: null,
  searchServer: null,
};

export const SETTING_RANGES = {
  mainFontPt: { min: 12, max: 72 },
  trendFontPt: { min: 8, max: 24 },
  lineWidthPx: { min: 1, max: 10 },
  weightKg: { min: 30, max: 200 },
  thresholdWindowS: { min: 10, max: 120 },
} satisfies Partial<Record<keyof Settings, Range>>;
