import { sort } from 'd3-array';

import type { LiveSample } from '../../sampling/live-sample';
import { createRatioMeter } from '../measurement/ratio-meter';
import {
  findOrderConflict,
  listBlankGears,
  setRatio,
  type NumberedRatio,
  type RatioTable,
} from '../ratio-table';
import { numberClusters } from './gear-numbering';

/** A briefer ratio helps to number the others, but is too rough to be stored. */
const MIN_REPORTED_DURATION_MS = 3000;

export interface AmbiguousRatio {
  rpmPerKmh: number;
  /** The blank gears that it could take with all ratios in order; never empty. */
  possibleGears: readonly number[];
}

export interface LearningResult {
  /** The stored ratios, unchanged, and those learned for the other gears. */
  rpmPerKmh: RatioTable;
  /** Ratios that are gears but could not be numbered, shortest gear first. */
  ambiguousRatios: readonly AmbiguousRatio[];
}

export interface RatioLearner {
  /** Returns true if the result may have changed. */
  addSample(sample: LiveSample): boolean;
  /** `assignedRatios` are ambiguous ratios that the driver numbered, which may settle others. */
  getResult(assignedRatios?: readonly NumberedRatio[]): LearningResult;
}

/** Learns the blank gears of `storedRatios` from ordinary driving, in constant memory. */
export function createRatioLearner(storedRatios: RatioTable): RatioLearner {
  const meter = createRatioMeter();

  return {
    addSample: meter.addSample,
    getResult(assignedRatios = []) {
      const fixedRatios = assignedRatios.reduce(setRatio, storedRatios);
      const ratios = [...fixedRatios];
      const unnumberedRatios: number[] = [];
      for (const { cluster, gear } of numberClusters(meter.clusters, fixedRatios)) {
        if (cluster.durationMs < MIN_REPORTED_DURATION_MS) continue;
        if (gear === null) unnumberedRatios.push(cluster.rpmPerKmh);
        else ratios[gear - 1] = cluster.rpmPerKmh;
      }
      const ambiguousRatios = sort(unnumberedRatios, (rpmPerKmh) => -rpmPerKmh)
        .map((rpmPerKmh) => ({
          rpmPerKmh,
          possibleGears: listPossibleGears(ratios, rpmPerKmh, unnumberedRatios),
        }))
        .filter(({ possibleGears }) => possibleGears.length > 0);
      return { rpmPerKmh: ratios, ambiguousRatios };
    },
  };
}

/** Leaves room for the other unnumbered ratios, unless there are more of them than blank gears. */
function listPossibleGears(
  ratios: RatioTable,
  rpmPerKmh: number,
  unnumberedRatios: readonly number[],
): number[] {
  const blankGears = listBlankGears(ratios);
  const shorterCount = unnumberedRatios.filter((other) => other > rpmPerKmh).length;
  const spareCount = blankGears.length - unnumberedRatios.length;
  const gears =
    spareCount < 0 ? blankGears : blankGears.slice(shorterCount, shorterCount + spareCount + 1);
  return gears.filter((gear) => !findOrderConflict(ratios, { gear, rpmPerKmh }));
}
