import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';

import type { VehicleForm } from '../../domain/vehicle/form/vehicle-form';
import { parseTyreCircumferenceMm } from '../../domain/vehicle/tyre-size';
import { FieldError } from '../../ui/controls/field-error';
import { TextField } from '../../ui/controls/text-field';

/** Fills in the circumference as soon as the text is a whole tyre size. */
export function TyreSizeField(): ReactElement {
  const { setValue } = useFormContext<VehicleForm>();
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(nextText: string): void {
    setText(nextText);
    const circumferenceMm = parseTyreCircumferenceMm(nextText);
    if (circumferenceMm === null) return;
    setIsInvalid(false);
    setValue('tyreCircumferenceMm', String(circumferenceMm), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <TextField
        label="Tyre size"
        placeholder="205/45R17"
        autoFocus
        autoCapitalize="characters"
        value={text}
        onChangeText={changeText}
        onBlur={() => setIsInvalid(text.trim() !== '' && parseTyreCircumferenceMm(text) === null)}
        isInvalid={isInvalid}
      />
      {isInvalid && (
        <FieldError message="Type the size as it is on the tyre’s side, like 205/45R17." />
      )}
    </>
  );
}
