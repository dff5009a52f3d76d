import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import type { Typeface } from '../../domain/settings/settings';
import generatedGlyphs from './gear-glyphs.generated.json';

const UNLIT_SEGMENT_OPACITY = 0.08;

interface TypefaceOutlines {
  unlitOutline: string | null;
  glyphs: Record<string, { outline: string; viewBox: string }>;
}

const OUTLINES: Record<Typeface, TypefaceOutlines> = generatedGlyphs;

/** A gear from 1 to 8, neutral or the dash. */
export type GearSymbol = number | 'N' | '–';

interface GearGlyphProps {
  symbol: GearSymbol;
  typeface?: Typeface;
  colour: string;
  /** Gives the box in which the glyph is centred at its largest size. */
  style: StyleProp<ViewStyle>;
}

export function GearGlyph({
  symbol,
  typeface = 'racing',
  colour,
  style,
}: GearGlyphProps): ReactElement {
  const { unlitOutline, glyphs } = OUTLINES[typeface];
  const glyph = glyphs[symbol];
  if (!glyph) throw new Error(`Missing gear glyph: typeface=${typeface}, symbol=${symbol}`);
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox={glyph.viewBox} style={StyleSheet.absoluteFill}>
        {unlitOutline !== null && (
          <Path d={unlitOutline} fill={colour} opacity={UNLIT_SEGMENT_OPACITY} />
        )}
        <Path d={glyph.outline} fill={colour} />
      </Svg>
    </View>
  );
}
