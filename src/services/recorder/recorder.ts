import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import {
  checkpointOf,
  clockTimeOf,
  closeSpell,
  createRide,
  discardRide,
  pauseRide,
  readRide,
  resumeRide,
  startRide,
  stepRide,
  stopRide,
  type Ride,
} from '../../domain/ride/ride';
import type { Fix, RideRules } from '../../domain/ride/types';
import type { RidePoint } from '../../domain/track';
import { createQueue } from '../../lib/queue';
import type { PlayBeep } from '../beeps';
import type { Changes } from '../changes';
import type { Database } from '../db/database';
import type { Notices } from '../notices';
import type { Clock, Device } from '../ports/device';
import { findOpenRide } from './findOpenRide';
import { createRelaunch, type Relaunch } from './relaunch';
import { createRideFeed } from './rideFeed';
import { newRideTrack, openRideLog, type RideLog, type Standing } from './rideLog';
import { createSilenceWatch } from './silenceWatch';
import type { LiveState, Recorder, StopOutcome } from './types';

const MIN_POINTS_TO_SAVE = 2;

interface Needs {
  database: Database;
  clock: Clock;
  device: Device;
  changes: Changes;
  notices: Notices;
  playBeep: PlayBeep;
  rules(): RideRules;
}

export function createRecorder(needs: Needs): Recorder {
  const { database, clock, device, changes, notices, playBeep, rules } = needs;
  const enqueue = createQueue();
  const feed = createRideFeed(database);
  const silence = createSilenceWatch(device, clock);
  let ride = createRide();
  let log: RideLog | null = null;
  let relaunch: Relaunch | null = null;

  const live = createStore<LiveState>(() => ({
    ...readRide(ride, rules(), clock.now()),
    startedAt: null,
    isRecovered: false,
    isWriteFailing: false,
    silenceS: null,
  }));

  function publish(flags?: Partial<LiveState>): void {
    const figures = readRide(ride, rules(), clock.now());
    const { position } = live.getState();
    live.setState({
      ...figures,
      // The same object while nothing moved, so that a tick of the clock redraws no map.
      position: shallow(position, figures.position) ? position : figures.position,
      silenceS: silence.longestS(),
      ...flags,
    });
  }

  function standing(): Standing {
    return {
      state: ride.phase === 'recording' ? 'recording' : 'paused',
      totals: readRide(ride, rules(), ride.clockMs).totals,
      checkpoint: checkpointOf(ride, ride.clockMs),
    };
  }

  function reportWrite(isWriteFailing: boolean): void {
    if (isWriteFailing !== live.getState().isWriteFailing) live.setState({ isWriteFailing });
  }

  async function commit(): Promise<void> {
    await log?.commit().then(
      () => reportWrite(false),
      () => reportWrite(true),
    );
  }

  function enter(next: Ride, flags?: Partial<LiveState>): Promise<void> {
    ride = next;
    silence.expectFrom(ride.phase === 'recording' ? clock.now() : null);
    publish(flags);
    return commit();
  }

  async function take(fixes: readonly Fix[]): Promise<void> {
    const nowMs = clock.now();
    const points: RidePoint[] = [];
    for (const fix of [...fixes].sort((a, b) => a.epochMs - b.epochMs)) {
      silence.hear(clockTimeOf(ride, fix, nowMs));
      const step = (relaunch?.step ?? stepRide)(ride, fix, rules(), nowMs);
      ride = step.ride;
      if (step.point) points.push(step.point);
      log?.add(step);
      step.beeps.forEach((beep) => playBeep(beep));
    }
    const hasNews =
      points.length > 0 || ride.phase === 'recording' || live.getState().isWriteFailing;
    // Begun first, so that a fault in a drawing cannot cost a point, nor a slow disk delay a figure.
    const stored = hasNews && log?.isWriteDue() && commit();
    feed.add(points);
    publish();
    await stored;
  }

  async function start(): Promise<void> {
    if (log) return;
    const nowMs = clock.now();
    log = openRideLog(database, newRideTrack(new Date(nowMs)), standing);
    feed.clear();
    silence.forget();
    await enter(startRide(ride, nowMs), { startedAt: log.written().startedAt });
  }

  async function stop(): Promise<StopOutcome> {
    const closing = log;
    if (!closing) return { kind: 'no-ride' };
    const isKept = closing.written().pointCount + closing.unwritten().length >= MIN_POINTS_TO_SAVE;
    // Fixes go on arriving meanwhile, and must neither join the ride nor reopen its track.
    ride = closeSpell(pauseRide(ride, clock.now()));
    log = null;
    try {
      await (isKept ? closing.save() : closing.discard());
    } catch {
      log = closing;
      await enter(ride);
      return { kind: 'not-saved' };
    }
    const end = isKept ? stopRide : discardRide;
    await enter(end(ride, clock.now()), {
      startedAt: null,
      isRecovered: false,
      isWriteFailing: false,
    });
    changes.announce('tracks', 'calories');
    if (isKept) return { kind: 'saved', track: closing.written() };
    feed.clear();
    return { kind: 'discarded' };
  }

  async function restore(): Promise<void> {
    const found = await database.read(findOpenRide);
    if (!found) return;
    const { lastStoredEpochMs } = found;
    ride = found.ride;
    log = openRideLog(database, found.track, standing);
    relaunch = createRelaunch(clock.now(), lastStoredEpochMs);
    const heardAtMs = clockTimeOf(ride, { epochMs: lastStoredEpochMs }, clock.now());
    if (ride.phase === 'recording') silence.expectFrom(heardAtMs);
    feed.suspend();
    publish({ startedAt: found.track.startedAt });
  }

  async function meetRider(): Promise<void> {
    if (!relaunch || !log) return;
    const offered = relaunch.offer(ride, clock.now());
    relaunch = null;
    feed.replay(log).catch((error) => notices.fail(error, 'not-loaded'));
    if (!offered) return;
    silence.forget();
    await enter(offered, { isRecovered: true });
  }

  return {
    live,
    observe: feed.observe,
    restore: () => enqueue(restore),
    meetRider: () => enqueue(meetRider),
    take,
    start: () => enqueue(start),
    pause: () => enqueue(() => enter(pauseRide(ride, clock.now()))),
    resume: () => enqueue(() => enter(resumeRide(ride, clock.now()), { isRecovered: false })),
    stop: () => enqueue(stop),
    retryWrite: () => enqueue(commit),
    refresh: () => publish(),
    dismissSilence() {
      silence.forget();
      publish();
    },
  };
}
