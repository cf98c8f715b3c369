// The ride logic's front door: pure functions over an immutable `Ride`. See docs/modules/figures.md.
export {
  checkpointOf,
  createRide,
  interruptRide,
  pauseRide,
  restoreRide,
  resumeRide,
  startRide,
  stopRide,
  type Ride,
} from './lifecycle';
export { readRide } from './readRide';
export { HISTORY_S } from './rollingAverage';
export { clockTimeOf, stepRide, type RideStep } from './stepRide';
