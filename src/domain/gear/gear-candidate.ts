import type { LiveSample } from '../sampling/live-sample';
import type { GearRatio } from '../vehicle/vehicle';
import { findMatchingGear } from './gear-window';

/** An unbroken run of samples inside one gear's window. */
export interface GearCandidate {
  ratio: GearRatio;
  sampleCount: number;
  durationMs: number;
  lastSample: LiveSample;
  /** The first sample with the run's lowest speed. */
  slowestSample: LiveSample;
  minRpm: number;
}

function startCandidate(ratio: GearRatio, sample: LiveSample): GearCandidate {
  return {
    ratio,
    sampleCount: 1,
    durationMs: 0,
    lastSample: sample,
    slowestSample: sample,
    minRpm: sample.rpm,
  };
}

function extendCandidate(candidate: GearCandidate, sample: LiveSample): GearCandidate {
  const { ratio, sampleCount, durationMs, lastSample, slowestSample, minRpm } = candidate;
  return {
    ratio,
    sampleCount: sampleCount + 1,
    durationMs: durationMs + sample.t - lastSample.t,
    lastSample: sample,
    slowestSample: sample.speedKmh < slowestSample.speedKmh ? sample : slowestSample,
    minRpm: Math.min(minRpm, sample.rpm),
  };
}

/** Extends the run by `sample` or starts another. Returns null outside every window. */
export function updateCandidate(
  candidate: GearCandidate | null,
  sample: LiveSample,
  gearRatios: readonly GearRatio[],
): GearCandidate | null {
  const ratio = findMatchingGear(sample, gearRatios);
  if (!ratio) return null;
  return candidate?.ratio === ratio
    ? extendCandidate(candidate, sample)
    : startCandidate(ratio, sample);
}
