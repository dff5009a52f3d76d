import type { GearColour } from '../domain/settings/settings';

export const COLOURS = {
  background: '#000000',
  surface: '#121316',
  raised: '#1E2025',
  border: '#2B2E35',
  /** Ticks, tracks and other lines that carry no text. */
  line: '#3D414B',
  text: '#F5F6F7',
  muted: '#9AA0AB',
  disabled: '#5C616C',
  green: '#2FEFA6',
  amber: '#FF9F0A',
  red: '#FF4A3D',
  blue: '#4DB8FF',
  violet: '#C39BFF',
} as const;
export type ColourName = keyof typeof COLOURS;

export const GEAR_COLOUR_VALUES: Record<GearColour, string> = {
  white: COLOURS.text,
  amber: COLOURS.amber,
  red: COLOURS.red,
  green: COLOURS.green,
  blue: COLOURS.blue,
  violet: COLOURS.violet,
};

/** One family for each weight: Android cannot select a weight within a font loaded at run time. */
export const FONTS = {
  regular: 'Barlow_400Regular',
  medium: 'Barlow_500Medium',
  semibold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
} as const;

export const SPACING = { screen: 20, card: 16, gap: 12, tight: 8 } as const;
export const RADII = { card: 20, button: 16, field: 14 } as const;
export const SIZES = {
  touchTarget: 44,
  button: 56,
  driveButton: 72,
  maxContentWidth: 600,
} as const;

export const PRESSED_OPACITY = 0.6;
export const ICON_STROKE_WIDTH = 1.8;

/** Props of an axis label in an SVG chart. */
export const CHART_LABEL = {
  fill: COLOURS.muted,
  fontFamily: FONTS.regular,
  fontSize: 12,
} as const;
