import { fireEvent, screen } from '@testing-library/react-native';

import { selectSettings } from '../../../src/storage/settings-queries';
import { fillField, goBack, pressButton, renderApp } from '../../support/render-app';
import { createLearnedVehicle } from '../../support/vehicle-fixtures';

test.each([
  ['7-segment', { typeface: 'seg7' }],
  ['violet', { colour: 'violet' }],
  ['mph', { speedUnit: 'mph' }],
  ['Increase Start RPM', { ledStartRpm: 3100 }],
  ['Decrease Tolerance', { toleranceRpm: 150 }],
  ['Increase Peak hold', { peakHoldS: 2 }],
])('pressing %s stores %j', async (label, expectedSettings) => {
  const { database } = await renderApp({ url: '/settings', isUnlocked: true });

  await pressButton(label);

  expect(selectSettings(database)).toMatchObject(expectedSettings);
});

test('a step past a limit names the limit', async () => {
  await renderApp({ url: '/settings', isUnlocked: true, settings: { toleranceRpm: 800 } });

  await pressButton('Increase Tolerance');

  expect(screen.getByText('±800 rpm is the widest tolerance.')).toBeVisible();
});

test('a refused LED start is stored once the full scale makes it valid', async () => {
  const { database } = await renderApp({ url: '/settings' });

  await fillField('Start RPM', '7 000');
  await fillField('Full-scale RPM', '9,000 rpm');

  expect(selectSettings(database)).toMatchObject({ ledStartRpm: 7000, ledFullRpm: 9000 });
});

test('leaving with the keyboard open stores the typed LED value', async () => {
  const { database } = await renderApp({ url: '/settings' });
  fireEvent.changeText(screen.getByLabelText('Start RPM'), '2500');

  await goBack();

  expect(selectSettings(database).ledStartRpm).toBe(2500);
});

test('the LED range can be fitted to the active vehicle', async () => {
  const { database } = await renderApp({
    url: '/settings',
    vehicles: [createLearnedVehicle(undefined, { redlineRpm: 4500 })],
  });

  await pressButton('Fit to MX-5 ND');

  expect(selectSettings(database)).toMatchObject({ ledStartRpm: 2100, ledFullRpm: 4500 });
});

test('a tone button plays its tone', async () => {
  const { audioOutput } = await renderApp({ url: '/settings', isUnlocked: true });

  await pressButton('Play sound: Too high');

  expect(audioOutput.playTone).toHaveBeenCalledWith('too-high');
});

test('a free app shows what the upgrade adds in place of its settings', async () => {
  await renderApp({ url: '/settings' });

  expect(screen.getByText('The upgrade adds more')).toBeVisible();
  expect(screen.queryByText('Tolerance')).toBeNull();
});

test('a missing motion sensor is explained', async () => {
  await renderApp({
    url: '/settings',
    isUnlocked: true,
    simulation: { motion: { availability: 'missing' } },
  });

  expect(screen.getByText('This phone lacks the motion sensors that it needs.')).toBeVisible();
});

test('the safety notice can be read again', async () => {
  await renderApp({ url: '/settings' });

  await pressButton('Safety notice');

  expect(screen.getByText('Keep your eyes on the road')).toBeVisible();
});
