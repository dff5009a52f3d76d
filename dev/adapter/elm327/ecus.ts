import type { VehicleSignals } from '../../vehicle/vehicle-model';
import type { Faults } from '../adapter-faults';
import { ADAPTER_PROFILES } from '../adapter-profiles';
import type { AdapterSettings } from '../adapter-settings';

const CLOSED_THROTTLE_PLATE_PCT = 13;
const OPEN_THROTTLE_PLATE_PCT = 88;
const DIESEL_THROTTLE_PLATE_PCT = 80;

export interface Ecu {
  /** 0 for the engine, 1 for the second ECU; its bus addresses follow from this. */
  index: number;
  pids: readonly string[];
  refusesRequests: boolean;
}

export function formatHex(value: number, digitCount: number): string {
  return value.toString(16).toUpperCase().padStart(digitCount, '0');
}

/** Returns the ECUs in the order in which they answer. */
export function listEcus({ profileName, faults }: AdapterSettings): Ecu[] {
  const sharedPids = ['00'];
  if (!faults.rpmUnsupported) sharedPids.push('0C');
  if (!faults.speedUnsupported) sharedPids.push('0D');
  const enginePids = [...sharedPids, '20', '40'];
  if (!faults.throttleUnsupported && !faults.throttlePlateUnsupported) enginePids.push('11');
  if (!faults.throttleUnsupported && !faults.pedalUnsupported) enginePids.push('49');

  const engine = { index: 0, pids: enginePids, refusesRequests: false };
  const second = { index: 1, pids: sharedPids, refusesRequests: faults.secondEcuRefuses === true };
  if (faults.secondEcuFirst) return [second, engine];
  const hasSecondEcu = ADAPTER_PROFILES[profileName].hasSecondEcu || faults.secondEcuRefuses;
  return hasSecondEcu ? [engine, second] : [engine];
}

/** Returns the `ATSH` argument that addresses this ECU alone. */
export function getRequestHeader({ index }: Ecu, faults: Faults): string {
  return faults.extendedAddressing ? `DA0${index + 1}F1` : `7E${index}`;
}

/** Returns the ECU's mode 01 response in hexadecimal, or null if it has none of the PIDs. */
export function createEcuMessage(
  ecu: Ecu,
  requestedPids: readonly string[],
  signals: VehicleSignals,
  faults: Faults,
): string | null {
  if (ecu.refusesRequests) return '7F0112';
  const pids = requestedPids.filter((pid) => ecu.pids.includes(pid));
  if (pids.length === 0) return null;
  if (faults.reversedPidOrder) pids.reverse();
  return `41${pids.map((pid) => pid + encodePid(ecu, pid, signals, faults)).join('')}`;
}

function encodePid(ecu: Ecu, pid: string, signals: VehicleSignals, faults: Faults): string {
  switch (pid) {
    case '0C':
      return quantiseValue(signals.rpm * 4, 2);
    case '0D':
      return quantiseValue(signals.speedKmh, 1);
    case '11':
      return quantiseValue(getThrottlePlatePct(signals, faults) * 2.55, 1);
    case '49':
      return quantiseValue(signals.throttlePct * 2.55, 1);
    default:
      return encodeSupportMask(ecu, parseInt(pid, 16));
  }
}

function getThrottlePlatePct({ throttlePct }: VehicleSignals, faults: Faults): number {
  if (faults.constantThrottlePlate) return DIESEL_THROTTLE_PLATE_PCT;
  const rangePct = OPEN_THROTTLE_PLATE_PCT - CLOSED_THROTTLE_PLATE_PCT;
  return CLOSED_THROTTLE_PLATE_PCT + (rangePct * throttlePct) / 100;
}

function quantiseValue(value: number, byteCount: number): string {
  return formatHex(Math.min(Math.max(Math.round(value), 0), 256 ** byteCount - 1), byteCount * 2);
}

/** The most significant of the 32 bits stands for `basePid` + 1. */
function encodeSupportMask(ecu: Ecu, basePid: number): string {
  const mask = ecu.pids
    .map((pid) => parseInt(pid, 16) - basePid)
    .filter((offset) => offset >= 1 && offset <= 32)
    .reduce((bits, offset) => bits + 2 ** (32 - offset), 0);
  return formatHex(mask, 8);
}
