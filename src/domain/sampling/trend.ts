import type { LiveSample } from './live-sample';

interface Trend {
  /** The line's value at the last sample. */
  value: number;
  slopePerS: number;
}

/**
 * Fits a least-squares line to the last `windowMs` of `samples`, or to the last two samples if the
 * window holds fewer. A constant signal yields exactly its value and a slope of 0.
 */
export function fitTrend(
  samples: readonly LiveSample[],
  signal: 'rpm' | 'speedKmh',
  windowMs: number,
): Trend {
  const last = samples[samples.length - 1];
  if (!last) throw new RangeError(`Cannot fit a trend to 0 samples: signal=${signal}`);

  const windowStart = samples.findLastIndex((sample) => last.t - sample.t > windowMs) + 1;
  const points = samples.slice(Math.min(windowStart - samples.length, -2));
  const sums = { x: 0, y: 0, xx: 0, xy: 0 };
  for (const point of points) {
    const x = (point.t - last.t) / 1000;
    const y = point[signal] - last[signal];
    sums.x += x;
    sums.y += y;
    sums.xx += x * x;
    sums.xy += x * y;
  }
  const count = points.length;
  const slopePerS =
    sums.xx === 0 ? 0 : (count * sums.xy - sums.x * sums.y) / (count * sums.xx - sums.x ** 2);
  return { value: last[signal] + (sums.y - slopePerS * sums.x) / count, slopePerS };
}
