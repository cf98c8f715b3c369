import type { StoreApi } from 'zustand/vanilla';
import type { Fix, LiveFigures } from '../../domain/ride/types';
import type { Track } from '../../domain/track';
import type { RideObserver } from './rideFeed';

export interface LiveState extends LiveFigures {
  /** When the open ride started. */
  startedAt: string | null;
  /** A ride found at launch is waiting for Resume or Save. */
  isRecovered: boolean;
  isWriteFailing: boolean;
  /** How long the system once withheld fixes in the background, if that was long. */
  silenceS: number | null;
}

export type StopOutcome =
  | { kind: 'saved'; track: Track }
  | { kind: 'discarded' }
  /** The ride stays open, paused, with nothing lost. */
  | { kind: 'not-saved' }
  | { kind: 'no-ride' };

/** Commands wait in one queue, and one that does not fit the phase does nothing. */
export interface Recorder {
  live: StoreApi<LiveState>;
  observe(observer: RideObserver): void;
  /** Picks up the ride that was open when the process last ended. */
  restore(): Promise<void>;
  /** The rider has opened the app: offers a restored ride, and brings observers up to date. */
  meetRider(): Promise<void>;
  /** Shows the fixes at once, and resolves when they are stored. */
  take(fixes: readonly Fix[]): Promise<void>;
  start(): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<StopOutcome>;
  retryWrite(): Promise<void>;
  /** Lets the clock move the figures on: elapsed time, and dashes once fixes cease. */
  refresh(): void;
  dismissSilence(): void;
}
