import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatGearName } from '../../domain/format/format-number';
import { DEFAULT_WINDOW_PCT } from '../../domain/vehicle/vehicle';
import { SPACING } from '../../ui/tokens';
import { FieldRow, type FormFieldProps } from './field-row';

const FIELD_DESCRIPTIONS = {
  transmissionRatio: 'ratio',
  learnedRatio: 'learned ratio',
  windowPct: 'window',
};

interface GearGridProps {
  field: keyof typeof FIELD_DESCRIPTIONS;
  gearCount: number;
  onFocusGear: (gear: number) => void;
}

/** One field for each gear, in rows of equal length where the count allows. */
export function GearGrid({ field, gearCount, onFocusGear }: GearGridProps): ReactElement {
  const columnCount = gearCount <= 3 ? gearCount : Math.ceil(gearCount / 2);
  const fields = range(gearCount).map((index): FormFieldProps => ({
    name: `gears.${index}.${field}`,
    label: formatGearName(index + 1),
    'aria-label': `${formatGearName(index + 1)} gear ${FIELD_DESCRIPTIONS[field]}`,
    unit: field === 'windowPct' ? '%' : undefined,
    placeholder: field === 'windowPct' ? String(DEFAULT_WINDOW_PCT) : 'Ratio',
    onFocus: () => onFocusGear(index + 1),
  }));

  return (
    <View style={styles.grid}>
      {range(0, gearCount, columnCount).map((start) => (
        <FieldRow key={start} fields={fields.slice(start, start + columnCount)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { gap: SPACING.tight } });
