import { max, min } from 'd3-array';
import type { ReactElement } from 'react';

import { SPEED_UNIT_LABELS } from '../../../domain/format/speed-unit';
import type { ChartSample } from '../../../domain/learning/just-drive/chart-samples';
import { getGearRatios, type VehicleValues } from '../../../domain/vehicle/vehicle';
import { useSettings } from '../../../state/app-state-context';
import { AppText } from '../../../ui/app-text';
import { Card } from '../../../ui/layout/card';
import { useIsCompact } from '../../../ui/layout/use-is-compact';
import { RatioChart } from '../../../ui/motifs/ratio-chart';

const AXIS_HEADROOM = 1.1;
const MIN_AXIS_SPEED_KMH = 80;
const MIN_AXIS_RPM = 3000;

interface SummaryChartProps {
  vehicle: VehicleValues;
  samples?: readonly ChartSample[];
}

/** The axes cover the samples, and every gear's line ends at the top edge, where its label fits. */
export function SummaryChart({ vehicle, samples = [] }: SummaryChartProps): ReactElement {
  const { speedUnit } = useSettings();
  const gearRatios = getGearRatios(vehicle);
  const highestRpm = max(samples, ({ rpm }) => rpm * AXIS_HEADROOM) ?? vehicle.redlineRpm;
  const maxRpm = Math.max(MIN_AXIS_RPM, highestRpm);
  const maxSpeedKmh = Math.max(
    MIN_AXIS_SPEED_KMH,
    max(samples, ({ speedKmh }) => speedKmh * AXIS_HEADROOM) ?? 0,
    maxRpm / (min(gearRatios, ({ rpmPerKmh }) => rpmPerKmh) ?? Infinity),
  );
  const axes = `Revs against ${SPEED_UNIT_LABELS[speedUnit]}`;

  return (
    <Card>
      <RatioChart
        gearRatios={gearRatios}
        speedUnit={speedUnit}
        samples={samples}
        maxRpm={maxRpm}
        maxSpeedKmh={maxSpeedKmh}
        height={useIsCompact() ? 110 : 170}
      />
      <AppText variant="caption" colour="muted">
        {samples.length > 0 ? `${axes} · dots are this drive` : `${axes} in each gear`}
      </AppText>
    </Card>
  );
}
