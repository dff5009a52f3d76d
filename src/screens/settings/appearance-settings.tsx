import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatInteger } from '../../domain/format/format-number';
import { formatSpeed } from '../../domain/format/speed-unit';
import { getLedLevel } from '../../domain/led-bar/led-level';
import { GEAR_COLOURS, TYPEFACES, type Typeface } from '../../domain/settings/settings';
import { useSettings } from '../../state/app-state-context';
import { AppText } from '../../ui/app-text';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { GearGlyph } from '../../ui/instruments/gear-glyph';
import { GearNumber } from '../../ui/instruments/gear-number';
import { LedBar } from '../../ui/instruments/led-bar';
import { Card } from '../../ui/layout/card';
import { COLOURS, GEAR_COLOUR_VALUES, RADII, SPACING } from '../../ui/tokens';
import { useUpdateSettings } from './use-update-settings';

const PREVIEW = { gear: 3, rpm: 5000, speedKmh: 97 };
const PREVIEW_MARGIN_RPM = 500;
/** In a narrower window, "14-segment" does not fit a quarter of the row. */
const MIN_FOUR_COLUMN_WIDTH = 360;

const TYPEFACE_LABELS: Record<Typeface, string> = {
  analog: 'Analog',
  racing: 'Racing',
  seg7: '7-segment',
  seg14: '14-segment',
};

export function AppearanceSettings(): ReactElement {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? '20%' : '40%';
  // Kept inside the LED range, so that the preview is neither dark nor flashing.
  const previewRpm = Math.min(
    Math.max(PREVIEW.rpm, settings.ledStartRpm + PREVIEW_MARGIN_RPM),
    settings.ledFullRpm - PREVIEW_MARGIN_RPM,
  );

  return (
    <>
      <Card style={styles.preview}>
        <LedBar level={getLedLevel(previewRpm, settings)} height={12} />
        <GearNumber symbol={PREVIEW.gear} typeface={settings.typeface} colour={settings.colour} />
        <View style={styles.previewReadouts}>
          <AppText variant="caption" colour="muted" maxFontSizeMultiplier={1.2}>
            {formatSpeed(PREVIEW.speedKmh, settings.speedUnit)}
          </AppText>
          <AppText
            variant="caption"
            colour="muted"
            maxFontSizeMultiplier={1.2}
          >{`${formatInteger(previewRpm)} rpm`}</AppText>
        </View>
      </Card>
      <View role="radiogroup" aria-label="Typeface" style={styles.typefaces}>
        {TYPEFACES.map((typeface) => {
          const isSelected = typeface === settings.typeface;
          return (
            <Touchable
              key={typeface}
              role="radio"
              label={TYPEFACE_LABELS[typeface]}
              aria-checked={isSelected}
              onPress={() => updateSettings({ typeface })}
              style={[styles.typeface, { flexBasis }, isSelected && styles.selectedTypeface]}
            >
              <GearGlyph
                symbol={PREVIEW.gear}
                typeface={typeface}
                colour={COLOURS.text}
                style={styles.typefaceGlyph}
              />
              <AppText variant="caption" colour={isSelected ? 'text' : 'muted'} align="center">
                {TYPEFACE_LABELS[typeface]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <Card role="radiogroup" aria-label="Colour" style={styles.colours}>
        {GEAR_COLOURS.map((colour) => (
          <Touchable
            key={colour}
            role="radio"
            label={colour}
            aria-checked={colour === settings.colour}
            onPress={() => updateSettings({ colour })}
            style={styles.colour}
          >
            <View style={[styles.swatch, { backgroundColor: GEAR_COLOUR_VALUES[colour] }]}>
              {colour === settings.colour && <Icon source={Check} colour="background" />}
            </View>
          </Touchable>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: 156,
    gap: SPACING.card,
    borderWidth: 1,
    borderColor: COLOURS.border,
    backgroundColor: COLOURS.background,
  },
  previewReadouts: {
    position: 'absolute',
    right: SPACING.card,
    bottom: SPACING.gap,
    left: SPACING.card,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  typefaces: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  typeface: {
    flexGrow: 1,
    gap: SPACING.tight,
    paddingTop: SPACING.gap,
    paddingBottom: SPACING.tight,
    borderRadius: RADII.field,
    borderWidth: 2,
    borderColor: COLOURS.surface,
    backgroundColor: COLOURS.surface,
  },
  selectedTypeface: { borderColor: COLOURS.text },
  typefaceGlyph: { height: 32 },
  colours: { flexDirection: 'row', gap: 0, padding: 6 },
  colour: { flex: 1, alignItems: 'center', paddingVertical: 6 },
  swatch: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
  },
});
