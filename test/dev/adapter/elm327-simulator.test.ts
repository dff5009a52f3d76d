import { createAdapterSettings } from '../../../dev/adapter/adapter-settings';
import { createElm327Simulator } from '../../../dev/adapter/elm327/elm327-simulator';
import { installFakeTimers } from '../../elm327/connection-harness';

installFakeTimers();

/** A `randomValue` of 0.5 gives no jitter and no intermittent fault; 0 triggers every fault. */
function createSimulator(overrides = {}, { randomValue = 0.5, signals = {} } = {}) {
  const settings = createAdapterSettings(overrides);
  const vehicleModel = jest.fn(() => ({ rpm: 3000, speedKmh: 80, throttlePct: 20, ...signals }));
  let output = '';
  const device = createElm327Simulator(
    { settings, vehicleModel, random: () => randomValue },
    (data) => (output += data),
  );

  function send(command) {
    const startMs = performance.now();
    output = '';
    device.write(`${command}\r`);
    jest.runAllTimers();
    return { text: output, startMs, durationMs: performance.now() - startMs };
  }

  return { settings, device, vehicleModel, send };
}

function createReadySimulator(overrides, options) {
  const simulator = createSimulator(overrides, options);
  for (const command of ['ATE0', 'ATL0', 'ATS0', '0100']) simulator.send(command);
  return simulator;
}

test.each([
  ['fast-can', '010C', 85],
  ['fast-can', '010C1', 30],
  ['typical-can', '010C', 114],
  ['typical-can', '010C0D112', 62],
  ['two-ecu-can', '010C', 140],
  ['two-ecu-can', '0111', 107],
  ['cheap-clone', '010C1', 249],
  ['k-line', '010C', 230],
  ['k-line', '010C1', 140],
  ['k-line', 'ATZ', 1200],
  ['k-line', 'ATH0', 40],
])('on %s, %s takes %i ms', (profileName, command, expectedMs) => {
  expect(createReadySimulator({ profileName }).send(command).durationMs).toBe(expectedMs);
});

test.each([
  ['typical-can', 'ATSP0', 'SEARCHING...\r410D50\r\r>', 5559],
  ['typical-can', 'ATTP6', '410D50\r\r>', 59],
  ['k-line', 'ATTP3', 'BUS INIT: ...OK\r410D50\r\r>', 2640],
])(
  'on %s, the first request after %s gives %j in %i ms',
  (profileName, command, text, durationMs) => {
    const { send } = createReadySimulator({ profileName });
    send(command);

    expect(send('010D1')).toMatchObject({ text, durationMs });
  },
);

test('values are read in the middle of the round trip', () => {
  const { send, vehicleModel } = createReadySimulator();
  const { startMs } = send('010C');

  expect(vehicleModel).toHaveBeenLastCalledWith(startMs + 57);
});

test.each([
  [79.6, '410D50\r\r>'],
  [300, '410DFF\r\r>'],
])('speed %d is quantised to %j', (speedKmh, expectedText) => {
  const { send } = createReadySimulator({}, { signals: { speedKmh } });

  expect(send('010D').text).toBe(expectedText);
});

test.each([
  ['typical-can', 'ATST18'],
  ['k-line', 'ATST31'],
])('on %s, %s is too short for the ECU', (profileName, command) => {
  const { send } = createReadySimulator({ profileName });
  send(command);

  expect(send('010C').text).toBe('NO DATA\r\r>');
});

test('a byte during a search aborts it and is lost from its command', () => {
  const { device, send } = createReadySimulator();
  send('ATSP0');
  device.write('010C\r');

  expect(send('ATE0').text).toBe('STOPPED\r\r>?\r\r>');
});

test('a bare CR repeats the last command', () => {
  const { send } = createReadySimulator();
  send('010D');

  expect(send('').text).toBe('410D50\r\r>');
});

test('the count suffix counts frames', () => {
  expect(createReadySimulator().send('010C0D491').text).toBe('008\r0:410C2EE00D50\r\r>');
});

test.each([
  ['silent', '010C', ''],
  ['ignitionOff', '010C', '7F0122\r\r>'],
  ['basicCommandsOnly', 'ATDPN', '?\r\r>'],
  ['firstResetUnanswered', 'ATZ', ''],
  ['okBeforeBanner', 'ATZ', 'OKELM327 v2.3\r\n\r\n>'],
  ['questionMarkBeforeBanner', 'ATZ', '?\r\nELM327 v2.3\r\n\r\n>'],
  ['noiseBytes', '010D', '\x00410D50\r\r>'],
  ['singleCarriageReturn', 'ATH0', 'OK\r>'],
  ['stalePrompt', 'ATH0', '\r>OK\r\r>'],
  ['duplicateErrors', '0105', 'NO DATA\r\r>NO DATA\r\r>'],
  ['paddedSingleFrames', '010C', '410C2EE0AAAAAA\r\r>'],
  ['unpaddedMultiFrame', '010C0D49', '008\r0:410C2EE00D50\r1:4933\r\r>'],
  ['zeroPadding', '010C0D49', '008\r0:410C2EE00D50\r1:49330000000000\r\r>'],
  ['reversedPidOrder', '010C0D', '410D500C2EE0\r\r>'],
  ['tryProtocolHangs', 'ATTPA0', ''],
  ['multiPidFirstOnly', '010C0D', '410C2EE0\r\r>'],
  ['secondEcuRefuses', '010D', '410D50\r7F0112\r\r>'],
  ['constantThrottlePlate', '0111', '4111CC\r\r>'],
  ['j1850Bus', '010D', 'NO DATA\r\r>'],
  ['noDataBursts', '010C', 'NO DATA\r\r>'],
  ['droppedResponses', '010C', ''],
  ['foreignResponses', '010C', '0105\r41 05 82\r\r>'],
  ['truncatedResponses', '010C', '\r\r>'],
  ['missingDigits', '010C', '410CEE0\r\r>'],
  ['corruptedMultiFrame', '010C0D49', '008\r0:410C2EE00D50\r008\r1:410C\r2:4933AAAAAAAAAA\r\r>'],
  ['dataErrors', '010C', '410CFEE0<DATA ERROR\r\r>'],
  ['adapterErrors', '010C', 'ACT ALERT\r\r>'],
  ['lowVoltageResets', '010C', 'LV RESET\r\n\r\n>'],
])('with %s, %s is answered with %j', (fault, command, expectedText) => {
  const { settings, send } = createReadySimulator({}, { randomValue: 0 });
  settings.faults[fault] = true;

  expect(send(command).text).toBe(expectedText);
});
