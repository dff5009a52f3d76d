import type { ReactElement } from 'react';

import { listKnownRatios, type RatioTable } from '../../domain/learning/ratio-table';
import { HPattern } from '../../ui/motifs/h-pattern';
import { ProgressRing } from '../shared/learning/progress-ring';

/** The H-pattern, filling in as gears are found, inside a ring that shows their share. */
export function GearDial({ ratios, size }: { ratios: RatioTable; size: number }): ReactElement {
  const gearCount = ratios.length;
  return (
    <ProgressRing size={size} progress={listKnownRatios(ratios).length / gearCount}>
      <HPattern
        gearCount={gearCount}
        getMark={(gear) => (ratios[gear - 1] === null ? 'unknown' : 'learned')}
        discSize={size * (gearCount > 6 ? 0.12 : 0.15)}
      />
    </ProgressRing>
  );
}
