import { expect } from '@playwright/test';

import { test } from '../support/preview-fixture';
import { createLearnedVehicle } from '../support/vehicle-fixtures';

test('safety notice at first launch', async ({ preview }) => {
  await preview.open({ settings: { safetyAccepted: false } });
  await expect(preview.locate('I understand')).toBeVisible();
  await preview.saveScreenshot('safety-first-launch', 'small', 'landscape');
});

test('safety notice read again', async ({ preview }) => {
  await preview.open({ url: '/safety' });
  await expect(preview.locate('Safety notice')).toBeVisible();
  await preview.saveScreenshot('safety-from-settings');
});

test('database failure', async ({ preview }) => {
  await preview.open({ simulation: { database: { failsToOpen: true } } });
  await expect(preview.locate('Can’t open your saved data')).toBeVisible();
  await preview.saveScreenshot('launch-database-failure', 'small');
});

test('unknown route', async ({ preview }) => {
  await preview.open({ url: '/unknown' });
  await expect(preview.locate('Nothing here')).toBeVisible();
  await preview.saveScreenshot('launch-unknown-route', 'small');
});

test('error boundary', async ({ preview }) => {
  // Validation refuses a ninth gear, which has no glyph, so Home fails to render it.
  await preview.open({ vehicles: [createLearnedVehicle(Array(9).fill(null))] });
  await expect(preview.locate('Something went wrong')).toBeVisible();
  await preview.saveScreenshot('launch-error-boundary', 'small');
  expect(preview.consoleErrors.splice(0).join()).toContain('Missing gear glyph');
});
