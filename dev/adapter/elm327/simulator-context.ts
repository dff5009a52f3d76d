import type { VehicleModel } from '../../vehicle/vehicle-model';
import { ADAPTER_PROFILES } from '../adapter-profiles';
import type { AdapterSettings } from '../adapter-settings';

export const BANNER = 'ELM327 v2.3';
export const AUTOMATIC_PROTOCOL = 0;
export const DEFAULT_TIMEOUT_MS = 200;
const LONG_DEFAULT_TIMEOUT_MS = 1020;

export interface SimulatorInputs {
  settings: AdapterSettings;
  vehicleModel: VehicleModel;
  /** A seeded source of numbers in [0, 1). */
  random: () => number;
}

/** Everything that a reset restores. */
export interface ChipState {
  hasEcho: boolean;
  hasLineFeeds: boolean;
  hasSpaces: boolean;
  hasHeaders: boolean;
  protocolNumber: number;
  isBusOpen: boolean;
  timeoutMs: number;
  /** The argument of the last `ATSH`; null for functional addressing. */
  requestHeader: string | null;
}

export interface SimulatorContext extends SimulatorInputs {
  chip: ChipState;
  resetCount: number;
  busInitCount: number;
  ignitionOffRequestCount: number;
  remainingNoDataCount: number;
  lastObdResponseMs: number;
  isHalted: boolean;
}

/** A command runs as a generator: it yields a number to wait in ms, or a string to print early. */
export type CommandSteps<Result> = Generator<number | string, Result, void>;

/** The lines before the prompt; null for no response and no prompt. */
export type ResponseLines = string[] | null;

export function createChipState({ faults }: AdapterSettings): ChipState {
  return {
    hasEcho: true,
    hasLineFeeds: true,
    hasSpaces: true,
    hasHeaders: false,
    protocolNumber: AUTOMATIC_PROTOCOL,
    isBusOpen: false,
    timeoutMs: faults.longDefaultTimeout ? LONG_DEFAULT_TIMEOUT_MS : DEFAULT_TIMEOUT_MS,
    requestHeader: null,
  };
}

export function createSimulatorContext(inputs: SimulatorInputs): SimulatorContext {
  return {
    ...inputs,
    chip: createChipState(inputs.settings),
    resetCount: 0,
    busInitCount: 0,
    ignitionOffRequestCount: 0,
    remainingNoDataCount: 0,
    lastObdResponseMs: -Infinity,
    isHalted: false,
  };
}

interface VehicleBus {
  kind: 'can' | 'k-line' | 'j1850';
  protocolNumber: number;
}

export function getVehicleBus({ profileName, faults }: AdapterSettings): VehicleBus {
  if (faults.j1850Bus) return { kind: 'j1850', protocolNumber: 2 };
  if (ADAPTER_PROFILES[profileName].bus === 'k-line') return { kind: 'k-line', protocolNumber: 3 };
  return { kind: 'can', protocolNumber: faults.extendedAddressing ? 7 : 6 };
}
