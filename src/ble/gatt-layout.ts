import type { BleCharacteristic, WriteMode } from './ble-central';
import { expandUuid } from './uuid';

interface GattLayout {
  notifyCharacteristic: BleCharacteristic;
  writeCharacteristic: BleCharacteristic;
  writeMode: WriteMode;
}

/** In order of preference, as are the `write` UUIDs of each. */
const KNOWN_LAYOUTS = [
  // OBDLink CX, Veepeak, Carista, Konnwei, WiCAN
  { service: 'FFF0', notify: 'FFF1', write: ['FFF2', 'FFF1'] },
  // Vgate iCar Pro
  { service: '18F0', notify: '2AF0', write: ['2AF1'] },
  // vLinker
  {
    service: 'E7810A71-73AE-499D-8C15-FAA9AEF0C3F2',
    notify: 'BEF8D6C9-9C21-4C9E-B632-BD58C1009F9F',
    write: ['BEF8D6C9-9C21-4C9E-B632-BD58C1009F9F'],
  },
  // LELink
  { service: 'FFE0', notify: 'FFE1', write: ['FFE1', 'FFE2'] },
  // Nordic UART
  {
    service: '6E400001-B5A3-F393-E0A9-E50E24DCCA9E',
    notify: '6E400003-B5A3-F393-E0A9-E50E24DCCA9E',
    write: ['6E400002-B5A3-F393-E0A9-E50E24DCCA9E'],
  },
  // Microchip transparent UART
  {
    service: '49535343-FE7D-4AE5-8FA9-9FAFD205E455',
    notify: '49535343-1E4D-4BD9-BA61-23C647249616',
    write: ['49535343-8841-43F4-A8D4-ECBE34729BB3'],
  },
];

export const KNOWN_SERVICE_UUIDS = KNOWN_LAYOUTS.map(({ service }) => expandUuid(service));

/** These offer write and notify like a serial port, but a write can corrupt the firmware. */
const FIRMWARE_UPDATE_UUIDS = [
  '49535343-ACA3-481C-91EC-D85E28A60318', // Veepeak characteristic
  '49535343-6DAA-4D02-ABF6-19569ACA69FE', // Veepeak characteristic
  'B2E7D564-C077-404E-9D29-B547F4512DCE', // Kiwi 3 service
  '00006287-3C17-D293-8E48-14FE2E4DA212', // Realtek service
].map(expandUuid);

/** Services 1800 to 187F, such as Generic Attribute, belong to the Bluetooth SIG. */
const STANDARD_SERVICE_PATTERN = /^000018[0-7].-0000-1000-8000-00805f9b34fb$/;

/** Returns the first known serial layout, else any write and notify pair in one vendor service. */
export function selectGattLayout(characteristics: readonly BleCharacteristic[]): GattLayout | null {
  const layouts = listPossibleLayouts(characteristics.filter(isSafeVendorCharacteristic));
  const knownLayouts = KNOWN_LAYOUTS.flatMap(({ service, notify, write }) =>
    write.flatMap((writeUuid) =>
      layouts.filter(
        ({ notifyCharacteristic, writeCharacteristic }) =>
          notifyCharacteristic.serviceUuid === expandUuid(service) &&
          notifyCharacteristic.uuid === expandUuid(notify) &&
          writeCharacteristic.uuid === expandUuid(writeUuid),
      ),
    ),
  );
  return knownLayouts[0] ?? layouts[0] ?? null;
}

function isSafeVendorCharacteristic({ serviceUuid, uuid }: BleCharacteristic): boolean {
  return (
    !FIRMWARE_UPDATE_UUIDS.includes(serviceUuid) &&
    !FIRMWARE_UPDATE_UUIDS.includes(uuid) &&
    !STANDARD_SERVICE_PATTERN.test(serviceUuid)
  );
}

function listPossibleLayouts(characteristics: readonly BleCharacteristic[]): GattLayout[] {
  const writable = characteristics.filter(
    ({ canWriteWithResponse, canWriteWithoutResponse }) =>
      canWriteWithResponse || canWriteWithoutResponse,
  );
  return writable.flatMap((writeCharacteristic) =>
    characteristics
      .filter(
        ({ canNotify, serviceUuid }) =>
          canNotify && serviceUuid === writeCharacteristic.serviceUuid,
      )
      .map((notifyCharacteristic) => ({
        notifyCharacteristic,
        writeCharacteristic,
        writeMode: writeCharacteristic.canWriteWithoutResponse
          ? 'without-response'
          : 'with-response',
      })),
  );
}
