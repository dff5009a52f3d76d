import { createDrivePipeline } from '../../../../src/domain/drive/drive-pipeline';
import type { LiveSample } from '../../../../src/domain/sampling/live-sample';
import {
  createDriveConfig,
  createSamples,
  type DriveSegment,
} from '../../../support/synthetic-drive';

// Every segment is at 60 km/h, where 4th needs 2340 rpm, 3rd 3078 rpm and 2nd 4752 rpm. The throttle
// reads 15 % unless a segment opens it.

export function holdGear(gear: number, durationMs = 1500): DriveSegment {
  return { durationMs, speedKmh: 60, gear };
}

export function rampRpm(
  start: number,
  end: number,
  durationMs: number,
  throttlePct?: number,
): DriveSegment {
  return { durationMs, speedKmh: 60, rpm: [start, end], throttlePct };
}

/** From 3rd to 2nd: a blip, a fall at 1000 rpm/s until `biteRpm`, and 100 ms of clutch slip. */
function createBlippedShift(peakRpm: number, biteRpm: number): DriveSegment[] {
  return [
    holdGear(3),
    rampRpm(3078, 2928, 150),
    rampRpm(2928, peakRpm, 250, 70),
    rampRpm(peakRpm, biteRpm, peakRpm - biteRpm),
    rampRpm(biteRpm, 4752, 100),
    holdGear(2),
  ];
}

export const SHIFTS = {
  matched: createBlippedShift(5002, 4902),
  'too-high': createBlippedShift(5352, 5252),
  'too-low': createBlippedShift(4452, 4352),
  late: createBlippedShift(4802, 4202),
  'no-blip': [holdGear(3), rampRpm(3078, 2478, 600), rampRpm(2478, 4752, 500), holdGear(2)],
};

export function detectInSamples(samples: LiveSample[], config = createDriveConfig()) {
  const pipeline = createDrivePipeline(config);
  return samples.flatMap((sample) => {
    const { downshift } = pipeline.addSample(sample);
    return downshift ? [{ ...downshift, reportedMs: sample.t }] : [];
  });
}

export function detectDownshifts(segments: DriveSegment[], config = createDriveConfig()) {
  return detectInSamples(createSamples(segments), config);
}
