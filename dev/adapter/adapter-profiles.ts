export const PROFILE_NAMES = [
  'fast-can',
  'typical-can',
  'two-ecu-can',
  'cheap-clone',
  'k-line',
] as const;
export type ProfileName = (typeof PROFILE_NAMES)[number];

/**
 * Round trip = `baseLatencyMs` ± `jitterMs` + 3 ms for each extra frame, plus `ecuTimeoutMs`
 * unless an honoured count suffix is reached.
 */
interface AdapterProfile {
  bus: 'can' | 'k-line';
  baseLatencyMs: number;
  jitterMs: number;
  /** The wait for further ECUs after the last frame; null for the whole `ATST` time. */
  ecuTimeoutMs: number | null;
  searchMs: number;
  honoursCount: boolean;
  maxPidCount: number;
  hasSecondEcu: boolean;
}

const TYPICAL_CAN: AdapterProfile = {
  bus: 'can',
  baseLatencyMs: 59,
  jitterMs: 10,
  ecuTimeoutMs: 55,
  searchMs: 5500,
  honoursCount: true,
  maxPidCount: 6,
  hasSecondEcu: false,
};

export const ADAPTER_PROFILES: Record<ProfileName, AdapterProfile> = {
  'fast-can': { ...TYPICAL_CAN, baseLatencyMs: 30, jitterMs: 5, searchMs: 4900 },
  'typical-can': TYPICAL_CAN,
  'two-ecu-can': { ...TYPICAL_CAN, ecuTimeoutMs: 48, searchMs: 6300, hasSecondEcu: true },
  'cheap-clone': {
    ...TYPICAL_CAN,
    baseLatencyMs: 49,
    jitterMs: 15,
    ecuTimeoutMs: null,
    searchMs: 600,
    honoursCount: false,
    maxPidCount: 1,
  },
  'k-line': {
    ...TYPICAL_CAN,
    bus: 'k-line',
    baseLatencyMs: 140,
    jitterMs: 20,
    ecuTimeoutMs: 90,
    searchMs: 9000,
    maxPidCount: 1,
  },
};
