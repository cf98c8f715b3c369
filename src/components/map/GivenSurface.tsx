import { createElement, useContext, type ReactNode } from 'react';
import { MapSurfaceContext, type SurfaceProps } from './surface';

/** Whichever surface the entry point handed in. */
export function GivenSurface(props: SurfaceProps): ReactNode {
  return createElement(useContext(MapSurfaceContext), props);
}
