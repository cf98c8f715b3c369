import type { Clock } from '../../src/services/ports/device';
import { recall, remember } from '../simulator/memory';
import type { Simulator } from '../simulator/state';

/**
 * Follows the simulator's time, which moves in step with the fixes, so that a busy computer never
 * looks like a lost signal. `setTo` counts once, so a reload never turns the clock back.
 */
export function createSimulatedClock(simulator: Simulator, setTo: string | null): Clock {
  const wantedMs = setTo === null ? Date.now() : Date.parse(setTo);
  if (Number.isNaN(wantedMs)) {
    throw new Error(`The address has clock=${setTo}. Use an instant such as 2027-05-09T19:30Z.`);
  }
  const before = recall('clock');
  const resumedMs = before?.setTo === setTo ? before.epochMs + 1000 : wantedMs;
  let steppedAtMs = 0;

  simulator.subscribe(({ epochMs }, previous) => {
    if (epochMs === previous.epochMs) return;
    steppedAtMs = performance.now();
    remember('clock', { setTo, epochMs });
  });
  simulator.setState({ epochMs: Math.max(wantedMs, resumedMs) });

  return {
    now: () =>
      simulator.getState().epochMs + Math.min(999, Math.floor(performance.now() - steppedAtMs)),
  };
}
