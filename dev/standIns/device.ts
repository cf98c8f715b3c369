import { version } from '../../package.json';
import type { Device } from '../../src/services/ports/device';
import type { Simulator } from '../simulator/state';

export function createSimulatedDevice(simulator: Simulator): Device {
  const isInFront = (): boolean =>
    document.visibilityState === 'visible' && simulator.getState().systemScreen !== 'settings';

  return {
    appVersion: version,
    isInFront,
    onFrontChange(listener) {
      document.addEventListener('visibilitychange', () => listener(isInFront()));
      simulator.subscribe((state, before) => {
        if ((state.systemScreen === 'settings') !== (before.systemScreen === 'settings')) {
          listener(isInFront());
        } else if (state.permission !== before.permission && state.systemScreen === null) {
          // Changed on the panel. On a phone that takes a trip to the settings and back.
          listener(false);
          listener(true);
        }
      });
    },
    keepScreenOn: async () => undefined,
    isOffline: async () => simulator.getState().offline === '1',
    vibrate: () => simulator.setState(({ vibrations }) => ({ vibrations: vibrations + 1 })),
  };
}
