import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { parseRpm } from '../../domain/input/parse-number';
import type { VehicleForm } from '../../domain/vehicle/form/vehicle-form';
import { REDLINE_PRESETS_RPM } from '../../domain/vehicle/vehicle';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Footnote } from '../../ui/layout/footnote';
import { SectionHeader } from '../../ui/layout/section-header';
import { FieldRow } from './field-row';

const REDLINE_OPTIONS = [
  { value: REDLINE_PRESETS_RPM.petrol, label: 'Petrol' },
  { value: REDLINE_PRESETS_RPM.diesel, label: 'Diesel' },
];

export function EngineFields(): ReactElement {
  const { setValue } = useFormContext<VehicleForm>();
  const redlineText = useWatch<VehicleForm, 'redlineRpm'>({ name: 'redlineRpm' });
  return (
    <>
      <SectionHeader title="Engine" />
      <SegmentedControl<number>
        label="Redline preset"
        options={REDLINE_OPTIONS}
        value={parseRpm(redlineText)}
        onChange={(rpm) =>
          setValue('redlineRpm', String(rpm), { shouldDirty: true, shouldValidate: true })
        }
      />
      <FieldRow
        fields={[
          {
            name: 'idleRpm',
            label: 'Idle',
            placeholder: 'Optional',
            unit: 'rpm',
            inputMode: 'numeric',
          },
          { name: 'redlineRpm', label: 'Redline', unit: 'rpm', inputMode: 'numeric' },
        ]}
      />
      <Footnote>The app never suggests a downshift that would pass the redline.</Footnote>
    </>
  );
}
