import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { AppText, MAX_FONT_SCALE } from '../app-text';
import { COLOURS, FONTS, RADII, SIZES } from '../tokens';

export const TEXT_INPUT_DEFAULTS: TextInputProps = {
  autoCorrect: false,
  keyboardAppearance: 'dark',
  // iOS number pads have no return key; this value makes React Native add a Done toolbar.
  returnKeyType: 'done',
  // Android would otherwise replace the screen with a full-screen editor in landscape.
  disableFullscreenUI: true,
  maxFontSizeMultiplier: MAX_FONT_SCALE,
  placeholderTextColor: COLOURS.disabled,
  cursorColor: COLOURS.text,
};

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  unit?: string;
  /** Marks the field. Show the reason below it with `FieldError`. */
  isInvalid?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<{ focus(): void }>;
}

export function TextField({
  label,
  unit,
  isInvalid = false,
  onFocus,
  onBlur,
  style,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const focusInput = (): void => inputRef.current?.focus();
  useImperativeHandle(ref, () => ({ focus: focusInput }));

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={focusInput}
      style={[styles.field, isFocused && styles.focused, isInvalid && styles.invalid, style]}
    >
      <AppText variant="caption" colour={isInvalid ? 'red' : 'muted'} aria-hidden>
        {label}
      </AppText>
      <View style={styles.valueRow}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          {...TEXT_INPUT_DEFAULTS}
          {...inputProps}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={styles.input}
        />
        {unit !== undefined && <AppText colour="muted">{unit}</AppText>}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: SIZES.button,
    justifyContent: 'space-between',
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: COLOURS.border,
    backgroundColor: COLOURS.surface,
  },
  focused: { borderColor: COLOURS.text },
  invalid: { borderColor: COLOURS.red },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 24,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: COLOURS.text,
    fontFamily: FONTS.medium,
    fontSize: 17,
    includeFontPadding: false,
  },
});
