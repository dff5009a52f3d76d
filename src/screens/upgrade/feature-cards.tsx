import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { AppText } from '../../ui/app-text';
import { GBar } from '../../ui/instruments/g-bar';
import { LedBar } from '../../ui/instruments/led-bar';
import { RevMatchBar } from '../../ui/instruments/rev-match-bar';
import { Card } from '../../ui/layout/card';

/** The three unlocked instruments, as they look during a matched downshift under braking. */
export function FeatureCards(): ReactElement {
  const revDelta = useSharedValue(50);
  const gForce = useSharedValue({ accelG: -0.33, peakPosG: 0, peakNegG: -0.5 });

  return (
    <>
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
    </>
  );
}

interface FeatureCardProps {
  title: string;
  description: string;
  children: ReactNode;
}

function FeatureCard({ title, description, children }: FeatureCardProps): ReactElement {
  return (
    <Card>
      <View aria-hidden>{children}</View>
      <View accessible>
        <AppText variant="heading">{title}</AppText>
        <AppText colour="muted">{description}</AppText>
      </View>
    </Card>
  );
}
