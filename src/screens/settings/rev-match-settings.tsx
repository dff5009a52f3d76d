import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { isRevMatched } from '../../domain/rev-match/marker';
import { findToleranceError, TOLERANCE_LIMITS_RPM } from '../../domain/settings/settings-limits';
import { useAppState, useSettings } from '../../state/app-state-context';
import { AppText } from '../../ui/app-text';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { RevMatchBar } from '../../ui/instruments/rev-match-bar';
import { Footnote } from '../../ui/layout/footnote';
import { ListGroup } from '../../ui/layout/list-group';
import { SectionHeader } from '../../ui/layout/section-header';
import { COLOURS, RADII, SPACING } from '../../ui/tokens';
import { NumberSettingRow } from './number-setting-row';
import { SwitchRow } from './switch-row';

/** Outside the default tolerance, so that widening it turns the preview's marker green. */
const PREVIEW_DELTA_RPM = -400;

const SHIFT_TONES = [
  { tone: 'too-low', label: 'Too low', colour: 'amber' },
  { tone: 'matched', label: 'Matched', colour: 'green' },
  { tone: 'too-high', label: 'Too high', colour: 'amber' },
] as const;

export function RevMatchSettings(): ReactElement {
  const { audioOutput } = useAppState();
  const { revMatchEnabled, toleranceRpm } = useSettings();
  const previewDelta = useSharedValue(PREVIEW_DELTA_RPM);

  return (
    <>
      <SectionHeader title="Rev-match" />
      <ListGroup>
        <SwitchRow label="Show the indicator" setting="revMatchEnabled" />
        <View style={styles.group}>
          <NumberSettingRow
            label="Tolerance"
            setting="toleranceRpm"
            step={TOLERANCE_LIMITS_RPM.step}
            formatValue={(rpm) => `±${rpm}`}
            findError={findToleranceError}
          />
          <View aria-hidden style={!revMatchEnabled && styles.dimmed}>
            <RevMatchBar
              revDelta={previewDelta}
              status={isRevMatched(PREVIEW_DELTA_RPM, toleranceRpm) ? 'matched' : 'low'}
              toleranceRpm={toleranceRpm}
            />
          </View>
        </View>
        <View style={styles.group}>
          <SwitchRow label="Sound after each shift" setting="shiftTonesEnabled" />
          <View style={styles.tones}>
            {SHIFT_TONES.map(({ tone, label, colour }) => (
              <Touchable
                key={tone}
                label={`Play sound: ${label}`}
                onPress={() => audioOutput.playTone(tone)}
                style={styles.tone}
              >
                <Icon source={Volume2} size={20} colour={colour} />
                <AppText weight="medium" align="center">
                  {label}
                </AppText>
              </Touchable>
            ))}
          </View>
        </View>
      </ListGroup>
      <Footnote>
        Switch the indicator off to test yourself. The bar and the sounds stop, and each downshift
        is still scored in Practice.
      </Footnote>
    </>
  );
}

const styles = StyleSheet.create({
  group: { paddingBottom: SPACING.card },
  dimmed: { opacity: 0.3 },
  tones: { flexDirection: 'row', gap: SPACING.tight },
  tone: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: RADII.field,
    backgroundColor: COLOURS.raised,
  },
});
