import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { COLOURS, FONTS, type ColourName } from './tokens';

const VARIANT_STYLES = StyleSheet.create({
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 13,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  lead: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 23 },
  label: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 22 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  title: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28 },
  display: { fontFamily: FONTS.bold, fontSize: 32, lineHeight: 39 },
  prompt: { fontFamily: FONTS.bold, fontSize: 38, lineHeight: 46 },
  hero: { fontFamily: FONTS.semibold, fontSize: 72, lineHeight: 86 },
});
type TextVariant = keyof typeof VARIANT_STYLES;

/** The system text size scales a variant up to this size; larger variants stay as they are. */
const MAX_SCALED_FONT_SIZE = 38;
export const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  colour?: ColourName;
  weight?: keyof typeof FONTS;
  align?: TextStyle['textAlign'];
  /** Follows a figure, small and muted. */
  unit?: string;
}

export function AppText({
  variant = 'body',
  colour = 'text',
  weight,
  align,
  unit,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const variantStyle = VARIANT_STYLES[variant];
  const maxScale = Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / variantStyle.fontSize);
  return (
    <Text
      maxFontSizeMultiplier={Math.max(1, maxScale)}
      style={[
        styles.base,
        variantStyle,
        { color: COLOURS[colour], textAlign: align },
        weight && { fontFamily: FONTS[weight] },
        style,
      ]}
      {...textProps}
    >
      {children}
      {unit !== undefined && (
        <Text style={[styles.unit, variant === 'hero' && styles.heroUnit]}>{` ${unit}`}</Text>
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  base: { fontVariant: ['tabular-nums'], includeFontPadding: false },
  // No line height: on Android, that of a nested span would apply to the whole line and clip it.
  unit: { color: COLOURS.muted, fontFamily: FONTS.medium, fontSize: 15 },
  heroUnit: { fontSize: 32 },
});
