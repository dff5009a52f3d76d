import { screen } from '@testing-library/react-native';

import { advanceTime, goBack, pressButton, renderApp } from '../../support/render-app';

const STORE_DELAY_MS = 300;
const RESTORE_CODE_PATTERN = /^\w{4}(-\w{4}){4}$/;

async function openUpgrade(outcome = 'success', options = {}) {
  const app = await renderApp({
    url: '/upgrade',
    simulation: { purchase: { outcome } },
    ...options,
  });
  await advanceTime(STORE_DELAY_MS);
  return app;
}

async function pressAndWait(name) {
  await pressButton(name);
  await advanceTime(STORE_DELAY_MS);
}

test('until the price has loaded, nothing can be bought', async () => {
  await renderApp({ url: '/upgrade' });

  expect(screen.getByRole('button', { name: 'Getting the price…' })).toBeDisabled();
});

test('the offer lists the three elements and the price', async () => {
  await openUpgrade();

  expect(screen.getByText('RPM LED bar')).toBeVisible();
  expect(screen.getByText('Rev-match indicator')).toBeVisible();
  expect(screen.getByText('G-force bar')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Buy for .*4[.,]99/ })).toBeEnabled();
});

test('while buying, neither button can be pressed', async () => {
  await openUpgrade();

  await pressButton(/^Buy/);

  expect(screen.getByRole('button', { name: 'Waiting for checkout…' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test.each([
  ['success', 'Purchase complete'],
  ['pending', 'Payment pending'],
])('the outcome %s shows "%s" and the restore code', async (outcome, title) => {
  await openUpgrade(outcome);

  await pressAndWait(/^Buy/);

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByText(RESTORE_CODE_PATTERN)).toBeVisible();
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['error', 'Payment didn’t go through'],
  ['unavailable', 'Store unavailable, try later'],
])('the outcome %s shows "%s" and offers Buy again', async (outcome, title) => {
  const { simulation } = await openUpgrade();
  simulation.purchase.outcome = outcome;

  await pressAndWait(/^Buy/);

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
});

test('a build without a public key shows the store as unavailable', async () => {
  await openUpgrade('success', { dependencies: { entitlementPublicKey: null } });

  expect(screen.getByText('Store unavailable, try later')).toBeVisible();
});

test('Try again loads the price once the store is back', async () => {
  const { simulation } = await openUpgrade('unavailable');
  simulation.purchase.outcome = 'success';

  await pressAndWait('Try again');

  expect(screen.getByRole('button', { name: /^Buy/ })).toBeEnabled();
});

test('Check again unlocks once a pending payment has arrived', async () => {
  const { simulation } = await openUpgrade('pending');
  await pressAndWait(/^Buy/);
  simulation.purchase.outcome = 'success';

  await pressAndWait('Check again');

  expect(screen.getByText('Purchase complete')).toBeVisible();
});

test('a pending payment that failed is explained at the next launch', async () => {
  const app = await openUpgrade('pending');
  await pressAndWait(/^Buy/);
  app.simulation.purchase.outcome = 'error';

  await app.relaunch('/upgrade');
  await advanceTime(STORE_DELAY_MS);

  expect(screen.getByText('Payment didn’t go through')).toBeVisible();
});

test('an earlier result is gone when the screen opens again', async () => {
  await openUpgrade('cancelled');
  await pressAndWait(/^Buy/);

  await goBack();
  await pressAndWait('Upgrade');

  expect(screen.getByText('One purchase. No subscription, no account.')).toBeVisible();
});

test('an unlocked app says so and offers no purchase', async () => {
  await openUpgrade('success', { isUnlocked: true });

  expect(screen.getByText('Everything is unlocked')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Buy/ })).toBeNull();
});

test('a refund is explained', async () => {
  await openUpgrade('revoked', { isUnlocked: true });

  expect(screen.getByText('Purchase refunded')).toBeVisible();
});

test('Save restore code opens the share sheet with the code', async () => {
  const { systemUi } = await openUpgrade('success', { isUnlocked: true });

  await pressButton('Save restore code');

  expect(systemUi.shareFile.mock.calls[0][0].content).toContain('7K3M-9QXA-2HVD-5TRW-8NBE');
});

test('Done returns to Home, which shows the unlock', async () => {
  await openUpgrade();
  await pressAndWait(/^Buy/);

  await pressButton('Done');

  expect(screen.getByText('Unlocked')).toBeVisible();
});
