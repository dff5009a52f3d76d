import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { GearColour, Typeface } from '../../domain/settings/settings';
import { COLOURS, GEAR_COLOUR_VALUES } from '../tokens';
import { GearGlyph, type GearSymbol } from './gear-glyph';

const SYMBOL_LABELS = { N: 'Neutral', '–': 'No gear' };

interface GearNumberProps {
  symbol: GearSymbol;
  typeface: Typeface;
  colour: GearColour;
}

/** The main figure. It fills the space that its parent leaves. */
export function GearNumber({ symbol, typeface, colour }: GearNumberProps): ReactElement {
  const label = typeof symbol === 'number' ? `Gear ${symbol}` : SYMBOL_LABELS[symbol];
  return (
    <View accessible role="img" aria-label={label} style={styles.fill}>
      <GearGlyph
        symbol={symbol}
        typeface={typeface}
        colour={symbol === '–' ? COLOURS.disabled : GEAR_COLOUR_VALUES[colour]}
        style={styles.fill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
