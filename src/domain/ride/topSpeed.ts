const TOP_WINDOW_S = 3;

export interface TopSpeed {
  maxSpeedMs: number;
  /** The two readings before this one, for a median that drops a lone spike. */
  lastSpeedMs: number;
  olderSpeedMs: number;
  /** The medians that cover the window, newest first. */
  recent: readonly (readonly [speedMs: number, spanS: number])[];
}

export const NO_TOP_SPEED: TopSpeed = {
  maxSpeedMs: 0,
  lastSpeedMs: 0,
  olderSpeedMs: 0,
  recent: [],
};

/** Keeps the highest speed smoothed over 3 seconds. */
export function trackTopSpeed(top: TopSpeed, speedMs: number, stepS: number): TopSpeed {
  const { lastSpeedMs, olderSpeedMs } = top;
  const medianSpeedMs = Math.max(
    Math.min(lastSpeedMs, olderSpeedMs),
    Math.min(Math.max(lastSpeedMs, olderSpeedMs), speedMs),
  );
  let filledS = Math.min(stepS, TOP_WINDOW_S);
  let coveredM = medianSpeedMs * filledS;
  const recent: TopSpeed['recent'][number][] = [[medianSpeedMs, filledS]];
  for (const entry of top.recent) {
    const spanS = Math.min(entry[1], TOP_WINDOW_S - filledS);
    if (spanS <= 0) break;
    recent.push(entry);
    filledS += spanS;
    coveredM += entry[0] * spanS;
  }
  return {
    maxSpeedMs: Math.max(top.maxSpeedMs, coveredM / TOP_WINDOW_S),
    lastSpeedMs: speedMs,
    olderSpeedMs: lastSpeedMs,
    recent,
  };
}
