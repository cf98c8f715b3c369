import { addMonths } from 'date-fns/addMonths';
import { createProfileBuilder, type TrackProfile } from '../../domain/chart/trackProfile';
import { splitBySegment, type RideSums, type Track, type TrackPoint } from '../../domain/track';
import { Failure } from '../../lib/failures';
import type { Core } from '../core';
import { forEachPointPage, samplePoints } from '../db/trackPoints';
import {
  deleteTrack,
  findTrack,
  renameTrack,
  selectSavedTracks,
  sumRides,
  type TrackCursor,
} from '../db/tracks';
import { createExporter, type Exporter } from './exporter';
import { createImporter, type Importer } from './importer';
import { createRouteChoice, type RouteChoice } from './routeChoice';

export interface TrackPage {
  tracks: Track[];
  /** Null on the last page. */
  next: TrackCursor | null;
}

export interface TrackService extends Importer, Exporter, Omit<RouteChoice, 'welcome'> {
  /** Saved tracks, newest first. Reads no points. */
  page(after: TrackCursor | null): Promise<TrackPage>;
  sumMonth(startEpochMs: number): Promise<RideSums>;
  find(id: string): Promise<Track | null>;
  /** Enough of the track to draw it small, at a cost that ignores its length. */
  sketch(track: Track): Promise<TrackPoint[][]>;
  /** After an abort it covers only the points read so far. */
  profile(track: Track, signal?: AbortSignal): Promise<TrackProfile>;
  rename(id: string, name: string): Promise<void>;
  remove(id: string): Promise<void>;
  /** Lets the rider pick a file, imports it and says so. Rejects with the cause of a failure. */
  pickAndImport(): Promise<void>;
}

const PAGE_TRACKS = 20;
const SKETCH_POINTS = 1000;

export function createTrackService(core: Core): TrackService {
  const { database, changes, notices, ports } = core;
  const importer = createImporter(core);
  const { welcome, ...routeChoice } = createRouteChoice(core);

  return {
    ...importer,
    ...routeChoice,
    ...createExporter(core),
    async page(after) {
      const tracks = await database.read((sql) => selectSavedTracks(sql, after, PAGE_TRACKS));
      const last = tracks[PAGE_TRACKS - 1];
      return { tracks, next: last ? { startedAt: last.startedAt, id: last.id } : null };
    },
    sumMonth: (startEpochMs) =>
      database.read((sql) => sumRides(sql, new Date(startEpochMs), addMonths(startEpochMs, 1))),
    find: (id) => database.read((sql) => findTrack(sql, id)),
    sketch: (track) =>
      database.read((sql) => samplePoints(sql, track, SKETCH_POINTS)).then(splitBySegment),
    async profile(track, signal) {
      const builder = createProfileBuilder(track);
      await forEachPointPage(database, track, (points) => points.forEach(builder.add), signal);
      return builder.finish();
    },
    async rename(id, name) {
      await database.write((sql) => renameTrack(sql, id, name));
      changes.announce('tracks');
    },
    async remove(id) {
      const track = await database.read((sql) => findTrack(sql, id));
      await database.write((sql) => deleteTrack(sql, id));
      changes.announce('tracks');
      if (track?.source === 'recorded') changes.announce('calories');
    },
    async pickAndImport() {
      const file = await ports.files
        .pick()
        .catch(() => Promise.reject(new Failure('file-unreadable')));
      if (!file) return;
      const outcome = await importer.importFile(file);
      if (outcome.kind === 'cancelled') notices.tell('Import cancelled', 'Nothing was added.');
      else await welcome(outcome);
    },
  };
}
