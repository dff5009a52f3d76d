import { sum } from 'd3-array';

import type { LiveSample } from '../sampling/live-sample';

/** Even the slowest working link delivers a sample this often: three requests of 1 s each. */
export const MAX_SAMPLE_GAP_MS = 3000;

/** Consecutive samples, oldest first. Its owner ends it after some seconds, which bounds it. */
export type SteadyWindow = readonly LiveSample[];

export function getWindowDurationMs(window: SteadyWindow): number {
  return (window.at(-1)?.t ?? 0) - (window[0]?.t ?? 0);
}

/** Tells whether `sample` follows the window without a gap; false for an empty window. */
export function isContiguous(window: SteadyWindow, sample: LiveSample): boolean {
  return sample.t - (window.at(-1)?.t ?? -Infinity) <= MAX_SAMPLE_GAP_MS;
}

/** Returns NaN for an empty window. */
export function getWindowMean(window: SteadyWindow, signal: 'rpm' | 'speedKmh'): number {
  return sum(window, (sample) => sample[signal]) / window.length;
}
