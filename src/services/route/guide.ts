import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import {
  progressOf,
  standDown,
  startFollowing,
  stepFollowing,
  type RouteProgress,
} from '../../domain/route/following';
import { createRouteLine, type RouteLine } from '../../domain/route/routeLine';
import type { Core } from '../core';
import type { LiveState } from '../recorder/types';

/** Keeps up with the rider along one line at a time, and vibrates when they leave it. */
interface Guide {
  progress: StoreApi<RouteProgress>;
  follow(line: RouteLine, riddenM: number): void;
  dismiss(): void;
}

export function createGuide({ recorder: { live }, ports: { clock, device } }: Core): Guide {
  const progress = createStore(() => progressOf(createRouteLine(), startFollowing()));
  let unsubscribe: (() => void) | undefined;

  function follow(line: RouteLine, riddenM: number): void {
    let following = startFollowing(riddenM < line.lengthM ? riddenM : 0);

    function step({ position, phase }: LiveState, before: LiveState): void {
      if (phase !== before.phase && before.phase === 'idle') following = startFollowing();
      if (phase !== before.phase && phase === 'idle') following = standDown(following);
      const wasOff = following.stage === 'off';
      following = stepFollowing(line, following, { position, phase, epochMs: clock.now() });
      if (following.stage === 'off' && !wasOff) device.vibrate();
      const next = progressOf(line, following);
      if (!shallow(next, progress.getState())) progress.setState(next);
    }

    unsubscribe?.();
    unsubscribe = live.subscribe(step);
    step(live.getState(), live.getState());
  }

  return { progress, follow, dismiss: () => unsubscribe?.() };
}
