import type { ReactElement } from 'react';

interface ControlProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SelectControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ControlProps<Value> & { options: readonly Value[] }): ReactElement {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}

/** An empty input gives null. */
export function NumberControl({
  label,
  step,
  value,
  onChange,
}: ControlProps<number | null> & { step: number }): ReactElement {
  return (
    <label>
      {label}
      <input
        type="number"
        step={step}
        defaultValue={value ?? ''}
        onChange={({ target }) => onChange(target.value === '' ? null : target.valueAsNumber)}
      />
    </label>
  );
}

export function CheckboxControl({
  label,
  hint,
  value,
  onChange,
}: ControlProps<boolean> & { hint: string }): ReactElement {
  return (
    <label title={hint}>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}
