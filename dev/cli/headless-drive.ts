import { getVersion, subscribe } from 'valtio/vanilla';

import type { DriveConfig } from '../../src/domain/drive/drive-display';
import type { Downshift } from '../../src/domain/practice/downshift';
import type { LiveSample } from '../../src/domain/sampling/live-sample';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/settings';
import { DEFAULT_WINDOW_PCT } from '../../src/domain/vehicle/vehicle';
import type { ConnectionStatus } from '../../src/elm327/connection-status';
import { createDriveSession, type DriveState } from '../../src/state/drive/drive-session';

/** Both `ledFullRpm` and `redlineRpm`, so that no target is withheld. */
const MAX_TARGET_RPM = 12_000;

export interface DriveListener {
  /** Called for each sample and each other change, with a copy of the state. */
  onState?(state: DriveState, timeMs: number): void;
  onDownshift?(downshift: Downshift): void;
}

interface HeadlessDrive {
  addSample(sample: LiveSample): void;
  setStatus(status: ConnectionStatus): void;
  /** The listener is not called afterwards. */
  stop(): void;
}

/** `rpmPerKmh` starts with 1st gear, and has null for a gear without a ratio. */
export function createHeadlessConfig(
  rpmPerKmh: readonly (number | null)[],
  idleRpm: number | null,
): DriveConfig {
  return {
    gearRatios: rpmPerKmh.flatMap((ratio, index) =>
      ratio === null ? [] : [{ gear: index + 1, rpmPerKmh: ratio, windowPct: DEFAULT_WINDOW_PCT }],
    ),
    idleRpm,
    maxTargetRpm: MAX_TARGET_RPM,
    toleranceRpm: DEFAULT_SETTINGS.toleranceRpm,
  };
}

/** Runs Drive's session with a listener in place of the screen. */
export function createHeadlessDrive(
  config: DriveConfig,
  getTimeMs: () => number,
  listener: DriveListener,
): HeadlessDrive {
  const session = createDriveSession(config, (downshift) => listener.onDownshift?.(downshift));
  let reportedVersion = getVersion(session.state);
  let isStopped = false;

  function reportState(): void {
    reportedVersion = getVersion(session.state);
    if (!isStopped) listener.onState?.({ ...session.state }, getTimeMs());
  }

  function reportChangedState(): void {
    if (getVersion(session.state) !== reportedVersion) reportState();
  }

  // The session blanks stale values on a timer of its own.
  subscribe(session.state, reportChangedState);

  return {
    addSample(sample) {
      session.addSample(sample);
      reportState();
    },
    setStatus({ phase }) {
      session.setConnection(phase);
      reportChangedState();
    },
    stop() {
      isStopped = true;
      session.stop();
    },
  };
}
