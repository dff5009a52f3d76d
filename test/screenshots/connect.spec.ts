import { test } from '../support/preview-fixture';

test('scan with no adapter in range', async ({ preview }) => {
  await preview.open({ url: '/connect', simulation: { adapter: { isAdvertising: false } } });
  await preview.pauseTime();
  await preview.advanceUntilVisible('Looking for adapters');
  await preview.saveScreenshot('connect-scanning');
  await preview.advanceUntilVisible('No adapter found', 2000);
  await preview.saveScreenshot('connect-none-found');
});

test('from the device list to Ready', async ({ preview }) => {
  await preview.open({ url: '/connect' });
  await preview.pauseTime();
  await preview.advanceUntilVisible('Scan again', 2000);
  await preview.saveScreenshot('connect-devices', 'small');
  await preview.pressButton('Other devices');
  await preview.saveScreenshot('connect-other-devices');
  await preview.pressButton('OBDLink CX');
  await preview.advanceUntilVisible('Cancel');
  await preview.advanceTime(4000);
  await preview.saveScreenshot('connect-connecting', 'small');
  await preview.advanceUntilVisible('Ready');
  await preview.advanceTime(500);
  await preview.saveScreenshot('connect-ready', 'small');
});

const OUTCOMES = [
  { name: 'slow', adapter: { responseDelayMs: 190 }, text: 'This connection is slow' },
  {
    name: 'unsupported-pid',
    adapter: { faults: { speedUnsupported: true } },
    text: 'Unsupported PID 0D',
  },
  { name: 'no-response', adapter: { faults: { silent: true } }, text: 'No response' },
  {
    name: 'ignition-off',
    adapter: { faults: { ignitionOff: true } },
    text: 'Turn the ignition on',
  },
];

for (const { name, adapter, text } of OUTCOMES) {
  test(`outcome: ${name}`, async ({ preview }) => {
    await preview.open({ url: '/connect', simulation: { adapter } });
    await preview.pressButton('OBDLink CX');
    await preview.advanceUntilVisible(text, 2000);
    await preview.saveScreenshot(`connect-${name}`);
  });
}

for (const availability of ['powered-off', 'permission-denied'] as const) {
  test(`Bluetooth ${availability}`, async ({ preview }) => {
    await preview.open({ url: '/connect', simulation: { adapter: { availability } } });
    await preview.advanceUntilVisible('Open settings');
    await preview.saveScreenshot(`connect-${availability}`, 'small');
  });
}
