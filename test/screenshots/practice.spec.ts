import { expect } from '@playwright/test';

import { createPracticeSeed, createShift } from '../support/practice-fixtures';
import { test } from '../support/preview-fixture';

const EARLIER_DRIVES = [4, 5, 4, 6, 5, 7, 7].map((matchedCount) =>
  Array.from({ length: 11 }, (_, index) =>
    createShift(3, index < matchedCount ? 50 : -400, { trace: [] }),
  ),
);
/** The errors of eight braking zones, each with a shift into 4th, 3rd and 2nd. */
const LATEST_DRIVE = [
  [40, -140, -310],
  [-60, 180, -520],
  [90, 420, -60],
  [120, -180, -340],
  [40, -90, -260],
  [160, -40, 70],
  [-120, 260, -30],
  [110, -70, 20],
].flatMap((errorsRpm) => errorsRpm.map((errorRpm, index) => createShift(4 - index, errorRpm)));

test('from Home to one shift', async ({ preview }) => {
  await preview.open(
    createPracticeSeed([...EARLIER_DRIVES, [], [createShift(3, null)], LATEST_DRIVE]),
  );
  await preview.saveScreenshot('home-unlocked', 'small', 'landscape', 'tablet');
  await preview.pressButton('Practice');
  await preview.saveScreenshot('practice-list', 'small');
  await preview.pressButton('Today, 18:42');
  await preview.saveScreenshot('practice-review', 'small');
  await preview.pressButton('Delete drive');
  await preview.saveScreenshot('practice-delete');
  await preview.pressButton('Cancel');
  await preview.pressButton('Shifts from 3 to 2');
  await expect(preview.locate('310 rpm too low')).toBeVisible();
  await preview.saveScreenshot('practice-shift', 'small');
});

const EMPTY_STATES = [
  { name: 'no-drives', url: '/practice', drives: [], text: 'No drives yet' },
  { name: 'no-downshifts', url: '/review?driveId=1', drives: [[]], text: 'No downshifts' },
  {
    name: 'slow-adapter',
    url: '/review?driveId=1',
    drives: [[createShift(3, null), createShift(2, null)]],
    text: 'Adapter too slow to measure',
  },
];

for (const { name, url, drives, text } of EMPTY_STATES) {
  test(name, async ({ preview }) => {
    await preview.open({ url, ...createPracticeSeed(drives) });
    await expect(preview.locate(text)).toBeVisible();
    await preview.saveScreenshot(`practice-${name}`);
  });
}
