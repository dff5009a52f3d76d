import { expect } from '@playwright/test';

import { test } from '../support/preview-fixture';
import { createEnteredVehicle, createLearnedVehicle } from '../support/vehicle-fixtures';

const getSetupUrl = (vehicleId: string) => `/vehicle-setup?vehicleId=${vehicleId}`;

test('empty list', async ({ preview }) => {
  await preview.open({ url: '/vehicles' });
  await expect(preview.locate('No vehicles yet')).toBeVisible();
  await preview.saveScreenshot('vehicles-empty');
});

test('list, and deleting from it', async ({ preview }) => {
  const vehicles = [
    createLearnedVehicle(),
    createEnteredVehicle(),
    createLearnedVehicle(Array(5).fill(null), { name: 'Golf TDI' }),
  ];
  await preview.open({ url: '/vehicles', vehicles, isUnlocked: true });
  await preview.saveScreenshot('vehicles-list', 'small');
  await preview.pressButton('Delete GT86');
  await preview.saveScreenshot('vehicles-delete');
  await preview.pressButton('Cancel');
  await preview.pressButton('Delete MX-5 ND');
  await expect(preview.locate('Delete MX-5 ND?')).toBeVisible();
  await preview.saveScreenshot('vehicles-delete-active');
});

test('new vehicle with unsaved edits', async ({ preview }) => {
  await preview.open();
  await preview.pressButton('Add your first vehicle');
  await preview.saveScreenshot('setup-new');
  await preview.fillField('Name', 'Civic');
  await preview.pressButton('Back');
  await expect(preview.locate('Discard your changes?')).toBeVisible();
  await preview.saveScreenshot('setup-unsaved-edits');
});

test('entered vehicle', async ({ preview }) => {
  await preview.open({ url: getSetupUrl, vehicles: [createEnteredVehicle()] });
  await preview.locate('3rd gear ratio').focus();
  await preview.saveScreenshot('setup-entered', 'small', 'landscape', 'tablet');
  await preview.pressButton('Work it out from tyre size');
  await preview.fillField('Tyre size', '205/45R17');
  await expect(preview.page.getByLabel('Tyre circumference')).toHaveValue('1880');
  await preview.saveScreenshot('setup-tyre-size');
  await preview.pressButton('Add 2nd final drive');
  await preview.fillField('2nd final drive', '3.9');
  await preview.fillField('Used from gear', '5');
  await preview.saveScreenshot('setup-second-final-drive');
  await preview.pressButton('Diesel');
  await preview.locate(/never suggests/).scrollIntoViewIfNeeded();
  await preview.saveScreenshot('setup-windows-and-redline');
});

test('learned vehicle', async ({ preview }) => {
  await preview.open({
    url: getSetupUrl,
    vehicles: [createLearnedVehicle([135, 79.2, 51.3, 39, null])],
  });
  await expect(preview.locate('Start learning drive')).toBeVisible();
  await preview.saveScreenshot('setup-learned', 'small');
});

test('validation errors', async ({ preview }) => {
  await preview.open({ url: getSetupUrl, vehicles: [createEnteredVehicle()] });
  await preview.fillField('4th gear ratio', '1.5');
  await preview.fillField('1st gear ratio', '35.8');
  await preview.fillField('Name', '');
  await preview.fillField('Gears', '9');
  await expect(preview.locate(/out of order/)).toBeVisible();
  await preview.saveScreenshot('setup-errors-gears');
  await preview.fillField('Final drive', 'four');
  await preview.fillField('Tyre circumference', '630');
  await preview.fillField('2nd gear window', '45');
  await preview.fillField('Redline', '650');
  await preview.locate(/never suggests/).scrollIntoViewIfNeeded();
  await preview.saveScreenshot('setup-errors-drivetrain');
});
