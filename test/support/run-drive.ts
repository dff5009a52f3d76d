import type { DriveConfig } from '../../src/domain/drive/drive-display';
import { createDrivePipeline } from '../../src/domain/drive/drive-pipeline';
import { createDriveConfig, createSamples, type DriveSegment } from './synthetic-drive';

function removeRepeats<Value>(values: Value[]) {
  return values.filter((value, index) => index === 0 || value !== values[index - 1]);
}

/** Runs a synthetic drive through the pipeline, and returns what was displayed. */
export function runDrive(
  segments: DriveSegment[],
  { intervalMs, ...config }: Partial<DriveConfig> & { intervalMs?: number } = {},
) {
  const pipeline = createDrivePipeline(createDriveConfig(config));
  const displays = createSamples(segments, intervalMs).map((sample) => {
    const { display } = pipeline.addSample(sample);
    return { ...display, t: sample.t, symbol: display.gear ?? (display.isNeutral ? 'N' : '–') };
  });
  return {
    displays,
    lastDisplay: displays.at(-1),
    /** Each change of the gear display, such as "N – 1 – 2". */
    gearSequence: removeRepeats(displays.map(({ symbol }) => symbol)).join(' '),
    targetGearSequence: removeRepeats(displays.map(({ revTargetGear }) => revTargetGear)),
    getDisplayAt: (timeMs: number) => displays.find(({ t }) => t >= timeMs),
  };
}
