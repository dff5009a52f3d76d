import { Alert, AppState } from 'react-native';

import { createNativeSystemUi } from '../../src/native/native-system-ui';

function showConfirmation() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const answer = createNativeSystemUi().requestConfirmation({
    title: 'Delete?',
    message: '',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return { answer, buttons, options };
}

test.each([
  ['Delete', true],
  ['Cancel', false],
])('pressing %s resolves a confirmation to %s', async (label, expectedAnswer) => {
  const { answer, buttons } = showConfirmation();

  buttons.find(({ text }) => text === label).onPress();

  await expect(answer).resolves.toBe(expectedAnswer);
});

test('dismissing the alert declines', async () => {
  const { answer, options } = showConfirmation();

  options.onDismiss();

  await expect(answer).resolves.toBe(false);
});

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('the app state %s counts as foreground: %s', (status, isInForeground) => {
  const listener = jest.fn();
  createNativeSystemUi().subscribeToForeground(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall[1](status);

  expect(listener).toHaveBeenCalledWith(isInForeground);
});
