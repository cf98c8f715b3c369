import type { Database as SqlJsDatabase } from 'sql.js';
import type { Beep, Fix } from '../../src/domain/ride/types';
import type { Ports } from '../../src/services/ports';
import type { FixConsumer, LocationAccess, LocationMode } from '../../src/services/ports/location';
import type { PlaceSearch } from '../../src/services/ports/placeSearch';
import type { Sql } from '../../src/services/ports/sql';
import { createMemoryFiles, type MemoryFiles } from './memoryFiles';
import { connectTo, createDisk } from './sqlJs';

/** What a test may set, at first or at any later time. */
export interface PhoneConditions {
  access: LocationAccess;
  /** What the rider answers at the first prompt. */
  answer: LocationAccess;
  isInFront: boolean;
  isOffline: boolean;
  isDiskFull: boolean;
  isSpeakerBroken: boolean;
  refusesLocation: boolean;
  disk: SqlJsDatabase;
  placeSearch: PlaceSearch;
  now(): number;
  beforeStatement(statement: string): void | Promise<void>;
}

/** A phone for tests and benchmarks. Its storage outlasts the app's process. */
export interface TestPhone extends PhoneConditions {
  locationMode: LocationMode;
  isScreenKeptOn: boolean;
  beeps: Beep[];
  vibrations: number;
  settingsOpenedFor: LocationAccess[];
  files: MemoryFiles;
  /** Looks into the database behind the app's back. */
  sql: Sql;
  /** Kills any running process, mid-transaction if need be, and gives the ports for a new one. */
  newProcess(): Ports;
  deliver(fixes: Fix[]): Promise<void>;
  setInFront(isInFront: boolean): void;
}

export async function createTestPhone(
  conditions: Partial<PhoneConditions> = {},
): Promise<TestPhone> {
  const disk = conditions.disk ?? (await createDisk());
  let running: { consumer?: FixConsumer; frontListeners: ((isInFront: boolean) => void)[] };

  const phone: TestPhone = {
    access: 'granted',
    answer: 'granted',
    isInFront: true,
    isOffline: false,
    isDiskFull: false,
    isSpeakerBroken: false,
    refusesLocation: false,
    placeSearch: { search: async () => [] },
    now: () => Date.now(),
    beforeStatement: () => undefined,
    ...conditions,
    disk,
    locationMode: 'off',
    isScreenKeptOn: false,
    beeps: [],
    vibrations: 0,
    settingsOpenedFor: [],
    files: createMemoryFiles(() => phone.isDiskFull),
    sql: connectTo(disk),
    newProcess,
    deliver: async (fixes) => running.consumer?.(fixes),
    setInFront(isInFront) {
      phone.isInFront = isInFront;
      running.frontListeners.forEach((listener) => listener(isInFront));
    },
  };

  function newProcess(): Ports {
    const own: typeof running = (running = { frontListeners: [] });
    // A savepoint opens a transaction if there is none, so that there is always one to roll back.
    disk.exec('SAVEPOINT killed; ROLLBACK');

    async function beforeStatement(statement: string): Promise<void> {
      await phone.beforeStatement(statement);
      if (running !== own) await new Promise(() => undefined);
      if (phone.isDiskFull && statement === 'COMMIT') throw new Error('database or disk is full');
    }

    return {
      openSql: async () => connectTo(disk, beforeStatement),
      location: {
        checkAccess: async () => phone.access,
        requestAccess: async () =>
          phone.access === 'unasked' ? (phone.access = phone.answer) : phone.access,
        openSettings: async (access) => void phone.settingsOpenedFor.push(access),
        async setMode(mode) {
          if (phone.refusesLocation && mode !== 'off') throw new Error('Refused');
          phone.locationMode = mode;
        },
        deliverTo: (consumer) => void (own.consumer = consumer),
      },
      connectPlaceSearch: () => ({ search: (...request) => phone.placeSearch.search(...request) }),
      files: phone.files,
      beeper: {
        async play(beep) {
          if (phone.isSpeakerBroken) throw new Error('No audio session');
          phone.beeps.push(beep);
        },
      },
      device: {
        appVersion: '9.9.9',
        isInFront: () => phone.isInFront,
        onFrontChange: (listener) => void own.frontListeners.push(listener),
        keepScreenOn: async (isOn) => void (phone.isScreenKeptOn = isOn),
        isOffline: async () => phone.isOffline,
        vibrate: () => void (phone.vibrations += 1),
      },
      clock: { now: () => phone.now() },
    };
  }

  return phone;
}
