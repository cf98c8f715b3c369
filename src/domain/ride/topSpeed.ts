const TOP_WINDOW_S = 3;

export interface TopSpeed {
  maxMs: number;
  /** The two readings before this one, for a median that drops a lone spike. */
  lastMs: number;
  olderMs: number;
  /** The medians that cover the window, newest first. */
  recent: readonly (readonly [speedMs: number, spanS: number])[];
}

export const NO_TOP_SPEED: TopSpeed = { maxMs: 0, lastMs: 0, olderMs: 0, recent: [] };

/** Keeps the highest speed smoothed over 3 seconds. */
export function trackTopSpeed(top: TopSpeed, speedMs: number, stepS: number): TopSpeed {
  const { lastMs, olderMs } = top;
  const medianMs = Math.max(
    Math.min(lastMs, olderMs),
    Math.min(Math.max(lastMs, olderMs), speedMs),
  );
  let filledS = Math.min(stepS, TOP_WINDOW_S);
  let coveredM = medianMs * filledS;
  const recent: TopSpeed['recent'][number][] = [[medianMs, filledS]];
  for (const entry of top.recent) {
    const spanS = Math.min(entry[1], TOP_WINDOW_S - filledS);
    if (spanS <= 0) break;
    recent.push(entry);
    filledS += spanS;
    coveredM += entry[0] * spanS;
  }
  return {
    maxMs: Math.max(top.maxMs, coveredM / TOP_WINDOW_S),
    lastMs: speedMs,
    olderMs: lastMs,
    recent,
  };
}
