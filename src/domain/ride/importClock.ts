/** A longer step within a segment is a wrong date, not a rest. */
const LONGEST_STEP_MS = 86_400_000;

interface ImportClock {
  /** Begins a segment. */
  restart(): void;
  /** Seconds since the last time: 0 when that cannot be told, null when this is no new time. */
  tick(epochMs: number | null): number | null;
  elapsedS(): number;
}

/** Makes a duration out of a file's times, which may be missing, repeated, stray or reset. */
export function createImportClock(): ImportClock {
  let elapsedMs = 0;
  // NaN is "none yet": no step from it is usable.
  let lastMs = NaN;
  let olderMs = NaN;
  let lastStepMs = 0;

  return {
    restart() {
      lastMs = olderMs = NaN;
    },
    tick(epochMs) {
      if (epochMs === null || epochMs === lastMs) return null;
      const stepMs = usable(epochMs - lastMs);
      const acrossMs = usable(epochMs - olderMs);
      const wasStray = acrossMs > 0 && (lastMs < olderMs || lastMs > epochMs);
      elapsedMs += wasStray ? acrossMs - lastStepMs : stepMs;
      lastStepMs = wasStray ? 0 : stepMs;
      olderMs = wasStray ? NaN : lastMs;
      lastMs = epochMs;
      return lastStepMs / 1000;
    },
    elapsedS: () => elapsedMs / 1000,
  };
}

function usable(stepMs: number): number {
  return stepMs > 0 && stepMs <= LONGEST_STEP_MS ? stepMs : 0;
}
