import type { Fix } from '../../domain/ride/types';

/** Only 'granted' can record: approximate fixes would all fail the accuracy gate. */
export type LocationAccess = 'unasked' | 'granted' | 'denied' | 'approximate' | 'switched-off';

/**
 * 'display' feeds the screen while the app is in front.
 * 'ride' carries on in the background, under a persistent notification.
 */
export type LocationMode = 'off' | 'display' | 'ride';

/** Resolves once the batch is stored, so that the OS keeps the process alive until then. */
export type FixConsumer = (fixes: Fix[]) => Promise<void>;

export interface LocationSource {
  checkAccess(): Promise<LocationAccess>;
  /** Shows the system's prompt, if the system still allows one. */
  requestAccess(): Promise<LocationAccess>;
  /** Opens the page of the system settings that mends this lack of access. */
  openSettings(access: LocationAccess): Promise<void>;
  /** Calls never overlap and are safe to repeat. Rejects if the system refuses to start. */
  setMode(mode: LocationMode): Promise<void>;
  deliverTo(consumer: FixConsumer): void;
}
