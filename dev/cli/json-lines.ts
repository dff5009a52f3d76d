import type { DriveListener } from './headless-drive';

export function printJsonLine(record: object): void {
  console.log(JSON.stringify(record));
}

function roundOrNull(value: number | null): number | null {
  return value === null ? null : Math.round(value);
}

export const JSON_LINES_PRINTER: DriveListener = {
  onState(state, timeMs) {
    printJsonLine({
      type: 'state',
      timeMs: Math.round(timeMs),
      connection: state.connection,
      gear: state.gear,
      rpm: state.rpm,
      speedKmh: state.speedKmh,
      revTargetGear: state.revTargetGear,
      revTargetRpm: roundOrNull(state.revTargetRpm),
      revDelta: roundOrNull(state.revDelta),
    });
  },
  onDownshift({ timeMs, fromGear, toGear, result, errorRpm }) {
    printJsonLine({
      type: 'downshift',
      timeMs: Math.round(timeMs),
      fromGear,
      toGear,
      result,
      errorRpm: roundOrNull(errorRpm),
    });
  },
};
