import { expect } from '@playwright/test';

import { createPracticeSeed } from '../support/practice-fixtures';
import { test } from '../support/preview-fixture';

test('leaving Drive after the simulated car’s drive cycle opens a review of its four downshifts', async ({
  preview,
}) => {
  await preview.open({
    ...createPracticeSeed([]),
    hasAdapter: true,
    simulation: { car: { behaviour: 'drive-cycle' } },
  });
  await preview.pauseTime();
  await preview.pressButton('Drive');
  await preview.advanceUntilVisible('Gear 6', 2000);
  await preview.advanceUntilVisible('0 km/h', 1000);

  await preview.pressButton('Show controls');
  await preview.pressButton('Exit');
  await preview.advanceTime(500);

  await expect(preview.locate(/of 4 downshifts matched/)).toBeVisible();
});
