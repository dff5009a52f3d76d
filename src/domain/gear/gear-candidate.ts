import type { LiveSample } from '../sampling/live-sample';
import type { GearRatio } from '../vehicle/vehicle';
import { findMatchingGear } from './gear-window';

/** An unbroken run of samples inside one gear's window. */
export interface GearCandidate {
  ratio: GearRatio;
  firstSample: LiveSample;
  lastSample: LiveSample;
  sampleCount: number;
  durationMs: number;
  minRpm: number;
}

/** Extends the run by `sample` or starts another. Returns null outside every window. */
export function updateCandidate(
  candidate: GearCandidate | null,
  sample: LiveSample,
  gearRatios: readonly GearRatio[],
): GearCandidate | null {
  const ratio = findMatchingGear(sample, gearRatios);
  if (!ratio) return null;

  const run =
    candidate?.ratio === ratio
      ? candidate
      : { firstSample: sample, sampleCount: 0, minRpm: sample.rpm };
  return {
    ratio,
    firstSample: run.firstSample,
    lastSample: sample,
    sampleCount: run.sampleCount + 1,
    durationMs: sample.t - run.firstSample.t,
    minRpm: Math.min(run.minRpm, sample.rpm),
  };
}
