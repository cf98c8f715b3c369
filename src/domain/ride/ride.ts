// The ride logic: pure functions over an immutable `Ride`. See docs/modules/figures.md.
export {
  checkpointOf,
  clockTimeOf,
  closeSpell,
  createRide,
  discardRide,
  interruptRide,
  pauseRide,
  restoreRide,
  resumeRide,
  rideFromTotals,
  startRide,
  stopRide,
  type Ride,
} from './rideState';
export { readRide } from './readRide';
export { HISTORY_S } from './rollingAverage';
export { stepRide, type RideStep } from './stepRide';
