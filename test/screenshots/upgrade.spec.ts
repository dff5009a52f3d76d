import { expect } from '@playwright/test';

import { test } from '../support/preview-fixture';

const SLOW_STORE = { purchase: { responseDelayMs: 600_000 } };

test('loading', async ({ preview }) => {
  await preview.open({ url: '/upgrade', simulation: SLOW_STORE });
  await expect(preview.locate('Getting the price…')).toBeVisible();
  await preview.saveScreenshot('upgrade-loading');
});

test('price and buying', async ({ preview }) => {
  await preview.open({ url: '/upgrade' });
  await expect(preview.locate(/^Buy for/)).toBeVisible();
  await preview.saveScreenshot('upgrade-price', 'small', 'landscape', 'tablet');
  await preview.updateSimulation(SLOW_STORE);
  await preview.pressButton(/^Buy for/);
  await expect(preview.locate('Waiting for checkout…')).toBeVisible();
  await preview.saveScreenshot('upgrade-buying');
});

for (const [outcome, title] of [
  ['success', 'Purchase complete'],
  ['pending', 'Payment pending'],
  ['cancelled', 'Purchase cancelled'],
  ['error', 'Payment didn’t go through'],
]) {
  test(`purchase outcome ${outcome}`, async ({ preview }) => {
    await preview.open({ url: '/upgrade', simulation: { purchase: { outcome } } });
    await preview.pressButton(/^Buy for/);
    await expect(preview.locate(title)).toBeVisible();
    await preview.saveScreenshot(`upgrade-${outcome}`, 'small');
  });
}

for (const [name, isUnlocked, outcome, title] of [
  ['store-unavailable', false, 'unavailable', 'Store unavailable, try later'],
  ['already-unlocked', true, 'success', 'Everything is unlocked'],
  ['refunded', true, 'revoked', 'Purchase refunded'],
]) {
  test(name, async ({ preview }) => {
    await preview.open({ url: '/upgrade', isUnlocked, simulation: { purchase: { outcome } } });
    await expect(preview.locate(title)).toBeVisible();
    await preview.advanceTime(1000);
    await preview.saveScreenshot(`upgrade-${name}`, 'small');
  });
}

test('restore by code', async ({ preview }) => {
  await preview.open({ url: '/restore' });
  await expect(preview.locate('No purchase found')).toBeVisible();
  await preview.saveScreenshot('restore-no-purchase-found', 'small', 'landscape');
  await preview.fillField('Restore code', '7K3M-9QXA-2HVD-5TRW-8NBF');
  await preview.pressButton('Restore with code');
  await expect(preview.locate(/^No purchase has this code/)).toBeVisible();
  await preview.saveScreenshot('restore-unknown-code', 'small');
  await preview.fillField('Restore code', '7K3M-9QXA-2HVD-5TRW-8NBE');
  await preview.pressButton('Restore with code');
  await expect(preview.locate('Purchase restored')).toBeVisible();
  await preview.saveScreenshot('restore-success', 'landscape');
});

test('restore under way', async ({ preview }) => {
  await preview.open({ url: '/restore', simulation: SLOW_STORE });
  await preview.fillField('Restore code', '7K3M-9QXA-2HVD-5TRW-8NBE');
  await preview.pressButton('Restore with code');
  await expect(preview.locate('Looking for your purchase…')).toBeVisible();
  await preview.saveScreenshot('restore-searching');
});

test('purchases in Settings', async ({ preview }) => {
  await preview.open({ url: '/settings', isUnlocked: true });
  await preview.locate(/^Your vehicles, settings/).scrollIntoViewIfNeeded();
  await preview.saveScreenshot('settings-purchases');
});
