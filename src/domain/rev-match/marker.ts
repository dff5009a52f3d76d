/** The rev-match bar spans this `revDelta` on each side of the target. */
export const MARKER_RANGE_RPM = 1500;

/** Returns true when the marker is green, and false when it is amber. */
export function isRevMatched(revDelta: number, toleranceRpm: number): boolean {
  return Math.abs(revDelta) <= toleranceRpm;
}
