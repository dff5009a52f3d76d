import { screen } from '@testing-library/react-native';

import { SIMULATED_ADAPTER_ID } from '../../../dev/adapter/ble/nearby-devices';
import { selectSettings } from '../../../src/storage/settings-queries';
import { advanceTime, CONNECTION_TIME_MS, pressButton, renderApp } from '../../support/render-app';

async function openConnect(adapter = {}) {
  const app = await renderApp({ url: '/connect', simulation: { adapter } });
  await advanceTime(3000);
  return app;
}

async function connectToAdapter(adapter = {}, waitMs = CONNECTION_TIME_MS) {
  const app = await openConnect(adapter);
  await pressButton('OBDLink CX');
  await advanceTime(waitMs);
  return app;
}

function listDeviceNames() {
  return screen
    .getAllByRole('button', { value: { text: /^Tap to connect, −\d+ dBm$/ } })
    .map((row) => row.props.accessibilityLabel);
}

test('a scan lists only the likely adapters at first', async () => {
  await openConnect();

  expect(listDeviceNames()).toEqual(['OBDLink CX', 'IOS-Vlink']);
});

test('rows keep their order while signal strengths change', async () => {
  await openConnect();
  await pressButton('Other devices');
  const initialNames = listDeviceNames();

  await advanceTime(6000);

  expect(listDeviceNames()).toEqual(initialNames);
});

test('an empty scan explains why Classic and Wi-Fi adapters do not appear', async () => {
  await openConnect({ isAdvertising: false });

  await advanceTime(8000);

  expect(screen.getByText(/Classic Bluetooth and Wi-Fi adapters/)).toBeVisible();
});

test('a ready adapter is remembered', async () => {
  const { database } = await connectToAdapter();

  expect(screen.getByText('Ready')).toBeVisible();
  expect(selectSettings(database).lastAdapterId).toBe(SIMULATED_ADAPTER_ID);
});

test.each([
  ['typical-can', 'Fast enough for rev-matching.'],
  ['cheap-clone', 'Fine for showing the gear, but too slow for rev-matching.'],
])('the %s profile is described as "%s"', async (profileName, expectedText) => {
  await connectToAdapter({ profileName });

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('the displayed rate follows the samples that arrive', async () => {
  const { simulation } = await connectToAdapter();

  simulation.adapter.responseDelayMs = 97;
  await advanceTime(6000);

  expect(screen.getByLabelText('Rev readings: 10 per second')).toBeVisible();
});

test('a round trip above 150 ms shows a warning', async () => {
  await connectToAdapter({ responseDelayMs: 190 }, 20_000);

  expect(screen.getByText('This connection is slow')).toBeVisible();
});

test.each([
  ['speedUnsupported', 'Unsupported PID 0D'],
  ['silent', 'No response'],
  ['ignitionOff', 'Turn the ignition on'],
])('the fault %s shows "%s"', async (faultName, expectedTitle) => {
  await connectToAdapter({ faults: { [faultName]: true } }, 40_000);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('Cancel abandons the attempt', async () => {
  await connectToAdapter({}, 3000);

  await pressButton('Cancel');
  await advanceTime(CONNECTION_TIME_MS);

  expect(listDeviceNames()).toEqual(['OBDLink CX', 'IOS-Vlink']);
});

test('switching Bluetooth on starts the scan without a tap', async () => {
  const { simulation } = await openConnect({ availability: 'powered-off' });

  simulation.adapter.availability = 'available';
  await advanceTime(3000);

  expect(screen.getByText('OBDLink CX')).toBeVisible();
});

test('returning to the foreground does not request the permission again', async () => {
  const { dependencies, setForeground } = await openConnect({ availability: 'permission-denied' });
  const requestAvailability = jest.spyOn(dependencies.bleCentral, 'requestAvailability');

  await setForeground(false);
  await setForeground(true);

  expect(requestAvailability).not.toHaveBeenCalled();
});

test('the shared log holds the adapter traffic', async () => {
  const { systemUi } = await connectToAdapter({}, 5000);

  await pressButton('Share adapter log');

  expect(systemUi.shareFile.mock.calls[0][0].content).toContain('ATZ');
});
