import { expect } from '@playwright/test';

import { test } from '../support/preview-fixture';

for (const device of ['portrait', 'landscape'] as const) {
  test(`in ${device}, the gear number keeps its box when the rev-match bar appears`, async ({
    preview,
  }) => {
    await preview.open({ isUnlocked: true });
    await preview.setDevice(device);
    await preview.pauseTime();
    await preview.pressButton('Demo');
    await preview.advanceUntilVisible('Gear 1', 1000);
    const boxWithoutBar = await preview.locate('Gear 1').boundingBox();

    await preview.advanceUntilVisible('Gear 5 to 4', 1000);

    expect(await preview.locate('Gear 5').boundingBox()).toEqual(boxWithoutBar);
  });
}
