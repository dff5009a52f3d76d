import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import type { VehicleForm } from '../../domain/vehicle/form/vehicle-form';
import { parseTyreCircumferenceMm } from '../../domain/vehicle/tyre-size';
import { FieldRow } from './field-row';

/** Fills in the circumference as soon as the text is a whole tyre size. */
export function TyreSizeField(): ReactElement {
  const { getValues, setValue } = useFormContext<VehicleForm>();

  function fillCircumference(tyreSize: string): void {
    const circumferenceMm = parseTyreCircumferenceMm(tyreSize);
    if (circumferenceMm === null) return;
    setValue('tyreCircumferenceMm', String(circumferenceMm), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FieldRow
      fields={[
        {
          name: 'tyreSize',
          label: 'Tyre size',
          placeholder: '205/45R17',
          inputMode: 'text',
          autoCapitalize: 'characters',
          autoFocus: getValues('tyreSize') === '',
          onChangeText: fillCircumference,
        },
      ]}
    />
  );
}
