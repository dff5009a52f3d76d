import { useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useSettings } from '../../state/app-state-context';
import { AppText } from '../../ui/app-text';
import { StepperRow } from './stepper-row';
import { useUpdateSettings } from './use-update-settings';

interface NumberSettingRowProps {
  label: string;
  setting: 'toleranceRpm' | 'peakHoldS';
  step: number;
  formatValue: (value: number) => string;
  /** Returns the reason why a value is refused, or null. */
  findError: (value: number) => string | null;
}

export function NumberSettingRow({
  label,
  setting,
  step,
  formatValue,
  findError,
}: NumberSettingRowProps): ReactElement {
  const value = useSettings()[setting];
  const updateSettings = useUpdateSettings();
  const [error, setError] = useState<string | null>(null);

  function stepValue(direction: number): void {
    const nextValue = value + direction * step;
    const nextError = findError(nextValue);
    setError(nextError);
    if (nextError === null && updateSettings({ [setting]: nextValue })) {
      AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    }
  }

  return (
    <StepperRow label={label} onStep={stepValue} error={error}>
      <AppText variant="heading">{formatValue(value)}</AppText>
    </StepperRow>
  );
}
