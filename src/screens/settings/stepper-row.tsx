import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/app-text';
import { FieldError } from '../../ui/controls/field-error';
import { IconButton } from '../../ui/controls/icon-button';
import { COLOURS, RADII, SPACING } from '../../ui/tokens';

interface StepperRowProps {
  label: string;
  onStep: (direction: -1 | 1) => void;
  /** Why the last change was refused. */
  error: string | null;
  /** The value, as text or as an input. */
  children: ReactNode;
}

export function StepperRow({ label, onStep, error, children }: StepperRowProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText variant="label">{label}</AppText>
        <View style={[styles.stepper, error !== null && styles.invalid]}>
          <IconButton
            label={`Decrease ${label}`}
            icon={Minus}
            iconSize={18}
            onPress={() => onStep(-1)}
          />
          <View style={styles.value}>{children}</View>
          <IconButton
            label={`Increase ${label}`}
            icon={Plus}
            iconSize={18}
            onPress={() => onStep(1)}
          />
        </View>
      </View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4, paddingVertical: SPACING.tight },
  // With large text, the stepper wraps below its label.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -SPACING.tight,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: COLOURS.raised,
    backgroundColor: COLOURS.raised,
  },
  invalid: { borderColor: COLOURS.red },
  value: { minWidth: 54, marginHorizontal: -4, alignItems: 'center' },
});
