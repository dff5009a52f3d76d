import { expect } from '@playwright/test';

import { test } from '../support/preview-fixture';

test('a new driver gets from first launch through a learning drive to the gear in Drive', async ({
  preview,
}) => {
  await preview.open({ settings: { safetyAccepted: false } });
  await preview.pressButton('I understand');
  await preview.pressButton('Add your first vehicle');
  await preview.pressButton('Learned');
  await preview.fillField('Gears', '5');
  await preview.pressButton('Start learning drive');

  await preview.pressButton('Connect an adapter');
  await preview.pressButton(/^OBDLink CX/);
  await preview.advanceUntilVisible('Ready', 1000);
  await preview.pressButton('Done');

  await preview.updateSimulation({ car: { behaviour: 'learning-drive' } });
  await preview.advanceUntilVisible('5 of 5 gears learned', 2000);
  await preview.pressButton('Done');
  await preview.updateSimulation({ car: { behaviour: 'parked' } });
  await preview.pressButton('Save');

  await preview.pressButton('Drive');
  await preview.updateSimulation({ car: { behaviour: 'fixed', speedKmh: 60, rpm: 3078 } });
  await expect(preview.locate('Gear 3')).toBeVisible();
});
