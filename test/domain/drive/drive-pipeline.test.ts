import * as fc from 'fast-check';

import { findMatchingGear } from '../../../src/domain/gear/gear-window';
import { runDrive } from '../../support/run-drive';
import { createDriveConfig, createSamples } from '../../support/synthetic-drive';

const createRamp = (max) => fc.tuple(fc.nat(max), fc.nat(max));
const SEGMENT_FIELDS = {
  durationMs: fc.integer({ min: 50, max: 2000 }),
  speedKmh: fc.oneof(fc.nat(255), createRamp(255)),
  throttlePct: createRamp(100),
};
const ANY_DRIVE = fc.array(
  fc.oneof(
    fc.record({ ...SEGMENT_FIELDS, gear: fc.integer({ min: 1, max: 6 }) }),
    fc.record({ ...SEGMENT_FIELDS, rpm: createRamp(9000) }),
  ),
);

function checkAnyDrive(check) {
  fc.assert(fc.property(ANY_DRIVE, fc.constantFrom(30, 60, 400), check), { seed: 1 });
}

test('on any drive, a gear appears only after three consecutive samples in its window', () => {
  checkAnyDrive((segments, intervalMs) => {
    const { gearRatios } = createDriveConfig();
    const matchingGears = createSamples(segments, intervalMs).map(
      (sample) => findMatchingGear(sample, gearRatios)?.gear,
    );
    const gears = runDrive(segments, { intervalMs }).displays.map(({ gear }) => gear);

    gears.forEach((gear, index) => {
      if (gear === null || gear === gears[index - 1]) return;
      expect(matchingGears.slice(index - 2, index + 1)).toEqual([gear, gear, gear]);
    });
  });
});

test('on any drive, the three rev-match fields are all finite or all null', () => {
  checkAnyDrive((segments, intervalMs) => {
    const invalidFields = runDrive(segments, { intervalMs })
      .displays.map((display) => [display.revTargetGear, display.revTargetRpm, display.revDelta])
      .filter((fields) => !fields.every(Number.isFinite) && fields.some((field) => field !== null));
    expect(invalidFields).toEqual([]);
  });
});
