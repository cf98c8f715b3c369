import { createContext, type ComponentType } from 'react';
import type { LatLon } from '../../domain/geo';
import type { Camera, CameraMove } from '../../domain/map/camera';
import type { DirectionMark } from '../../domain/map/directionMarks';
import type { ShownPin } from '../../domain/map/pins';
import type { Line } from '../../domain/map/sketch';
import type { Stroke } from '../../domain/map/tracking';
import type { RiderPosition } from '../../domain/ride/types';
import { PlainSurface } from './PlainSurface';

/** What is drawn besides the rider. Each part keeps its identity for as long as it is unchanged. */
export interface Scenery {
  route: readonly Line[];
  marks: readonly DirectionMark[];
  trail: readonly Line[];
  /** The most important first. */
  pins: readonly ShownPin[];
}

export interface MapListener {
  /** A finger has come down. */
  onGrab(): void;
  /** The hand has let go, and the map comes to rest at `camera`. */
  onRelease(camera: Camera, strokes: readonly Stroke[]): void;
  onLongPress(at: LatLon): void;
  onPoiPress(id: string): void;
}

export interface SurfaceProps extends Scenery {
  move: CameraMove;
  rider: RiderPosition | null;
  /** The newest stretch of the trail: the only line that changes with a fix. */
  tail: Line;
  lineWidth: number;
  /** How much of the map's foot is covered. The camera's centre and any logo keep above it. */
  bottomInset: number;
  /** Without one, the map is a still picture. */
  listener?: MapListener;
}

/** Draws what it is given and reports gestures. It decides nothing. */
export type MapSurface = ComponentType<SurfaceProps>;

export const MapSurfaceContext = createContext<MapSurface>(PlainSurface);
