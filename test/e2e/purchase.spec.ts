import { expect, test } from '@playwright/test';

import { createTemporaryDatabase } from '../../dev/server/local-database';
import { startServerProcess } from '../../dev/server/server-process';
import { Preview } from '../support/preview-fixture';

let database;
let server;

async function startServer() {
  server = await startServerProcess('dev/server/main.ts', { DATABASE_URL: database.url });
}

async function openUpgrade(page) {
  const preview = new Preview(page);
  await preview.open({
    url: '/upgrade',
    simulation: { store: { kind: 'server', url: server.url } },
  });
  return preview;
}

async function runCheckout(preview, buttonName) {
  const [checkoutPage] = await Promise.all([
    preview.page.waitForEvent('popup'),
    preview.pressButton('Buy for US$4.99'),
  ]);
  await checkoutPage.getByRole('button', { name: buttonName, exact: true }).click();
}

test.beforeEach(async () => {
  database = await createTemporaryDatabase();
  await startServer();
});

test.afterEach(async () => {
  await server.stop();
  await database.drop();
});

test('a purchase survives a server outage and restores in a fresh profile', async ({
  page,
  browser,
}) => {
  const preview = await openUpgrade(page);

  const restoreCode = await test.step('buy', async () => {
    await runCheckout(preview, 'Pay');
    await expect(preview.locate('Purchase complete')).toBeVisible();
    return preview.locate(/^\w{4}(-\w{4}){4}$/).innerText();
  });

  await test.step('reload with the server down', async () => {
    await server.stop();
    await Promise.all([
      page.waitForEvent('requestfailed', (request) => request.url().endsWith('/v1/entitlements')),
      page.reload(),
    ]);
    await expect(preview.locate('Everything is unlocked')).toBeVisible();
  });

  await test.step('restore by code in a fresh profile', async () => {
    await startServer();
    const freshPreview = await openUpgrade(await browser.newPage());
    await freshPreview.pressButton('Restore');
    await freshPreview.fillField('Restore code', restoreCode.toLowerCase());
    await freshPreview.pressButton('Restore with code');
    await expect(freshPreview.locate('Purchase restored')).toBeVisible();
    await freshPreview.page.close();
  });
});

for (const [buttonName, title] of [
  ['Pay later', 'Payment pending'],
  ['Fail', 'Payment didn’t go through'],
  ['Cancel', 'Purchase cancelled'],
]) {
  test(`"${buttonName}" on the checkout page shows "${title}"`, async ({ page }) => {
    const preview = await openUpgrade(page);

    await runCheckout(preview, buttonName);

    await expect(preview.locate(title)).toBeVisible();
  });
}
