import type { Beep } from '../../domain/ride/types';

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

export interface Beeper {
  /** Resolves when the tone has ended, so that the next can follow it. May reject. */
  play(beep: Beep): Promise<void>;
}

export interface Device {
  appVersion: string;
  isInFront(): boolean;
  onFrontChange(listener: (isInFront: boolean) => void): void;
  /** Safe to repeat, and never rejects. */
  keepScreenOn(isOn: boolean): Promise<void>;
  /** True only when the phone knows that it has no connection. */
  isOffline(): Promise<boolean>;
  vibrate(): void;
}
