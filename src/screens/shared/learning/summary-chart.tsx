import { max } from 'd3-array';
import type { ReactElement } from 'react';

import { SPEED_UNIT_LABELS } from '../../../domain/format/speed-unit';
import type { ChartSample } from '../../../domain/learning/just-drive/chart-samples';
import { getGearRatios, type VehicleValues } from '../../../domain/vehicle/vehicle';
import { useSettings } from '../../../state/app-state-context';
import { AppText } from '../../../ui/app-text';
import { Card } from '../../../ui/layout/card';
import { RatioChart } from '../../../ui/motifs/ratio-chart';

/** With samples, the axes end a little past them, but no sooner than these values. */
const AXIS_HEADROOM = 1.1;
const MIN_AXIS_SPEED_KMH = 80;
const MIN_AXIS_RPM = 3000;

interface SummaryChartProps {
  vehicle: VehicleValues;
  samples?: readonly ChartSample[];
}

export function SummaryChart({ vehicle, samples }: SummaryChartProps): ReactElement {
  const { speedUnit } = useSettings();
  const axes = `Revs against speed in ${SPEED_UNIT_LABELS[speedUnit]}`;

  function fitAxis(signal: keyof ChartSample, minEnd: number): number | undefined {
    return (
      samples && Math.max(minEnd, AXIS_HEADROOM * (max(samples, (sample) => sample[signal]) ?? 0))
    );
  }

  return (
    <Card>
      <RatioChart
        gearRatios={getGearRatios(vehicle)}
        speedUnit={speedUnit}
        samples={samples}
        maxRpm={fitAxis('rpm', MIN_AXIS_RPM) ?? vehicle.redlineRpm}
        maxSpeedKmh={fitAxis('speedKmh', MIN_AXIS_SPEED_KMH)}
      />
      <AppText variant="caption" colour="muted">
        {samples ? `${axes}. The green dots are this drive.` : `${axes}.`}
      </AppText>
    </Card>
  );
}
