import { formatInteger } from '../../domain/format/format-number';
import { convertSpeed, formatSpeed, SPEED_UNIT_LABELS } from '../../domain/format/speed-unit';
import type { SpeedUnit } from '../../domain/settings/settings';

const EXAMPLE_RPM = 2000;

/** Returns, for example, "51.3 rpm per km/h". */
export function formatRatio(rpmPerKmh: number, speedUnit: SpeedUnit): string {
  return `${(rpmPerKmh / convertSpeed(1, speedUnit)).toFixed(1)} rpm per ${SPEED_UNIT_LABELS[speedUnit]}`;
}

/** Returns a ratio as a driver knows it, for example "39 km/h at 2,000 rpm". */
export function formatExampleSpeed(rpmPerKmh: number, speedUnit: SpeedUnit): string {
  return `${formatSpeed(EXAMPLE_RPM / rpmPerKmh, speedUnit)} at ${formatInteger(EXAMPLE_RPM)} rpm`;
}
