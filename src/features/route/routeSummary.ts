import type { RouteProgress } from '../../domain/route/following';
import type { Units } from '../../domain/settings';
import { roughDistance } from '../../lib/distances';
import { withUnit } from '../../lib/format';

export interface RouteSummary {
  name: string;
  /** Beside the name: "6.1 km left", "1.2 km away" or "Finished". */
  left: string;
  /** On its own: "6.1 km left on route" or "Route finished". */
  leftOnRoute: string;
  /** "Off route by 80 m", while the notice is up. */
  offRoute: string | null;
  spoken: string;
}

export function summariseRoute(name: string, progress: RouteProgress, units: Units): RouteSummary {
  const { leftM, offRouteM, approachM, isFinished } = progress;
  if (isFinished) {
    return {
      name,
      left: 'Finished',
      leftOnRoute: 'Route finished',
      offRoute: null,
      spoken: `${name}, finished`,
    };
  }
  const left = roughDistance(leftM, units);
  const onRoute = {
    name,
    left: `${withUnit(left)} left`,
    leftOnRoute: `${withUnit(left)} left on route`,
    offRoute: null,
    spoken: `${name}, ${left.spoken} left`,
  };
  const awayM = offRouteM ?? approachM;
  if (awayM === null) return onRoute;
  const away = roughDistance(awayM, units);
  const spoken = `${name}, ${away.spoken} away`;
  return offRouteM === null
    ? {
        ...onRoute,
        left: `${withUnit(away)} away`,
        leftOnRoute: `Route is ${withUnit(away)} away`,
        spoken,
      }
    : {
        ...onRoute,
        offRoute: `Off route by ${away.value}\u00a0${away.unit}`,
        spoken: `Off route. ${spoken}`,
      };
}
