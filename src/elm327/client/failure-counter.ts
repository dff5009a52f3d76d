const MAX_FAILURE_COUNT = 3;

/**
 * Three timeouts take 3 s, but three errors can take 0.2 s, and one clone answers `NO DATA` to five
 * or more valid requests in a row. Failures must last this long before they count as an outage.
 */
const MIN_OUTAGE_MS = 2000;

interface FailureCounter {
  /** Failures since creation or the last `reset`. */
  getCount(): number;
  addFailure(): void;
  isLimitReached(): boolean;
  reset(): void;
}

export function createFailureCounter(): FailureCounter {
  let failureCount = 0;
  let startMs = performance.now();

  return {
    getCount: () => failureCount,
    addFailure() {
      failureCount += 1;
    },
    isLimitReached: () =>
      failureCount >= MAX_FAILURE_COUNT && performance.now() - startMs >= MIN_OUTAGE_MS,
    reset() {
      failureCount = 0;
      startMs = performance.now();
    },
  };
}
