import type { RouteProgress } from '../../domain/route/following';
import type { Units } from '../../domain/settings';
import { quantityOf, withUnit, type Quantity } from '../../lib/format';
import { SCALES } from '../../lib/units';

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

/** From this many metres or feet on, a distance is given in kilometres or miles. */
const LONG_FROM = 1000;

/** In tens, since a fix is no better and a digit that changes every second draws the eye. */
function roughDistance(metres: number, units: Units): Quantity {
  const { perSi } = SCALES.elevation[units];
  const tens = Math.round((metres * perSi) / 10) * 10;
  return tens < LONG_FROM
    ? quantityOf('elevation', tens / perSi, units)
    : quantityOf('distance', metres, units, 1);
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
    ? { ...onRoute, left: `${withUnit(away)} away`, spoken }
    : {
        ...onRoute,
        offRoute: `Off route by ${away.value}\u00a0${away.unit}`,
        spoken: `Off route. ${spoken}`,
      };
}
