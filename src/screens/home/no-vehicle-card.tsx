import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../ui/controls/button';
import { Card } from '../../ui/layout/card';
import { StatusView } from '../../ui/layout/status-view';
import { useIsCompact } from '../../ui/layout/use-is-compact';
import { HPattern } from '../../ui/motifs/h-pattern';
import { SPACING } from '../../ui/tokens';

/** Shown while no vehicle is active. */
export function NoVehicleCard({ hasVehicles }: { hasVehicles: boolean }): ReactElement {
  const discSize = useIsCompact() ? 32 : 48;
  const illustration = <HPattern gearCount={6} getMark={() => 'unknown'} discSize={discSize} />;

  if (hasVehicles) {
    return (
      <Card style={styles.card}>
        <StatusView
          illustration={illustration}
          title="No active vehicle"
          message="Choose the car that you are about to drive."
        />
        <Button label="Choose a vehicle" onPress={() => router.navigate('/vehicles')} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <StatusView
        illustration={illustration}
        title="No vehicle set up"
        message="Enter your gear ratios, or let the app learn them on a short drive."
      />
      <Button
        label="Add your first vehicle"
        icon={Plus}
        onPress={() => router.navigate('/vehicle-setup')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.card, padding: SPACING.screen },
});
