import type { BleAdvertisement } from './ble-central';
import { KNOWN_SERVICE_UUIDS } from './gatt-layout';

const ADAPTER_NAME_PATTERN =
  /obd|elm ?327|v-?link|vgate|\bicar|veepeak|carista|konnwei|\bkw9|wican|wic_|lelink|kiwi|viecar/i;
const PRINTER_NAME_PATTERN = /print|\bpos\b/i;

/** Returns the name without the NUL padding that some adapters add, or null if there is none. */
export function getDeviceName({ name }: BleAdvertisement): string | null {
  return name?.replace(/\0/g, '').trim() || null;
}

/**
 * A hint for ordering a scan list, not proof: some adapters advertise no service, and receipt
 * printers advertise the same services as adapters.
 */
export function isLikelyAdapter(advertisement: BleAdvertisement): boolean {
  const name = advertisement.name ?? '';
  if (ADAPTER_NAME_PATTERN.test(name)) return true;
  if (PRINTER_NAME_PATTERN.test(name)) return false;
  return advertisement.serviceUuids.some((uuid) => KNOWN_SERVICE_UUIDS.includes(uuid));
}
