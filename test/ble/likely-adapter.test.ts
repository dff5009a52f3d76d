import { getDeviceName, isLikelyAdapter } from '../../src/ble/likely-adapter';

const SERIAL_SERVICE_UUID = '0000fff0-0000-1000-8000-00805f9b34fb';

test.each([
  ['OBDII\0\0', [], true],
  ['IOS-Vlink', [], true],
  ['vLinker FD-IOS', [], true],
  ['VEEPEAK', [], true],
  [null, [SERIAL_SERVICE_UUID], true],
  ['BlueTooth Printer', [SERIAL_SERVICE_UUID], false],
  ["Ricardo's phone", [], false],
  [null, [], false],
])('name %j with services %j is a likely adapter: %s', (name, serviceUuids, expected) => {
  expect(isLikelyAdapter({ name, serviceUuids })).toBe(expected);
});

test.each([
  ['OBDII \0\0', 'OBDII'],
  ['\0', null],
  [null, null],
])('name %j is displayed as %j', (name, expectedName) => {
  expect(getDeviceName({ name })).toBe(expectedName);
});
