import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasGearRatio } from '../../domain/vehicle/vehicle';
import {
  useActiveVehicle,
  useAppState,
  useIsUnlocked,
  useVehicles,
} from '../../state/app-state-context';
import { useHistoryQuery } from '../../state/practice/use-history-query';
import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import { useIsLandscape } from '../../ui/layout/use-is-landscape';
import { SPACING } from '../../ui/tokens';
import { ActiveVehicleCard } from './active-vehicle-card';
import { ConnectionPill } from './connection-pill';
import { HomeMenu } from './home-menu';
import { NoVehicleCard } from './no-vehicle-card';
import { RatioCorrectionCard } from './ratio-correction-card';

export function HomeScreen(): ReactElement {
  const { practice } = useAppState();
  const hasVehicles = useVehicles().length > 0;
  const vehicle = useActiveVehicle();
  const isUnlocked = useIsUnlocked();
  const isLandscape = useIsLandscape();
  const overview = useHistoryQuery(
    useCallback(
      () => (vehicle && isUnlocked ? practice.getOverview(vehicle.id) : null),
      [isUnlocked, practice, vehicle],
    ),
  );
  const canDrive = vehicle !== undefined && hasGearRatio(vehicle);

  return (
    <Screen isWide={isLandscape}>
      <View style={[styles.panes, isLandscape && styles.landscapePanes]}>
        <View style={[styles.panes, isLandscape && styles.landscapePane]}>
          <ConnectionPill />
          {vehicle ? (
            <ActiveVehicleCard vehicle={vehicle} trend={overview?.trend ?? []} />
          ) : (
            <NoVehicleCard hasVehicles={hasVehicles} />
          )}
        </View>
        <View style={[styles.actions, isLandscape && styles.landscapePane]}>
          <View style={styles.buttons}>
            <Button
              label="Drive"
              isDisabled={!canDrive}
              onPress={() => router.navigate('/drive')}
              style={canDrive ? styles.driveButton : styles.button}
            />
            <Button
              label="Demo"
              variant="secondary"
              icon={Play}
              onPress={() => router.navigate('/demo')}
              style={styles.button}
            />
          </View>
          <RatioCorrectionCard />
          <HomeMenu driveCount={overview?.driveCount ?? 0} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flexGrow: 1, gap: SPACING.gap },
  landscapePanes: { flexDirection: 'row' },
  landscapePane: { flex: 1 },
  actions: { justifyContent: 'flex-end', gap: SPACING.gap },
  buttons: { flexDirection: 'row', gap: SPACING.gap },
  button: { flexGrow: 1 },
  driveButton: { flexGrow: 8, minHeight: 64 },
});
