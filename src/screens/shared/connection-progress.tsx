import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { useAppState } from '../../state/app-state-context';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { IconRings, StatusView } from '../../ui/layout/status-view';
import { useIsCompact } from '../../ui/layout/use-is-compact';
import { COLOURS, SPACING } from '../../ui/tokens';

const STEPS = [
  { step: 'linking', label: 'Linking over Bluetooth' },
  { step: 'resetting', label: 'Waking the adapter' },
  { step: 'searching', label: 'Finding your car' },
  { step: 'probing', label: 'Checking its readings' },
  { step: 'measuring', label: 'Tuning for speed' },
] as const;

export function ConnectionProgress(): ReactElement {
  const { adapter, status } = useSnapshot(useAppState().connection.state);
  const isCompact = useIsCompact();
  const currentStep = status.phase === 'initialising' ? status.step : 'linking';
  const currentIndex = STEPS.findIndex(({ step }) => step === currentStep);

  return (
    <StatusView
      illustration={!isCompact && <IconRings icon={Bluetooth} />}
      title={`Connecting to ${adapter?.name ?? 'the adapter'}`}
      message="Keep the ignition on. The first time can take half a minute."
    >
      <Card style={styles.steps}>
        {STEPS.map(({ step, label }, index) => (
          <View key={step} style={styles.step}>
            {index < currentIndex && <Icon source={CircleCheck} size={20} colour="green" />}
            {index === currentIndex && (
              <ActivityIndicator aria-label="In progress" color={COLOURS.text} />
            )}
            {index > currentIndex && <Icon source={Circle} size={20} colour="disabled" />}
            <AppText
              variant="label"
              colour={index > currentIndex ? 'muted' : 'text'}
              style={styles.label}
            >
              {label}
            </AppText>
          </View>
        ))}
      </Card>
    </StatusView>
  );
}

const styles = StyleSheet.create({
  steps: {
    alignSelf: 'stretch',
    gap: SPACING.card,
    marginTop: SPACING.card,
    padding: SPACING.screen,
  },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  label: { flex: 1 },
});
