import { screen } from '@testing-library/react-native';

import { advanceTime, fillField, pressButton, renderApp } from '../../support/render-app';

const STORE_DELAY_MS = 300;

async function restoreWithCode(code, outcome = 'success') {
  await renderApp({ url: '/restore', simulation: { purchase: { outcome } } });
  await fillField('Restore code', code);
  await pressButton('Restore with code');
  await advanceTime(STORE_DELAY_MS);
}

test('with nothing to restore, Restore says "No purchase found" and offers to enter a code', async () => {
  await renderApp({ url: '/upgrade' });

  await pressButton('Restore');

  expect(screen.getByText('No purchase found')).toBeVisible();
  expect(screen.getByLabelText('Restore code')).toBeVisible();
});

test('a paid code in lower case with spaces and hyphens restores the purchase', async () => {
  await restoreWithCode(' 7k3m 9qxa-2hvd-5trw 8nbe ');

  expect(screen.getByText('Purchase restored')).toBeVisible();
});

test.each([
  ['7K3M-9QXA', 'A restore code has 20 characters. This one has 8.'],
  ['0123-4567-89AB-CDEF-GHJK', 'No purchase has this code. Check it against your receipt.'],
])('%s gets "%s" and stays in the field', async (code, message) => {
  await restoreWithCode(code);

  expect(screen.getByText(message)).toBeVisible();
  expect(screen.getByLabelText('Restore code')).toHaveDisplayValue(code);
});

test('an unavailable store is not reported as a missing purchase', async () => {
  await restoreWithCode('7K3M-9QXA-2HVD-5TRW-8NBE', 'unavailable');

  expect(screen.getByText('Store unavailable, try later')).toBeVisible();
});
