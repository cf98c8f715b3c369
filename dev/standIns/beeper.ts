import { createPhoneBeeper } from '../../src/platform/beeper';
import type { Beeper } from '../../src/services/ports/device';
import type { Simulator } from '../simulator/state';

/** The phone's own tones, with a log of them for the panel. */
export function createLoggedBeeper(simulator: Simulator): Beeper {
  const speaker = createPhoneBeeper();
  return {
    async play(beep) {
      simulator.setState(({ beeps }) => ({
        beeps: [...beeps, `${beep.measure} ${beep.direction}`],
      }));
      // Browsers refuse sound, with an error, until the page has been touched.
      if (navigator.userActivation.hasBeenActive) await speaker.play(beep);
    },
  };
}
