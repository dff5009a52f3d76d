import { proxy } from 'valtio/vanilla';

import type { DriveConfig, DriveDisplay } from '../../domain/drive/drive-display';
import { createDrivePipeline } from '../../domain/drive/drive-pipeline';
import type { Downshift } from '../../domain/practice/downshift';
import { createLatencyMeter } from '../../domain/sampling/latency-meter';
import { getMaxSampleIntervalMs, type LiveSample } from '../../domain/sampling/live-sample';
import type { ConnectionStatus } from '../../elm327/connection-status';

/** The display is blanked when the next sample is this much later than the link's rate implies. */
const STALE_MARGIN_MS = 300;

interface LiveValues extends DriveDisplay {
  rpm: number | null;
  speedKmh: number | null;
  latencyMs: number | null;
}

export interface DriveState extends LiveValues {
  connection: ConnectionStatus['phase'] | 'scanning';
  accelG: number;
  peakPosG: number;
  peakNegG: number;
}

const EMPTY_LIVE_VALUES: LiveValues = {
  gear: null,
  isNeutral: false,
  revTargetGear: null,
  revTargetRpm: null,
  revDelta: null,
  rpm: null,
  speedKmh: null,
  latencyMs: null,
};

interface DriveSession {
  state: DriveState;
  addSample(sample: LiveSample): void;
  setConnection(connection: DriveState['connection']): void;
  /** Blanks the display, forgets the gear and cancels the session's timer. */
  stop(): void;
}

/** Keeps a `DriveState` current. Drive, Demo and the headless commands all run this. */
export function createDriveSession(
  config: DriveConfig,
  onDownshift: (downshift: Downshift) => void,
): DriveSession {
  const state = proxy<DriveState>({
    ...EMPTY_LIVE_VALUES,
    connection: 'idle',
    accelG: 0,
    peakPosG: 0,
    peakNegG: 0,
  });
  const latencyMeter = createLatencyMeter();
  let pipeline = createDrivePipeline(config);
  let staleTimer: ReturnType<typeof setTimeout> | undefined;
  let staleAtMs = 0;

  function clearLiveValues(): void {
    clearTimeout(staleTimer);
    staleTimer = undefined;
    Object.assign(state, EMPTY_LIVE_VALUES);
  }

  /** A sample only moves `staleAtMs`, which is cheaper than restarting the timer. */
  function clearIfStale(): void {
    const remainingMs = staleAtMs - performance.now();
    if (remainingMs >= 1) staleTimer = setTimeout(clearIfStale, remainingMs);
    else clearLiveValues();
  }

  function resetSession(): void {
    clearLiveValues();
    pipeline = createDrivePipeline(config);
  }

  return {
    state,
    addSample(sample) {
      const { display, downshift } = pipeline.addSample(sample);
      state.gear = display.gear;
      state.isNeutral = display.isNeutral;
      state.revTargetGear = display.revTargetGear;
      state.revTargetRpm = display.revTargetRpm;
      state.revDelta = display.revDelta;
      state.rpm = sample.rpm;
      state.speedKmh = sample.reportedSpeedKmh;
      state.latencyMs = latencyMeter.addSample(sample);
      staleAtMs = performance.now() + getMaxSampleIntervalMs(sample) + STALE_MARGIN_MS;
      if (staleTimer === undefined) clearIfStale();
      if (downshift) onDownshift(downshift);
    },
    setConnection(connection) {
      state.connection = connection;
      if (connection !== 'ready') resetSession();
    },
    stop: resetSession,
  };
}
