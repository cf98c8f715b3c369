import type { Fix } from '../../src/domain/ride/types';
import type { FixConsumer } from '../../src/services/ports/location';
import type { Recorder } from '../../src/services/recorder/types';
import { recall, remember } from './memory';
import { createRider, type Rider } from './rider';
import { scriptOf } from './rides';
import type { Simulator } from './state';

/**
 * A busy computer catches up in batches. In one of over 4 s, fixes are too old to beep for, which
 * is a fair price only at the top rate.
 */
const LONGEST_BATCH_S = { 1: 4, 10: 4, 60: 30 };

/** A hidden tab's timers may fire once a minute. Time lost beyond that is not made up. */
const MOST_OWED_S = 90;

/** Sets time going, and with it the rider, who moves while the app records and waits otherwise. */
export async function runWorld(
  simulator: Simulator,
  receive: FixConsumer,
  recorder: Recorder,
): Promise<never> {
  const left = recall('rider');
  let rider = mount(left?.ride === simulator.getState().ride ? left.rideMs : 0);

  function mount(fromMs: number): Rider {
    const { ride, recording } = simulator.getState();
    return createRider(scriptOf(ride, recording?.text), fromMs);
  }

  function isRiding(): boolean {
    return simulator.getState().locationMode === 'ride' && !recorder.live.getState().isRecovered;
  }

  simulator.subscribe((state, before) => {
    const hasStopped = before.locationMode === 'ride' && state.locationMode === 'display';
    const isOtherRide = state.ride !== before.ride || state.recording !== before.recording;
    if (isOtherRide || (hasStopped && state.ride !== 'town')) rider = mount(0);
  });

  async function pass(seconds: number): Promise<void> {
    let { epochMs } = simulator.getState();
    const batch: Fix[] = [];
    const deliver = (): Promise<void> => {
      simulator.setState({ epochMs });
      return receive(batch.splice(0));
    };
    for (let second = 0; second < seconds; second++) {
      const nextMs = epochMs + 1000;
      for (const event of isRiding() ? rider.ride(nextMs) : rider.wait(nextMs)) {
        if (typeof event === 'string') {
          await deliver();
          await recorder[event]();
        } else {
          epochMs = nextMs;
          batch.push(event);
        }
      }
      epochMs = nextMs;
    }
    remember('rider', { ride: simulator.getState().ride, rideMs: rider.rideMs() });
    await deliver();
    const rideShare = rider.share();
    const progress = !isRiding() ? 'Waiting' : rideShare < 1 ? 'Riding' : 'Finished';
    simulator.setState({ rideShare, progress });
  }

  let owedS = 1;
  let countedToMs = performance.now();
  for (;;) {
    const rate = Number(simulator.getState().rate);
    const realMs = performance.now();
    owedS = Math.min(owedS + ((realMs - countedToMs) * rate) / 1000, MOST_OWED_S);
    countedToMs = realMs;
    const seconds = Math.min(Math.floor(owedS), LONGEST_BATCH_S[simulator.getState().rate]);
    owedS -= seconds;
    if (seconds > 0) await pass(seconds);
    if (document.hidden && owedS >= 1) continue;
    await new Promise((resolve) => setTimeout(resolve, ((1 - owedS) * 1000) / rate));
  }
}
