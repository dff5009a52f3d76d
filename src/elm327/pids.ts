import type { ObdValueName } from './connection-status';

export interface ObdValues {
  rpm?: number;
  speedKmh?: number;
  throttlePct?: number;
}

/** A mode 01 parameter of SAE J1979. Its value is the big-endian integer times `scale`. */
export interface Pid {
  code: string;
  valueName: ObdValueName;
  field: keyof ObdValues;
  byteCount: number;
  scale: number;
}

export const RPM_PID: Pid = {
  code: '0C',
  valueName: 'rpm',
  field: 'rpm',
  byteCount: 2,
  scale: 1 / 4,
};

export const SPEED_PID: Pid = {
  code: '0D',
  valueName: 'speed',
  field: 'speedKmh',
  byteCount: 1,
  scale: 1,
};

export const THROTTLE_PID: Pid = {
  code: '11',
  valueName: 'throttle',
  field: 'throttlePct',
  byteCount: 1,
  scale: 100 / 255,
};

/** Follows the driver's foot, which the throttle plate of a diesel does not. */
export const PEDAL_PID: Pid = { ...THROTTLE_PID, code: '49' };
