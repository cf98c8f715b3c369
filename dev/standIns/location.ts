import { displace } from '../../src/domain/geo';
import { clamp } from '../../src/domain/numbers';
import type { Fix } from '../../src/domain/ride/types';
import type {
  FixConsumer,
  LocationAccess,
  LocationSource,
} from '../../src/services/ports/location';
import type { Options } from '../simulator/options';
import type { Simulator } from '../simulator/state';

export interface SimulatedLocation extends LocationSource {
  /** Passes the rider's fixes to the app, as far as permission and signal allow. */
  receive: FixConsumer;
}

const ACCESS: Record<Options['permission'], LocationAccess> = {
  ask: 'unasked',
  granted: 'granted',
  denied: 'denied',
  approximate: 'approximate',
  off: 'switched-off',
};

const STRAY_M = 130;
const STRAY_M_PER_FIX = 3;

export function createSimulatedLocation(simulator: Simulator): SimulatedLocation {
  const access = (): LocationAccess => ACCESS[simulator.getState().permission];
  let consumer: FixConsumer | undefined;
  let strayedM = 0;

  /** Edges away at an angle to every street, and back again, never fast enough to be a jump. */
  function stray(fix: Fix): Fix {
    const stepM = simulator.getState().stray === '1' ? STRAY_M_PER_FIX : -STRAY_M_PER_FIX;
    strayedM = clamp(strayedM + (fix.speedMs === 0 ? 0 : stepM), 0, STRAY_M);
    return { ...fix, ...displace(fix, strayedM * 0.6, strayedM * 0.8) };
  }

  return {
    checkAccess: async () => access(),
    async requestAccess() {
      if (access() !== 'unasked') return access();
      simulator.setState({ systemScreen: 'prompt' });
      await new Promise<void>((resolve) => {
        const unsubscribe = simulator.subscribe(() => {
          if (access() === 'unasked') return;
          unsubscribe();
          resolve();
        });
      });
      simulator.setState({ systemScreen: null });
      return access();
    },
    openSettings: async () => simulator.setState({ systemScreen: 'settings' }),
    async setMode(locationMode) {
      if (locationMode !== 'off' && !['granted', 'approximate'].includes(access())) {
        throw new Error('Location is not available to this app');
      }
      simulator.setState({ locationMode });
    },
    deliverTo(next) {
      consumer = next;
    },
    async receive(fixes) {
      const { locationMode, signal } = simulator.getState();
      const isHeard = locationMode !== 'off' && signal !== 'none' && access() === 'granted';
      if (!isHeard || fixes.length === 0) return;
      await consumer?.(fixes.map(stray).map((fix) => (signal === 'weak' ? blur(fix) : fix)));
    },
  };
}

/** As between tall buildings: positions wander, and some fixes are too poor to use. */
function blur(fix: Fix): Fix {
  const timeS = fix.epochMs / 1000;
  return {
    ...fix,
    ...displace(fix, 7 * Math.sin(timeS / 11), 7 * Math.sin(timeS / 17)),
    accuracyM: Math.max(fix.accuracyM, 26 + 4.5 * Math.sin(timeS)),
  };
}
