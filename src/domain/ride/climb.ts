/** Gusts and passing lorries move a barometer by less than this. */
const TURNING_M = 1;

export interface Climb {
  gainM: number;
  lossM: number;
  /** 1 uphill, -1 downhill, and 0 before either. */
  direction: number;
  /** A change against that direction, still too small to be a summit or a valley. */
  pendingM: number;
}

export const NO_CLIMB: Climb = { gainM: 0, lossM: 0, direction: 0, pendingM: 0 };

/** Once on a hill every centimetre counts, so a long gentle rise loses nothing. */
export function countClimb(climb: Climb, riseM: number): Climb {
  const { gainM, lossM, direction } = climb;
  const pendingM = climb.pendingM + riseM;
  if (pendingM * direction <= 0 && Math.abs(pendingM) < TURNING_M) {
    return { gainM, lossM, direction, pendingM };
  }
  return pendingM > 0
    ? { gainM: gainM + pendingM, lossM, direction: 1, pendingM: 0 }
    : { gainM, lossM: lossM - pendingM, direction: -1, pendingM: 0 };
}
