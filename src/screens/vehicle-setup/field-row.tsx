import type { ReactElement } from 'react';
import {
  useController,
  useFormContext,
  useFormState,
  type FieldPathByValue,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { VehicleForm } from '../../domain/vehicle/form/vehicle-form';
import { FieldError } from '../../ui/controls/field-error';
import { TextField, type TextFieldProps } from '../../ui/controls/text-field';
import { SPACING } from '../../ui/tokens';

export interface FormFieldProps extends TextFieldProps {
  name: FieldPathByValue<VehicleForm, string>;
  /** The field's share of its row. */
  flex?: number;
}

/** Fields side by side, with their errors below at full width. Each has a decimal keypad by default. */
export function FieldRow({ fields }: { fields: readonly FormFieldProps[] }): ReactElement {
  const { getFieldState } = useFormContext<VehicleForm>();
  const formState = useFormState<VehicleForm>();
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        {fields.map((field) => (
          <FormField key={field.name} {...field} />
        ))}
      </View>
      {fields.map(({ name }) => (
        <FieldError key={name} message={getFieldState(name, formState).error?.message} />
      ))}
    </View>
  );
}

function FormField({ name, flex = 1, onChangeText, ...fieldProps }: FormFieldProps): ReactElement {
  const { trigger } = useFormContext<VehicleForm>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
    formState,
  } = useController<VehicleForm, FormFieldProps['name']>({ name });

  function changeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
    // An edit can cause or resolve an error at another field, such as gears out of order.
    if (formState.isSubmitted) void trigger();
  }

  function leaveField(): void {
    onBlur();
    if (name.startsWith('gears.')) void trigger('gears');
  }

  return (
    <TextField
      ref={ref}
      inputMode="decimal"
      value={value}
      onChangeText={changeText}
      onBlur={leaveField}
      isInvalid={fieldState.invalid}
      style={{ flex }}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  row: { flexDirection: 'row', gap: SPACING.tight },
});
