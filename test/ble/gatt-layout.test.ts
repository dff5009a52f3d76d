import { GATT_TABLES, STANDARD_SERVICES } from '../../dev/adapter/ble/gatt-tables';
import { selectGattLayout } from '../../src/ble/gatt-layout';

function getShortUuid({ uuid }) {
  return uuid.startsWith('49535343') ? uuid.slice(9, 13) : uuid.slice(4, 8);
}

test.each([
  ['obdlink', 'fff1', 'fff2'],
  ['veepeak', 'fff1', 'fff2'],
  ['fff1-only', 'fff1', 'fff1'],
  ['vgate', '2af0', '2af1'],
  ['vlinker', 'd6c9', 'd6c9'],
  ['lelink', 'ffe1', 'ffe1'],
  ['lelink-ffe2', 'ffe1', 'ffe2'],
  ['nordic-uart', '0003', '0002'],
  ['microchip', '1e4d', '8841'],
  ['kiwi', '0003', '0002'],
  ['realtek', '0003', '0002'],
])('table %s notifies on %s and writes to %s', (tableName, notifyUuid, writeUuid) => {
  const layout = selectGattLayout([...STANDARD_SERVICES, ...GATT_TABLES[tableName]]);

  expect([layout.notifyCharacteristic, layout.writeCharacteristic].map(getShortUuid)).toEqual([
    notifyUuid,
    writeUuid,
  ]);
});

test('a known layout wins over a later-listed one and over an unlisted service', () => {
  const layout = selectGattLayout([
    ...GATT_TABLES.kiwi,
    ...GATT_TABLES.vlinker,
    ...GATT_TABLES.vgate,
  ]);

  expect(getShortUuid(layout.writeCharacteristic)).toBe('2af1');
});

test.each([
  ['obdlink', 'without-response'],
  ['konnwei', 'without-response'],
  ['kiwi', 'with-response'],
])('table %s is written %s', (tableName, expectedMode) => {
  expect(selectGattLayout(GATT_TABLES[tableName]).writeMode).toBe(expectedMode);
});

test.each(['veepeak', 'kiwi', 'realtek'])(
  'the firmware-update endpoints of %s alone give no layout',
  (tableName) => {
    const endpoints = GATT_TABLES[tableName].filter(({ roles }) =>
      roles.includes('firmware-update'),
    );

    expect(selectGattLayout(endpoints)).toBeNull();
  },
);

test('write and notify in different services give no layout', () => {
  expect(selectGattLayout([GATT_TABLES.obdlink[0], GATT_TABLES.vgate[1]])).toBeNull();
});
