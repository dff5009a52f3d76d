import type { BleCharacteristic } from '../../../src/ble/ble-central';
import { expandUuid } from '../../../src/ble/uuid';

/** `input` and `output` are the two directions of the serial port, as the device sees them. */
type Role = 'input' | 'output' | 'firmware-update';
type Property = 'notify' | 'write' | 'write-without-response';

export interface FakeCharacteristic extends BleCharacteristic {
  roles: readonly Role[];
}

export type GattTable = readonly FakeCharacteristic[];

const NOTIFY: Property[] = ['notify'];
const WRITE: Property[] = ['write', 'write-without-response'];
const NOTIFY_AND_WRITE = [...NOTIFY, ...WRITE];

function defineService(serviceUuid: string, rows: [string, Property[], ...Role[]][]): GattTable {
  return rows.map(([uuid, properties, ...roles]) => ({
    serviceUuid: expandUuid(serviceUuid),
    uuid: expandUuid(uuid),
    canNotify: properties.includes('notify'),
    canWriteWithResponse: properties.includes('write'),
    canWriteWithoutResponse: properties.includes('write-without-response'),
    roles,
  }));
}

/** Generic Access and Generic Attribute, which offer write and indicate on most devices. */
export const STANDARD_SERVICES: GattTable = [
  ...defineService('1800', [['2A00', ['write']]]),
  ...defineService('1801', [
    ['2A05', NOTIFY],
    ['2B29', ['write']],
  ]),
];

const FFF0_SERVICE = defineService('FFF0', [
  ['FFF1', NOTIFY, 'output'],
  ['FFF2', WRITE, 'input'],
]);

const MICROCHIP_SERVICE_UUID = '49535343-FE7D-4AE5-8FA9-9FAFD205E455';
const MICROCHIP_UPDATE_ENDPOINTS = defineService(MICROCHIP_SERVICE_UUID, [
  ['49535343-6DAA-4D02-ABF6-19569ACA69FE', NOTIFY_AND_WRITE, 'firmware-update'],
  ['49535343-ACA3-481C-91EC-D85E28A60318', NOTIFY_AND_WRITE, 'firmware-update'],
]);

const UNLISTED_SERVICE = defineService('7A1C0001-52D4-4B0E-9C35-0F6B8E21D7A4', [
  ['7A1C0002-52D4-4B0E-9C35-0F6B8E21D7A4', ['write'], 'input'],
  ['7A1C0003-52D4-4B0E-9C35-0F6B8E21D7A4', NOTIFY, 'output'],
]);

/** Firmware-update endpoints come first, so a client that takes the first match writes to one. */
export const GATT_TABLES = {
  obdlink: FFF0_SERVICE,
  veepeak: [...MICROCHIP_UPDATE_ENDPOINTS, ...FFF0_SERVICE],
  konnwei: defineService('FFF0', [
    ['FFF1', NOTIFY, 'output'],
    ['FFF2', ['write-without-response'], 'input'],
  ]),
  'fff1-only': defineService('FFF0', [['FFF1', NOTIFY_AND_WRITE, 'input', 'output']]),
  vgate: defineService('18F0', [
    ['2AF0', NOTIFY, 'output'],
    ['2AF1', WRITE, 'input'],
  ]),
  vlinker: defineService('E7810A71-73AE-499D-8C15-FAA9AEF0C3F2', [
    ['BEF8D6C9-9C21-4C9E-B632-BD58C1009F9F', NOTIFY_AND_WRITE, 'input', 'output'],
  ]),
  lelink: defineService('FFE0', [
    ['FFE2', WRITE],
    ['FFE1', NOTIFY_AND_WRITE, 'input', 'output'],
  ]),
  'lelink-ffe2': defineService('FFE0', [
    ['FFE1', NOTIFY, 'output'],
    ['FFE2', WRITE, 'input'],
  ]),
  'nordic-uart': defineService('6E400001-B5A3-F393-E0A9-E50E24DCCA9E', [
    ['6E400002-B5A3-F393-E0A9-E50E24DCCA9E', WRITE, 'input'],
    ['6E400003-B5A3-F393-E0A9-E50E24DCCA9E', NOTIFY, 'output'],
  ]),
  microchip: [
    ...MICROCHIP_UPDATE_ENDPOINTS,
    ...defineService(MICROCHIP_SERVICE_UUID, [
      ['49535343-1E4D-4BD9-BA61-23C647249616', NOTIFY_AND_WRITE, 'output'],
      ['49535343-8841-43F4-A8D4-ECBE34729BB3', WRITE, 'input'],
    ]),
  ],
  kiwi: [
    ...defineService('B2E7D564-C077-404E-9D29-B547F4512DCE', [
      ['FFA1', NOTIFY_AND_WRITE, 'firmware-update'],
    ]),
    ...UNLISTED_SERVICE,
  ],
  realtek: [
    ...defineService('00006287-3C17-D293-8E48-14FE2E4DA212', [
      ['FFA1', NOTIFY_AND_WRITE, 'firmware-update'],
    ]),
    ...UNLISTED_SERVICE,
  ],
} satisfies Record<string, GattTable>;

export type GattTableName = keyof typeof GATT_TABLES;
