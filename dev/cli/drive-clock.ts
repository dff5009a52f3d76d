interface DriveClock {
  /** Converts a `performance.now()` time, by default the present one, to the drive's time. */
  getTimeMs(monotonicMs?: number): number;
  /** Only the first call has an effect. */
  start(): void;
  isRunning(): boolean;
}

/** Returns a clock that stands at `startMs` until it is started. */
export function createDriveClock(startMs: number): DriveClock {
  let startedAtMs: number | undefined;

  return {
    getTimeMs: (monotonicMs = performance.now()) =>
      startMs + (startedAtMs === undefined ? 0 : monotonicMs - startedAtMs),
    start() {
      startedAtMs ??= performance.now();
    },
    isRunning: () => startedAtMs !== undefined,
  };
}
