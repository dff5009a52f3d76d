import { expect } from '@playwright/test';

import { test } from '../support/preview-fixture';
import { createLearnedVehicle } from '../support/vehicle-fixtures';

test('a double tap on Back closes one screen', async ({ preview, page }) => {
  await preview.open({ vehicles: [createLearnedVehicle()] });
  for (const label of ['Vehicles', 'Edit MX-5 ND', 'Just drive', 'Close']) {
    await preview.pressButton(label);
  }

  // Both taps arrive before the next render, as they do on a busy phone.
  await page.getByRole('button', { name: 'Back' }).evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });

  await expect(preview.locate('Add a vehicle')).toBeVisible();
});

test('after a reload, Back leads to Home', async ({ preview, page }) => {
  await preview.open();
  await preview.pressButton('Settings');
  await page.waitForURL('/settings');
  await page.reload();

  await preview.pressButton('Back');

  await expect(preview.locate('No vehicle set up')).toBeVisible();
});
