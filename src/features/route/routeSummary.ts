import type { Units } from '../../domain/settings';
import { quantityOf, withUnit } from '../../lib/format';
import type { RouteProgress } from '../../services/route/routeService';

export interface RouteSummary {
  /** "12.4 km left", or "Off route". */
  lead: string;
  /** The route's name, or how far away it is. */
  rest: string;
  spoken: string;
  isOffRoute: boolean;
}

export function summariseRoute(
  name: string,
  { leftM, offRouteM }: RouteProgress,
  units: Units,
): RouteSummary {
  const left = quantityOf('distance', leftM, units, 1);
  return {
    lead: `${withUnit(left)} left`,
    rest: name,
    spoken: `${name}, ${left.spoken} left`,
    isOffRoute: offRouteM !== null,
  };
}
