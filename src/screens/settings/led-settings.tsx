import { useNavigation } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions } from 'react-native';

import { formatInteger } from '../../domain/format/format-number';
import { parseRpm } from '../../domain/input/parse-number';
import type { LedRange } from '../../domain/led-bar/led-level';
import {
  findLedRangeError,
  fitLedRange,
  LED_STEP_RPM,
} from '../../domain/settings/settings-limits';
import { useActiveVehicle, useSettings } from '../../state/app-state-context';
import { MAX_FONT_SCALE } from '../../ui/app-text';
import { TEXT_INPUT_DEFAULTS } from '../../ui/controls/text-field';
import { ListGroup } from '../../ui/layout/list-group';
import { ListRow } from '../../ui/layout/list-row';
import { SectionHeader } from '../../ui/layout/section-header';
import { COLOURS, FONTS, SIZES } from '../../ui/tokens';
import { StepperRow } from './stepper-row';
import { useUpdateSettings } from './use-update-settings';

type LedField = keyof LedRange;

const FIELDS = [
  { field: 'ledStartRpm', label: 'Start RPM' },
  { field: 'ledFullRpm', label: 'Full-scale RPM' },
] as const;
const INPUT_WIDTH = 54;

export function LedSettings(): ReactElement {
  const navigation = useNavigation();
  const settings = useSettings();
  const vehicle = useActiveVehicle();
  const updateSettings = useUpdateSettings();
  const inputWidth = INPUT_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // Refused text stays in its field, so that changing the other field can make the pair valid.
  const [drafts, setDrafts] = useState<Partial<Record<LedField, string>>>({});
  const [error, setError] = useState<{ field: LedField; message: string } | null>(null);
  const getText = (field: LedField): string => drafts[field] ?? formatInteger(settings[field]);

  function saveRange(range: LedRange): void {
    if (!updateSettings(range)) return;
    setDrafts({});
    setError(null);
  }

  function submitRange(field: LedField, changeRpm = 0): void {
    const ledStartRpm = parseRpm(getText('ledStartRpm'));
    const ledFullRpm = parseRpm(getText('ledFullRpm'));
    if (ledStartRpm === null || ledFullRpm === null) {
      const invalidField = ledStartRpm === null ? 'ledStartRpm' : 'ledFullRpm';
      return setError({
        field: invalidField,
        message: 'Not saved. Enter the revs as a number, like 3000.',
      });
    }
    const range = { ledStartRpm, ledFullRpm };
    range[field] += changeRpm;
    const reason = findLedRangeError(range);
    if (reason === null) saveRange(range);
    else setError({ field, message: `Not saved. ${reason}` });
  }

  // Leaving with the keyboard open sends no blur event, which would lose the typed value.
  useEffect(() =>
    navigation.addListener('beforeRemove', () => {
      if (Object.keys(drafts).length > 0) submitRange('ledFullRpm');
    }),
  );

  const fitted = vehicle && fitLedRange(vehicle.redlineRpm);
  const isFitted = FIELDS.every(({ field }) => settings[field] === fitted?.[field]);

  return (
    <>
      <SectionHeader title="LED bar" />
      <ListGroup>
        {FIELDS.map(({ field, label }) => (
          <StepperRow
            key={field}
            label={label}
            onStep={(direction) => submitRange(field, direction * LED_STEP_RPM)}
            error={error?.field === field ? error.message : null}
          >
            <TextInput
              {...TEXT_INPUT_DEFAULTS}
              aria-label={label}
              inputMode="numeric"
              selectTextOnFocus
              value={getText(field)}
              onChangeText={(text) => setDrafts({ ...drafts, [field]: text })}
              onBlur={() => submitRange(field)}
              style={[styles.input, { width: inputWidth }]}
            />
          </StepperRow>
        ))}
        {fitted && !isFitted && (
          <ListRow
            label={`Fit to ${vehicle.name}`}
            description={`${formatInteger(fitted.ledStartRpm)} to ${formatInteger(fitted.ledFullRpm)} rpm`}
            onPress={() => saveRange(fitted)}
          />
        )}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZES.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: COLOURS.text,
    fontFamily: FONTS.semibold,
    fontSize: 17,
    textAlign: 'center',
  },
});
