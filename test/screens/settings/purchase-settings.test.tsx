import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderApp } from '../../support/render-app';

test('an unlocked app shows its restore code', async () => {
  await renderApp({ url: '/settings', isUnlocked: true });

  expect(screen.getByText('7K3M-9QXA-2HVD-5TRW-8NBE')).toBeVisible();
});

test('a free app shows no restore code', async () => {
  await renderApp({ url: '/settings' });

  expect(screen.queryByText('Your restore code')).toBeNull();
});

test.each([
  [false, 'success', 'No purchase found'],
  [true, 'success', 'Purchase restored'],
  [true, 'unavailable', 'Everything is unlocked'],
])(
  'Restore purchases with isUnlocked=%s and outcome %s says "%s"',
  async (isUnlocked, outcome, title) => {
    await renderApp({ url: '/settings', isUnlocked, simulation: { purchase: { outcome } } });

    await pressButton('Restore purchases');
    await advanceTime(300);

    expect(screen.getByText(title)).toBeVisible();
  },
);
