import type { ReactElement } from 'react';

import { formatGearName, formatInteger, roundToStep } from '../../domain/format/format-number';
import { convertSpeed, SPEED_UNIT_LABELS } from '../../domain/format/speed-unit';
import type { SpeedUnit } from '../../domain/settings/settings';
import { getGearRatios, type VehicleValues } from '../../domain/vehicle/vehicle';
import { useSettings } from '../../state/app-state-context';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/layout/card';
import { useIsCompact } from '../../ui/layout/use-is-compact';
import { RatioChart } from '../../ui/motifs/ratio-chart';
import { formatRatio } from '../shared/ratio-text';

/** A round speed in each unit, at which a driver can compare the rpm with the rev counter. */
const REFERENCE_SPEEDS: Record<SpeedUnit, number> = { kmh: 60, mph: 40 };

interface RatioPreviewProps {
  values: VehicleValues;
  focusedGear: number;
}

export function RatioPreview({ values, focusedGear }: RatioPreviewProps): ReactElement {
  const { speedUnit } = useSettings();
  const gearRatios = getGearRatios(values);
  const highlighted = gearRatios.find(({ gear }) => gear === focusedGear) ?? gearRatios.at(-1);
  const hint =
    values.method === 'entered'
      ? 'Enter a ratio, the final drive and the tyre.'
      : 'Each gear appears here once it is learned.';

  return (
    <Card>
      <RatioChart
        gearRatios={gearRatios}
        speedUnit={speedUnit}
        maxRpm={values.redlineRpm}
        highlightedGear={highlighted?.gear}
        height={useIsCompact() ? 120 : 156}
      />
      {highlighted ? (
        <AppText colour="muted">
          <AppText weight="semibold" colour="green">
            {formatGearName(highlighted.gear)}
          </AppText>
          {` · ${describeRatio(highlighted.rpmPerKmh, speedUnit)}`}
        </AppText>
      ) : (
        <AppText colour="muted">{hint}</AppText>
      )}
    </Card>
  );
}

function describeRatio(rpmPerKmh: number, speedUnit: SpeedUnit): string {
  const unit = SPEED_UNIT_LABELS[speedUnit];
  const speed = REFERENCE_SPEEDS[speedUnit];
  const speedKmh = speed / convertSpeed(1, speedUnit);
  const rpm = formatInteger(roundToStep(rpmPerKmh * speedKmh, 10));
  return `${formatRatio(rpmPerKmh, speedUnit)} · ${rpm} rpm at ${speed} ${unit}`;
}
