import { RPM_PID, SPEED_PID, THROTTLE_PID } from '../../../src/elm327/pids';
import { readResponses } from './read-response';

const ALL_PIDS = [RPM_PID, SPEED_PID, THROTTLE_PID];

function readResponse(text, pids) {
  return readResponses([`${text}\r\r>`], pids)[0];
}

test.each([
  ['410C1AF8', RPM_PID, { rpm: 1726 }],
  ['410D3C', SPEED_PID, { speedKmh: 60 }],
  ['41114D', THROTTLE_PID, { throttlePct: expect.closeTo(30.2, 1) }],
  ['410C0000', RPM_PID, { rpm: 0 }],
  ['410DAA', SPEED_PID, { speedKmh: 170 }],
])('%s is decoded by its formula', (text, pid, expectedValues) => {
  expect(readResponse(text, [pid]).values).toEqual(expectedValues);
});

test.each([
  ['echo, spaces and line feeds', '010C\r\n41 0C 2E E0 \r\n'],
  ['lower case', '410c2ee0'],
  ['noise bytes', '\xff\x00410C2\x00EE0\xfc'],
  ['search progress', 'SEARCHING...\r410C2EE0'],
  ['bus initialisation progress', 'BUS INIT: ...OK\r410C2EE0'],
  ['progress dots on the data line', 'SEARCHING...\r..410C2EE0'],
  ['a status line of the Bluetooth module', '+CONNECTED\r\n410C2EE0'],
  ['padding AA', '410C2EE0AAAAAA'],
  ['padding 00', '410C2EE0000000'],
  ['a second ECU', '410C2EE0\r410C2F00'],
  ['a refusal from another ECU', '7F0112\r410C2EE0'],
])('RPM is read despite %s', (_, text) => {
  expect(readResponse(text, [RPM_PID]).values).toEqual({ rpm: 3000 });
});

test.each([
  ['padded frames', '008\r0:410C2EE00D50\r1:1133AAAAAAAAAA'],
  ['unpadded frames with spaces', '008\r0: 41 0C 2E E0 0D 50\r1: 11 33'],
  ['another order', '008\r0:4111330D500C\r1:2EE00000000000'],
  ['the engine after another ECU', '410C2F000D51\r008\r0:410C2EE00D50\r1:1133'],
  ['frames around those of another ECU', '008\r0:410C2EE00D50\r410C2F000D51\r1:1133'],
  ['two ECUs that each have some', '410C2EE01133\r410D50'],
])('three PIDs are read from %s', (_, text) => {
  expect(readResponse(text, ALL_PIDS).values).toEqual({ rpm: 3000, speedKmh: 80, throttlePct: 20 });
});

test.each([
  ['7E9 03 41 0D 50\r7E8 03 41 0D 50', ['7E9', '7E8']],
  ['18DAF10E03410D5012345678', ['18DAF10E']],
  ['48 6B 10 41 0D 50 61', ['10']],
])('with headers on, %j comes from %j', (text, addresses) => {
  expect(readResponse(text, [SPEED_PID])).toEqual({
    error: null,
    values: { speedKmh: 80 },
    addresses,
  });
});

test.each([
  ['a missing digit', '410C2EE'],
  ['a missing digit beside a refusal', '410C2EE\r7F0112'],
  ['a missing byte', '410C2E'],
  ['an extra byte', '410C2E2EE0'],
  ['a repeated PID', '410C2EE00C2F00'],
  ['another PID', '410D50'],
  ['more PIDs than requested', '410C2EE00D50'],
  ['an AT response', 'OK'],
  ['a data error flag', '410C2EE0<DATA ERROR'],
  ['a receive error flag on the next line', '410C2EE0\r<RX ERROR'],
])('a response to RPM with %s is unreadable', (_, text) => {
  expect(readResponse(text, [RPM_PID])).toEqual({ error: 'unreadable' });
});

test.each([
  ['no last frame', '008\r0:410C2EE00D50'],
  ['no length line', '0:410C2EE00D50\r1:1133AAAAAAAAAA'],
  ['a short first frame', '008\r0:410C2EE00D\r1:1111AAAAAAAAAA'],
  ['a misnumbered frame', '008\r0:410C2EE00D50\r2:1133AAAAAAAAAA'],
  ['a repeated length line', '008\r0:410C2EE00D50\r008\r1:1133AAAAAAAAAA'],
  ['a flagged frame', '008\r0:410C2EE00D50\r1:1133AAAAAAAAAA<RX ERROR'],
])('a multi-frame response with %s is unreadable', (_, text) => {
  expect(readResponse(text, ALL_PIDS)).toEqual({ error: 'unreadable' });
});

test.each([
  ['410C2EE0', 'missing-pid'],
  ['7F 01 22', 'negative-response'],
  ['?', 'rejected'],
  ['?BAD COUNT', 'rejected'],
  ['NO DATA', 'no-data'],
  ['SEARCHING...\rSTOPPED', 'stopped'],
  ['SEARCHING...\rUNABLE TO CONNECT', 'unable-to-connect'],
  ['BUS INIT: ...ERROR', 'bus-error'],
  ['BUS BUSY', 'bus-error'],
  ['BUS ERROR', 'bus-error'],
  ['CAN ERROR', 'bus-error'],
  ['FB ERROR', 'bus-error'],
  ['008\r0:410C2EE00D50\r1:1133\rBUFFER FULL', 'adapter-error'],
  ['DATA ERROR', 'adapter-error'],
  ['ERR71', 'adapter-error'],
  ['!ACT ALERT', 'adapter-error'],
  ['LP ALERT', 'adapter-error'],
  ['LV RESET', 'adapter-reset'],
  ['ERR94', 'adapter-reset'],
  ['\xfc\r\rELM327 v1.4b', 'adapter-reset'],
])('%j is error %s', (text, error) => {
  expect(readResponse(text, ALL_PIDS)).toEqual({ error });
});
