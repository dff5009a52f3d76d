import type { DriveConfig, DriveDisplay } from '../drive/drive-display';
import type { LiveSample } from '../sampling/live-sample';
import { fitTrend } from '../sampling/trend';

const MIN_TARGET_SPEED_KMH = 10;

/**
 * A value is half a round trip old on arrival, and ages while it is displayed. Projecting over
 * the whole of that time would overshoot at the peak of a blip.
 */
const PROJECTED_SHARE_OF_LATENCY = 0.7;
const MAX_PROJECTION_MS = 100;
/** Smooths the whole-km/h steps of speed. RPM changes faster, so it uses the last two samples. */
const MARKER_SPEED_TREND_MS = 150;

type RevTarget = Pick<DriveDisplay, 'revTargetGear' | 'revTargetRpm' | 'revDelta'>;

const NO_TARGET: RevTarget = { revTargetGear: null, revTargetRpm: null, revDelta: null };

function projectRevDelta(
  history: readonly LiveSample[],
  rpmPerKmh: number,
  latencyMs: number,
): number {
  const projectionS = Math.min(PROJECTED_SHARE_OF_LATENCY * latencyMs, MAX_PROJECTION_MS) / 1000;
  const rpm = fitTrend(history, 'rpm', 0);
  const speed = fitTrend(history, 'speedKmh', MARKER_SPEED_TREND_MS);
  const revDeltaPerS = rpm.slopePerS - speed.slopePerS * rpmPerKmh;
  return rpm.value - speed.value * rpmPerKmh + revDeltaPerS * projectionS;
}

/** `history` holds the recent samples, up to and including `sample`. */
export function getRevTarget(
  sample: LiveSample,
  history: readonly LiveSample[],
  targetGear: number | null,
  config: DriveConfig,
): RevTarget {
  const ratio = config.gearRatios.find(({ gear }) => gear === targetGear);
  if (!ratio || sample.speedKmh < MIN_TARGET_SPEED_KMH) return NO_TARGET;

  const revTargetRpm = sample.speedKmh * ratio.rpmPerKmh;
  if (revTargetRpm > config.maxTargetRpm) return NO_TARGET;

  const revDelta = projectRevDelta(history, ratio.rpmPerKmh, sample.latencyMs);
  return { revTargetGear: ratio.gear, revTargetRpm, revDelta };
}
