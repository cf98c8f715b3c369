import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocationMode } from '../../src/services/ports/location';
import { recall, remember } from './memory';
import { readOptions, type Options } from './options';

interface SimulatorState extends Options {
  /** What the phone's system shows over the app. */
  systemScreen: 'prompt' | 'settings' | null;
  locationMode: LocationMode;
  epochMs: number;
  progress: 'Waiting' | 'Riding' | 'Finished';
  /** How much of the ride is behind the rider, from 0 to 1. */
  rideShare: number;
  recording: { name: string; text: string } | null;
  beeps: string[];
  vibrations: number;
}

/** The stand-ins obey and report to this one store, and the panel shows and changes it. */
export type Simulator = StoreApi<SimulatorState>;

export function createSimulator(params: URLSearchParams): Simulator {
  const answered = { permission: recall('permission') ?? 'ask', ...Object.fromEntries(params) };
  return createStore<SimulatorState>(() => ({
    ...readOptions(new URLSearchParams(answered)),
    systemScreen: null,
    locationMode: 'off',
    epochMs: 0,
    progress: 'Waiting',
    rideShare: 0,
    recording: recall('recording'),
    beeps: [],
    vibrations: 0,
  }));
}

/** A choice goes into the address as well, so that a reload or a copied link keeps it. */
export function choose(simulator: Simulator, choices: Partial<Options>): void {
  const params = new URLSearchParams(location.search);
  for (const [name, value] of Object.entries(choices)) params.set(name, value);
  showInAddress(params);
  if (choices.permission) remember('permission', choices.permission);
  simulator.setState(choices);
}

export function showInAddress(params: URLSearchParams): void {
  for (const page of new Set([window, window.parent])) {
    const address = new URL(page.location.href);
    address.search = params.toString();
    page.history.replaceState(null, '', address);
  }
}
