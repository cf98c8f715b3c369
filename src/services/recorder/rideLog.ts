import { OUTLINE_POINTS, outlineOf } from '../../domain/outline';
import type { RideStep } from '../../domain/ride/ride';
import type { CalorieBurn } from '../../domain/ride/types';
import { nameRide } from '../../domain/rideName';
import {
  NO_TOTALS,
  splitBySegment,
  type RidePoint,
  type Totals,
  type Track,
} from '../../domain/track';
import { newId } from '../../lib/ids';
import { addBurns } from '../db/calorieRecords';
import type { Database } from '../db/database';
import { deleteCheckpoint, putCheckpoint } from '../db/rideCheckpoints';
import { insertPoints, samplePoints } from '../db/trackPoints';
import { deleteTrack, putTrack } from '../db/tracks';
import type { Sql } from '../ports/sql';

/** A backlog is retried each time it grows by this share, so a full disk costs the same each fix. */
const RETRY_GROWTH = 0.01;

/** The stored side of one open ride. What a failed write leaves over goes into the next one. */
export interface RideLog {
  /** The track as last written. */
  written(): Track;
  unwritten(): readonly RidePoint[];
  add(step: RideStep): void;
  isWriteDue(): boolean;
  commit(state: 'recording' | 'paused', totals: Totals, checkpoint: string): Promise<void>;
  save(totals: Totals): Promise<void>;
  discard(): Promise<void>;
}

export function newRideTrack(startedAt: Date): Track {
  return {
    ...NO_TOTALS,
    id: newId('ride'),
    name: nameRide(startedAt),
    source: 'recorded',
    state: 'recording',
    startedAt: startedAt.toISOString(),
    endedAt: null,
    pointCount: 0,
    outline: [],
    contentHash: null,
  };
}

export function openRideLog(database: Database, opened: Track): RideLog {
  let written = opened;
  let points: RidePoint[] = [];
  let burns: CalorieBurn[] = [];
  let triedPoints = 0;

  async function write(
    changes: Partial<Track>,
    finish: (sql: Sql, track: Track) => Promise<void>,
  ): Promise<void> {
    const track = { ...written, ...changes, pointCount: written.pointCount + points.length };
    triedPoints = points.length;
    await database.write(async (sql) => {
      await putTrack(sql, track);
      await insertPoints(sql, track.id, written.pointCount, points);
      await addBurns(sql, track.id, burns);
      await finish(sql, track);
    });
    written = track;
    points = [];
    burns = [];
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
    commit: (state, totals, checkpoint) =>
      write({ ...totals, state }, (sql, { id }) => putCheckpoint(sql, id, checkpoint)),
    save: (totals) => write({ ...totals, state: 'saved' }, closeTrack),
    discard: () => database.write((sql) => deleteTrack(sql, written.id)),
  };
}

async function closeTrack(sql: Sql, track: Track): Promise<void> {
  const sample = await samplePoints(sql, track, OUTLINE_POINTS);
  // The last point's time, because a recovered ride may be saved days after it ended.
  const endedAt = new Date(sample.at(-1)?.epochMs ?? track.startedAt).toISOString();
  await putTrack(sql, { ...track, endedAt, outline: outlineOf(splitBySegment(sample)) });
  await deleteCheckpoint(sql, track.id);
}
