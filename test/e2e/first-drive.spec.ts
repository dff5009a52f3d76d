import { expect } from '@playwright/test';

import { test } from '../support/preview-fixture';

test('a newcomer enters a vehicle, connects and sees the gear change', async ({ preview }) => {
  await preview.open({
    settings: { safetyAccepted: false },
    simulation: { car: { behaviour: 'drive-cycle' } },
  });
  await preview.pressButton('I understand');
  await preview.pressButton('Add your first vehicle');
  await preview.fillField('1st gear ratio', '3,626');
  await preview.fillField('2nd gear ratio', '2.188:1');
  await preview.fillField('3rd gear ratio', '1.541');
  await preview.fillField('Final drive', '4.1');
  await preview.fillField('Tyre circumference', '1 900 mm');
  await preview.pressButton('Save');
  await preview.pressButton('Adapter connection');
  await preview.pressButton('OBDLink CX');
  await preview.advanceUntilVisible('Ready', 1000);
  await preview.pressButton('Done');
  await preview.pressButton('Drive');
  await preview.pauseTime();

  await preview.advanceUntilVisible('Gear 2');
  await preview.advanceUntilVisible('Gear 3');

  await expect(preview.locate('Gear 3')).toBeVisible();
});

test('a saved vehicle survives a reload', async ({ preview, page }) => {
  await preview.open({ url: '/vehicle-setup' });
  await preview.fillField('Name', '<b>Civic</b>');
  await preview.pressButton('Save');
  await preview.advanceUntilVisible('Active vehicle');

  await page.reload();

  await expect(preview.locate('<b>Civic</b>')).toBeVisible();
});

test('the dev panel changes the simulation', async ({ preview, page }) => {
  await preview.open();
  await page.getByText('Dev panel').click();
  await page.getByRole('combobox', { name: 'Bluetooth' }).selectOption('powered-off');
  await page.getByText('Dev panel').click();

  await preview.pressButton('Adapter connection');

  await expect(preview.locate('Bluetooth is off')).toBeVisible();
});
