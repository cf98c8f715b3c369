import axios, { type AxiosResponse } from 'axios';
import { millisecondsInDay } from 'date-fns/constants';
import { clamp } from '../../domain/numbers';
import type { Candidate } from '../../domain/search/shortlist';
import { Failure } from '../../lib/failures';
import { createQueue } from '../../lib/queue';
import type { Question } from './questions';
import { readRows } from './readRows';

export interface ClientOptions {
  serverUrl(): string;
  appVersion: string;
  timeoutMs?: number;
}

type Ask = (question: Question, signal?: AbortSignal) => Promise<Candidate[]>;

const TIMEOUT_MS = 10_000;
const GAP_MS = 1000;
const MIN_BACK_OFF_MS = 60_000;
const CACHED_ANSWERS = 100;

const REFUSALS = [403, 429];

/** The public server's answer to a query that looks like an IP address. */
const QUERY_DECLINED = 418;

/** One request at a time, a second apart. Recent answers are reused, and a refusal starts a pause. */
export function createPoliteClient(options: ClientOptions): Ask {
  const http = axios.create({
    headers: { 'User-Agent': `Velotrend/${options.appVersion} (GPS bike computer app)` },
    timeout: options.timeoutMs ?? TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });
  const enqueue = createQueue();
  const cache = new Map<string, { candidates: Candidate[]; expiresEpochMs: number }>();
  const quietUntilEpochMs = new Map<string, number>();
  let lastEndEpochMs = -Infinity;

  function recall(key: string): Candidate[] | undefined {
    const answer = cache.get(key);
    return answer && Date.now() < answer.expiresEpochMs ? answer.candidates : undefined;
  }

  function remember(key: string, candidates: Candidate[]): Candidate[] {
    cache.set(key, { candidates, expiresEpochMs: Date.now() + millisecondsInDay });
    const [oldest = key] = cache.keys();
    if (cache.size > CACHED_ANSWERS) cache.delete(oldest);
    return candidates;
  }

  async function send(
    server: string,
    params: Question,
    signal?: AbortSignal,
  ): Promise<Candidate[]> {
    if (Date.now() < (quietUntilEpochMs.get(server) ?? 0)) throw new Failure('search-refused');
    const restMs = Math.min(GAP_MS, lastEndEpochMs + GAP_MS - Date.now());
    if (restMs > 0) await new Promise((resolve) => setTimeout(resolve, restMs));
    // A search given up while it waited must not make the next one wait another second.
    if (signal?.aborted) throw new axios.CanceledError();

    const response = await http
      .get<unknown>(`${server}/search`, { params, signal })
      .catch((error: unknown) => Promise.reject(failureOf(error)))
      .finally(() => (lastEndEpochMs = Date.now()));

    if (response.status === 200 && Array.isArray(response.data)) return readRows(response.data);
    if (response.status === QUERY_DECLINED) return [];
    if (REFUSALS.includes(response.status) || response.headers['retry-after']) {
      quietUntilEpochMs.set(server, Date.now() + backOffMs(response));
      throw new Failure('search-refused');
    }
    throw new Failure('search-unavailable');
  }

  return async (question, signal) => {
    const server = options.serverUrl();
    const key = server + JSON.stringify(question).toLowerCase();
    // Looked up again in the queue, since the request ahead may be for the same thing.
    return (
      recall(key) ??
      enqueue(async () => recall(key) ?? remember(key, await send(server, question, signal)))
    );
  };
}

function failureOf(error: unknown): unknown {
  if (axios.isCancel(error)) return error;
  return axios.isAxiosError(error) && error.code === 'ETIMEDOUT'
    ? new Failure('search-timed-out')
    : new Failure('search-unavailable', 'The search server could not be reached.');
}

/** Retry-After holds either seconds or a date. */
function backOffMs({ headers }: AxiosResponse): number {
  const asked = String(headers['retry-after']);
  const askedMs = /^\d+$/.test(asked) ? Number(asked) * 1000 : Date.parse(asked) - Date.now();
  return clamp(askedMs || 0, MIN_BACK_OFF_MS, millisecondsInDay);
}
