import type { SpeedUnit } from '../settings/settings';

const KMH_PER_MPH = 1.609344;

export const SPEED_UNIT_LABELS: Record<SpeedUnit, string> = { kmh: 'km/h', mph: 'mph' };

export function convertSpeed(speedKmh: number, unit: SpeedUnit): number {
  return unit === 'mph' ? speedKmh / KMH_PER_MPH : speedKmh;
}

/** Returns "60 km/h" or "37 mph". */
export function formatSpeed(speedKmh: number, unit: SpeedUnit): string {
  return `${Math.round(convertSpeed(speedKmh, unit))} ${SPEED_UNIT_LABELS[unit]}`;
}
