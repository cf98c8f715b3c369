import type { RideStep } from '../../domain/ride/ride';
import type { CalorieBurn } from '../../domain/ride/types';
import { nameRide } from '../../domain/rideName';
import { newTrack, type RidePoint, type Totals, type Track } from '../../domain/track';
import { newId } from '../../lib/ids';
import { createQueue } from '../../lib/queue';
import { addBurns } from '../db/calorieRecords';
import type { Database } from '../db/database';
import { deleteCheckpoint, putCheckpoint } from '../db/rideCheckpoints';
import { insertPoints, selectOutline, selectPoints } from '../db/trackPoints';
import { deleteTrack, putTrack } from '../db/tracks';
import type { Sql } from '../ports/sql';

/** A backlog is retried each time it grows by this share, so a full disk costs the same each fix. */
const RETRY_GROWTH = 0.01;

/** The ride as of the last step that was added. */
export interface Standing {
  state: 'recording' | 'paused';
  totals: Totals;
  checkpoint: string;
}

/**
 * The stored side of one open ride. Steps may be added while a write is under way, and what a slow
 * or failed write leaves over goes into the next one.
 */
export interface RideLog {
  /** The track as last written. */
  written(): Track;
  unwritten(): readonly RidePoint[];
  add(step: RideStep): void;
  isWriteDue(): boolean;
  commit(): Promise<void>;
  save(): Promise<void>;
  discard(): Promise<void>;
}

export function newRideTrack(startedAt: Date): Track {
  return newTrack({
    id: newId('ride'),
    name: nameRide(startedAt),
    source: 'recorded',
    state: 'recording',
    startedAt: startedAt.toISOString(),
  });
}

export function openRideLog(database: Database, opened: Track, standing: () => Standing): RideLog {
  const enqueue = createQueue();
  const points: RidePoint[] = [];
  const burns: CalorieBurn[] = [];
  let written = opened;
  let triedPoints = 0;

  async function write(isLast: boolean): Promise<void> {
    // Taken in one go, so that the totals are always those of the points stored with them.
    const { state, totals, checkpoint } = standing();
    const [newPoints, newBurns] = [[...points], [...burns]];
    const track = { ...written, ...totals, state, pointCount: written.pointCount + points.length };
    triedPoints = points.length;
    written = await database.write(async (sql) => {
      await putTrack(sql, track);
      await insertPoints(sql, track.id, written.pointCount, newPoints);
      await addBurns(sql, track.id, newBurns);
      if (isLast) return closeTrack(sql, track);
      await putCheckpoint(sql, track.id, checkpoint);
      return track;
    });
    points.splice(0, newPoints.length);
    burns.splice(0, newBurns.length);
    triedPoints = 0;
  }

  return {
    written: () => written,
    unwritten: () => points,
    add(step) {
      if (step.point) points.push(step.point);
      burns.push(...step.burns);
    },
    isWriteDue: () => points.length >= Math.floor(triedPoints * (1 + RETRY_GROWTH)),
    commit: () => enqueue(() => write(false)),
    save: () => enqueue(() => write(true)),
    discard: () => enqueue(() => database.write((sql) => deleteTrack(sql, written.id))),
  };
}

async function closeTrack(sql: Sql, track: Track): Promise<Track> {
  const [last] = await selectPoints(sql, track.id, track.pointCount - 1, track.pointCount);
  // The last point's time, because a recovered ride may be saved days after it ended.
  const endedAt = new Date(last?.epochMs ?? track.startedAt).toISOString();
  const saved: Track = {
    ...track,
    state: 'saved',
    endedAt,
    outline: await selectOutline(sql, track),
  };
  await putTrack(sql, saved);
  await deleteCheckpoint(sql, track.id);
  return saved;
}
