import { range, sort } from 'd3-array';

import type { RatioCluster } from '../measurement/ratio-meter';
import { listKnownRatios, type RatioTable } from '../ratio-table';
import { findSameGear } from '../same-gear';
import { isPlausibleGearbox, type GearAssignment } from './gearbox-rules';

/** Wheelspin, clutch slip and reversing do not add up to this long at one ratio. */
const CERTAIN_GEAR_DURATION_MS = 20_000;

/** `gear` is null for a ratio that has to be numbered. */
type Candidate = Omit<GearAssignment, 'gear'> & { gear: number | null };

interface NumberedCluster {
  cluster: RatioCluster;
  /** Null if more than one number is plausible. */
  gear: number | null;
}

/**
 * Numbers the clusters that are not stored gears. A cluster gets a number only if every plausible
 * gearbox agrees on it. A brief cluster that fits no gearbox beside the longer ones is left out.
 */
export function numberClusters(
  clusters: readonly RatioCluster[],
  storedRatios: RatioTable,
): NumberedCluster[] {
  const gearCount = storedRatios.length;
  const candidates: Candidate[] = listKnownRatios(storedRatios).map((ratio) => ({
    ...ratio,
    isStored: true,
    cluster: findSameGear(clusters, ratio.rpmPerKmh),
  }));
  const gearClusters: RatioCluster[] = [];
  let gearboxes: GearAssignment[][] = [];
  for (const cluster of sort(clusters, ({ durationMs }) => -durationMs)) {
    if (findSameGear(candidates, cluster.rpmPerKmh)) continue;
    const candidate = { gear: null, rpmPerKmh: cluster.rpmPerKmh, isStored: false, cluster };
    const extendedGearboxes = listPlausibleGearboxes([...candidates, candidate], gearCount);
    if (extendedGearboxes.length === 0 && cluster.durationMs < CERTAIN_GEAR_DURATION_MS) continue;
    candidates.push(candidate);
    gearClusters.push(cluster);
    gearboxes = extendedGearboxes;
  }
  return gearClusters.map((cluster) => ({ cluster, gear: findAgreedGear(gearboxes, cluster) }));
}

function listPlausibleGearboxes(
  candidates: readonly Candidate[],
  gearCount: number,
): GearAssignment[][] {
  let gearboxes: GearAssignment[][] = [[]];
  for (const candidate of sort(candidates, ({ rpmPerKmh }) => -rpmPerKmh)) {
    gearboxes = gearboxes.flatMap((lowerGears) =>
      range((lowerGears.at(-1)?.gear ?? 0) + 1, gearCount + 1)
        .filter((gear) => candidate.gear === null || candidate.gear === gear)
        .map((gear) => [...lowerGears, { ...candidate, gear }]),
    );
  }
  return gearboxes.filter((assignments) => isPlausibleGearbox(assignments, gearCount));
}

function findAgreedGear(
  gearboxes: readonly GearAssignment[][],
  cluster: RatioCluster,
): number | null {
  const [first, ...others] = gearboxes
    .flat()
    .filter((assignment) => assignment.cluster === cluster);
  return first && others.every(({ gear }) => gear === first.gear) ? first.gear : null;
}
