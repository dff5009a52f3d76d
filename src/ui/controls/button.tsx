import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '../app-text';
import { Icon } from '../icon';
import { COLOURS, RADII, SIZES, SPACING, type ColourName } from '../tokens';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'plain' | 'destructive';

const TEXT_COLOURS: Record<ButtonVariant, ColourName> = {
  primary: 'background',
  secondary: 'text',
  plain: 'text',
  destructive: 'red',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colour = isDisabled ? 'disabled' : TEXT_COLOURS[variant];
  const isFilled = variant === 'primary' || variant === 'secondary';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], isDisabled && isFilled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator color={COLOURS[colour]} />}
      {icon && !isBusy && <Icon source={icon} size={20} colour={colour} />}
      <AppText variant="heading" colour={colour} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tight,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.gap,
    paddingVertical: SPACING.tight,
    borderRadius: RADII.button,
  },
  primary: { backgroundColor: COLOURS.text },
  secondary: { backgroundColor: COLOURS.raised },
  plain: { minHeight: SIZES.touchTarget },
  destructive: { minHeight: SIZES.touchTarget },
  disabled: { backgroundColor: COLOURS.surface },
  label: { flexShrink: 1 },
});
