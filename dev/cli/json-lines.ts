import type { DriveListener } from './headless-drive';

function roundOrNull(value: number | null): number | null {
  return value === null ? null : Math.round(value);
}

export function createJsonLinesListener(onLine: (line: string) => void): DriveListener {
  return {
    onState(state, timeMs) {
      const record = {
        type: 'state',
        timeMs: Math.round(timeMs),
        connection: state.connection,
        gear: state.gear,
        rpm: state.rpm,
        speedKmh: state.speedKmh,
        revTargetGear: state.revTargetGear,
        revTargetRpm: roundOrNull(state.revTargetRpm),
        revDelta: roundOrNull(state.revDelta),
      };
      onLine(JSON.stringify(record));
    },
    onDownshift({ timeMs, fromGear, toGear, result, errorRpm }) {
      const record = {
        type: 'downshift',
        timeMs: Math.round(timeMs),
        fromGear,
        toGear,
        result,
        errorRpm: roundOrNull(errorRpm),
      };
      onLine(JSON.stringify(record));
    },
  };
}

/** A reader such as `head` closes the pipe once it has enough lines, which is not an error. */
export function exitOnClosedPipe(error: NodeJS.ErrnoException): void {
  if (error.code !== 'EPIPE') throw error;
  process.exit(0);
}
