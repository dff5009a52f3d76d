import { expect } from '@playwright/test';

import { deleteVehicle } from '../../src/storage/vehicle-queries';
import { test } from '../support/preview-fixture';
import { createEnteredVehicle, createLearnedVehicle } from '../support/vehicle-fixtures';

test('no vehicle', async ({ preview }) => {
  await preview.open();
  await expect(preview.locate('No vehicle set up')).toBeVisible();
  await preview.saveScreenshot('home-no-vehicle', 'small');
});

test('no active vehicle', async ({ preview }) => {
  await preview.open({
    vehicles: [createLearnedVehicle(), createEnteredVehicle()],
    insertRows: (database, [activeId]) => deleteVehicle(database, activeId),
  });
  await expect(preview.locate('No active vehicle')).toBeVisible();
  await preview.saveScreenshot('home-none-active');
});

test('vehicle with a long name and no ratio', async ({ preview }) => {
  const name = 'Volkswagen Transporter 2.0 TDI Highline';
  await preview.open({ vehicles: [createLearnedVehicle(Array(5).fill(null), { name })] });
  await expect(preview.locate('Set up the gears')).toBeVisible();
  await preview.saveScreenshot('home-no-ratio');
});

test('each connection state', async ({ preview }) => {
  await preview.open({
    vehicles: [createLearnedVehicle()],
    hasAdapter: true,
    simulation: { car: { behaviour: 'fixed' } },
  });
  await preview.pauseTime();
  await preview.saveScreenshot('home-not-connected', 'small');
  await preview.pressButton('Drive');
  await preview.advanceUntilVisible('Cancel');
  await preview.pressButton('Close');
  await preview.advanceUntilVisible('Connecting…');
  await preview.saveScreenshot('home-connecting');
  await preview.advanceUntilVisible(/\d+ ms/);
  await preview.saveScreenshot('home-ready');
  await preview.updateSimulation({ adapter: { faults: { silent: true } } });
  await preview.advanceUntilVisible('Reconnecting…');
  await preview.saveScreenshot('home-reconnecting');
  await preview.advanceUntilVisible('Adapter not responding', 2000);
  await preview.saveScreenshot('home-failed');
});
