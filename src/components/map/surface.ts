import { createContext, type ComponentType } from 'react';
import { PlainSurface } from './PlainSurface';

export type MapSurface = ComponentType;

export const MapSurfaceContext = createContext<MapSurface>(PlainSurface);
