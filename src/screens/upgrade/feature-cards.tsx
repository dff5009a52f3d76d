import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { AppText } from '../../ui/app-text';
import { GBar } from '../../ui/instruments/g-bar';
import { LedBar } from '../../ui/instruments/led-bar';
import { REV_MATCH_BAR_HEIGHT, RevMatchBar } from '../../ui/instruments/rev-match-bar';
import { Card } from '../../ui/layout/card';
import { useIsLandscape } from '../../ui/layout/use-is-landscape';
import { SPACING } from '../../ui/tokens';

/** The three unlocked instruments, as they look during a matched downshift under braking. */
export function FeatureCards(): ReactElement {
  const revDelta = useSharedValue(50);
  const gForce = useSharedValue({ accelG: -0.6, peakPosG: 0, peakNegG: -0.8 });
  const isLandscape = useIsLandscape();

  return (
    <View style={[styles.cards, isLandscape && styles.row]}>
      <FeatureCard title="RPM LED bar" description="Twelve shift lights, set to your engine.">
        <LedBar level={9} height={20} />
      </FeatureCard>
      <FeatureCard
        title="Rev-match indicator"
        description="The revs the lower gear needs, with a sound and a score for each shift."
      >
        <RevMatchBar revDelta={revDelta} status="matched" toleranceRpm={200} />
      </FeatureCard>
      <FeatureCard title="G-force bar" description="Braking and acceleration, with peak hold.">
        <GBar gForce={gForce} />
      </FeatureCard>
    </View>
  );
}

interface FeatureCardProps {
  title: string;
  description: string;
  children: ReactNode;
}

function FeatureCard({ title, description, children }: FeatureCardProps): ReactElement {
  const isLandscape = useIsLandscape();
  return (
    <Card style={isLandscape && styles.cardInRow}>
      <View aria-hidden style={isLandscape && styles.instrumentInRow}>
        {children}
      </View>
      <View accessible>
        <AppText variant="heading">{title}</AppText>
        <AppText colour="muted">{description}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.gap },
  row: { flexDirection: 'row' },
  cardInRow: { flex: 1, gap: 4, paddingVertical: SPACING.gap },
  instrumentInRow: { height: REV_MATCH_BAR_HEIGHT, justifyContent: 'center' },
});
