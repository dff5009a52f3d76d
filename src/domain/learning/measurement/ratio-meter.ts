import type { LiveSample } from '../../sampling/live-sample';
import { findSameGear } from '../same-gear';
import { getRunAcceleration, getRunDurationMs, getRunRatio, type RatioRun } from './ratio-run';
import { createRunDetector, type EngagedRun } from './run-detector';

const MAX_SHIFT_DURATION_MS = 3000;
/** Standard deviations: of rounded speed, and of the speed signal's lag among vehicles. */
const SPEED_ERROR_KMH = 0.3;
const TYPICAL_LAG_S = 0.15;

/** Everything observed about one gear, whose number is not known here. */
export interface RatioCluster {
  rpmPerKmh: number;
  durationMs: number;
  hasPulledAway: boolean;
  /** The number of direct shifts from this gear to each other one. */
  shiftCounts: Map<RatioCluster, number>;
  weight: number;
  meanLogRatio: number;
  meanAcceleration: number;
}

interface RatioMeter {
  /** No two start as the same gear, so their number is bounded. */
  readonly clusters: readonly RatioCluster[];
  /** Returns true if `clusters` changed, which happens at most once a second. */
  addSample(sample: LiveSample): boolean;
}

/**
 * Measures the ratios at which the clutch is up, with no knowledge of the vehicle.
 *
 * Vehicles report speed later than RPM, so a run shows log(ratio) + lag × relative acceleration.
 * Low gears are mostly used while accelerating and would read several per cent high. The lag is
 * therefore estimated too, as the slope of one weighted regression that all gears share.
 */
export function createRatioMeter(): RatioMeter {
  const runDetector = createRunDetector();
  const clusters: RatioCluster[] = [];
  let previous: { cluster: RatioCluster; endMs: number } | null = null;
  let covarianceSum = 0;
  // The initial value keeps the lag near 0 until there is evidence.
  let varianceSum = 1 / TYPICAL_LAG_S ** 2;

  function removeLag(logRatio: number, acceleration: number): number {
    return Math.exp(logRatio - (covarianceSum / varianceSum) * acceleration);
  }

  function addToCluster(run: RatioRun): RatioCluster {
    const logRatio = Math.log(getRunRatio(run));
    const acceleration = getRunAcceleration(run);
    const weight = getRunWeight(run);
    const cluster = findSameGear(clusters, removeLag(logRatio, acceleration)) ?? createCluster();
    if (cluster.weight === 0) clusters.push(cluster);

    // Welford's online update of weighted means and sums of squares.
    const accelerationDeviation = acceleration - cluster.meanAcceleration;
    cluster.weight += weight;
    cluster.meanAcceleration += (accelerationDeviation * weight) / cluster.weight;
    cluster.meanLogRatio += ((logRatio - cluster.meanLogRatio) * weight) / cluster.weight;
    varianceSum += weight * accelerationDeviation * (acceleration - cluster.meanAcceleration);
    covarianceSum += weight * accelerationDeviation * (logRatio - cluster.meanLogRatio);

    for (const each of clusters) {
      each.rpmPerKmh = removeLag(each.meanLogRatio, each.meanAcceleration);
    }
    return cluster;
  }

  function recordUse(cluster: RatioCluster, run: EngagedRun): void {
    cluster.durationMs += getRunDurationMs(run);
    cluster.hasPulledAway ||= run.isPullAway;
    if (
      previous &&
      previous.cluster !== cluster &&
      run.startMs - previous.endMs <= MAX_SHIFT_DURATION_MS
    ) {
      const { shiftCounts } = previous.cluster;
      shiftCounts.set(cluster, (shiftCounts.get(cluster) ?? 0) + 1);
    }
    previous = { cluster, endMs: run.endMs };
  }

  return {
    clusters,
    addSample(sample) {
      const run = runDetector.addSample(sample);
      if (run) recordUse(addToCluster(run), run);
      return run !== null;
    },
  };
}

function createCluster(): RatioCluster {
  return {
    rpmPerKmh: 0,
    durationMs: 0,
    hasPulledAway: false,
    shiftCounts: new Map(),
    weight: 0,
    meanLogRatio: 0,
    meanAcceleration: 0,
  };
}

/** Returns the inverse variance of the run's log ratio: fast, steady driving measures it best. */
function getRunWeight(run: RatioRun): number {
  const roundingError = SPEED_ERROR_KMH / (run.speedSum / run.sampleCount);
  const lagError = TYPICAL_LAG_S * getRunAcceleration(run);
  return 1 / (roundingError ** 2 + lagError ** 2);
}
