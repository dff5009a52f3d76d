import { expect } from '@playwright/test';

import { test } from '../support/preview-fixture';
import { createLearnedVehicle } from '../support/vehicle-fixtures';

test('free', async ({ preview }) => {
  await preview.open({
    url: '/settings',
    vehicles: [createLearnedVehicle(undefined, { name: 'Golf TDI', redlineRpm: 4500 })],
  });
  await preview.saveScreenshot('settings-free', 'small');
  await preview.fillField('Start RPM', '5000');
  await preview.fillField('Full-scale RPM', '5500');
  await expect(preview.locate(/at least 1,000 rpm/)).toBeVisible();
  await preview.saveScreenshot('settings-led-limit');
  await preview.locate('Restore purchases').scrollIntoViewIfNeeded();
  await preview.saveScreenshot('settings-free-end');
});

test('unlocked', async ({ preview }) => {
  await preview.open({
    url: '/settings',
    isUnlocked: true,
    hasAdapter: true,
    settings: { typeface: 'seg14', colour: 'green', toleranceRpm: 800, speedUnit: 'mph' },
    simulation: { motion: { availability: 'missing' } },
  });
  await preview.saveScreenshot('settings-unlocked');
  await preview.pressButton('Increase Tolerance');
  await preview.locate('The G bar is hidden').scrollIntoViewIfNeeded();
  await expect(preview.locate(/widest tolerance/)).toBeVisible();
  await preview.saveScreenshot('settings-rev-match', 'small');
});

test('locked while moving', async ({ preview }) => {
  await preview.open({ url: '/connect', simulation: { car: { behaviour: 'fixed' } } });
  await preview.pressButton('OBDLink CX');
  await preview.advanceUntilVisible('60 km/h', 2000);
  await preview.saveScreenshot('connect-ready-moving');
  await preview.pressButton('Done');
  await preview.pressButton('Settings');
  await expect(preview.locate('Stop the car to open Settings')).toBeVisible();
  await preview.saveScreenshot('settings-locked');
});
