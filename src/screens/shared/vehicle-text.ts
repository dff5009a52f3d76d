import { formatCount } from '../../domain/format/format-number';
import type { SetupMethod, Vehicle } from '../../domain/vehicle/vehicle';

export const METHOD_LABELS: Record<SetupMethod, string> = {
  learned: 'Learned',
  entered: 'Entered',
};

/** Returns, for example, "6 gears · Learned". */
export function describeVehicle({ gearCount, method }: Vehicle): string {
  return `${formatCount(gearCount, 'gear')} · ${METHOD_LABELS[method]}`;
}
