import type { LiveSample } from '../../sampling/live-sample';

const MIN_SPEED_KMH = 5;
const CELL_WIDTH_KMH = 2;
const CELL_HEIGHT_RPM = 100;
/** RPM crosses a cell in less time during a shift, so those samples are left out. */
const MIN_SAMPLES_PER_CELL = 2;

export type ChartSample = Pick<LiveSample, 'speedKmh' | 'rpm'>;

interface ChartSampler {
  addSample(sample: ChartSample): void;
  getSamples(): ChartSample[];
}

/** Keeps one sample for each cell of the ratio chart, so that a drive of any length fits. */
export function createChartSampler(): ChartSampler {
  const cells = new Map<string, ChartSample>();
  let previousKey = '';
  let consecutiveCount = 0;

  return {
    addSample({ speedKmh, rpm }) {
      const key = `${Math.round(speedKmh / CELL_WIDTH_KMH)},${Math.round(rpm / CELL_HEIGHT_RPM)}`;
      consecutiveCount = key === previousKey ? consecutiveCount + 1 : 1;
      previousKey = key;
      if (speedKmh >= MIN_SPEED_KMH && consecutiveCount === MIN_SAMPLES_PER_CELL) {
        cells.set(key, { speedKmh, rpm });
      }
    },
    getSamples: () => [...cells.values()],
  };
}
