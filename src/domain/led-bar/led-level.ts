import type { Settings } from '../settings/settings';

export const LED_COUNT = 12;

export type LedRange = Pick<Settings, 'ledStartRpm' | 'ledFullRpm'>;

/** The number of lit segments, or `flashing` at and above full scale. */
export type LedLevel = number | 'flashing';

export function getLedLevel(rpm: number | null, { ledStartRpm, ledFullRpm }: LedRange): LedLevel {
  if (rpm === null || rpm <= ledStartRpm) return 0;
  if (rpm >= ledFullRpm) return 'flashing';
  return Math.round((LED_COUNT * (rpm - ledStartRpm)) / (ledFullRpm - ledStartRpm));
}
