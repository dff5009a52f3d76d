import { router } from 'expo-router';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getGearRatios, type Vehicle } from '../../domain/vehicle/vehicle';
import { useAppState, useIsUnlocked } from '../../state/app-state-context';
import { AppText } from '../../ui/app-text';
import { IconButton } from '../../ui/controls/icon-button';
import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { Card } from '../../ui/layout/card';
import { Divider } from '../../ui/layout/list-group';
import { HPattern } from '../../ui/motifs/h-pattern';
import { trySave } from '../../ui/toast';
import { SIZES, SPACING } from '../../ui/tokens';
import { useExclusiveAction } from '../../ui/use-exclusive-action';
import { describeVehicle } from '../shared/vehicle-text';

export function VehicleCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { systemUi, vehicles } = useAppState();
  const isUnlocked = useIsUnlocked();
  const runExclusively = useExclusiveAction();
  const { id, name, isActive } = vehicle;
  const knownGears = getGearRatios(vehicle).map(({ gear }) => gear);
  const openSetup = (): void => router.navigate(`/vehicle-setup?vehicleId=${id}`);

  async function deleteAfterConfirmation(): Promise<void> {
    const consequences = [
      isUnlocked
        ? 'Its gear ratios and practice history go with it.'
        : 'Its gear ratios and any history go with it.',
      isActive ? 'Drive will need another active vehicle.' : 'This can’t be undone.',
    ];
    const isConfirmed = await systemUi.requestConfirmation({
      title: `Delete ${name}?`,
      message: consequences.join(' '),
      confirmLabel: 'Delete',
      cancelLabel: 'Cancel',
    });
    if (isConfirmed) trySave(() => vehicles.delete(id));
  }

  return (
    <Card style={styles.card}>
      <Touchable
        label={name}
        aria-valuetext={describeVehicle(vehicle)}
        onPress={openSetup}
        style={styles.summary}
      >
        <View style={styles.fill}>
          <AppText variant="title">{name}</AppText>
          <AppText colour="muted">{describeVehicle(vehicle)}</AppText>
          {knownGears.length === 0 && <AppText colour="amber">No ratios yet</AppText>}
        </View>
        <HPattern
          gearCount={vehicle.gearCount}
          getMark={(gear) => (knownGears.includes(gear) ? 'known' : 'unknown')}
          discSize={22}
        />
      </Touchable>
      <Divider />
      <View style={styles.actions}>
        <Touchable
          role="radio"
          label={`Set ${name} active`}
          aria-checked={isActive}
          onPress={() => trySave(() => vehicles.setActive(id))}
          style={styles.activeToggle}
        >
          <Icon source={isActive ? CircleCheck : Circle} colour={isActive ? 'green' : 'muted'} />
          <AppText weight="semibold" colour={isActive ? 'green' : 'text'}>
            {isActive ? 'Active' : 'Set active'}
          </AppText>
        </Touchable>
        <IconButton label={`Edit ${name}`} icon={Pencil} iconSize={20} onPress={openSetup} />
        <IconButton
          label={`Delete ${name}`}
          icon={Trash}
          iconSize={20}
          onPress={() => runExclusively(deleteAfterConfirmation)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 4 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingBottom: SPACING.gap,
  },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.gap },
  activeToggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tight,
    minHeight: SIZES.touchTarget,
  },
});
