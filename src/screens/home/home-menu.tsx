import { router } from 'expo-router';
import Car from 'lucide-react-native/icons/car';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LockOpen from 'lucide-react-native/icons/lock-open';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';

import { formatCount } from '../../domain/format/format-number';
import { useAppState, useIsUnlocked, useVehicles } from '../../state/app-state-context';
import { isSpeedLocked } from '../../state/connection/connection-state';
import { useSelector } from '../../state/use-selector';
import { ListGroup } from '../../ui/layout/list-group';
import { ListRow } from '../../ui/layout/list-row';

export function HomeMenu({ driveCount }: { driveCount: number }): ReactElement {
  const vehicleCount = useVehicles().length;
  const isUnlocked = useIsUnlocked();
  const areSettingsLocked = useSelector(useAppState().connection.state, isSpeedLocked);

  return (
    <ListGroup>
      <ListRow
        icon={Car}
        label="Vehicles"
        value={vehicleCount > 0 ? String(vehicleCount) : undefined}
        onPress={() => router.navigate('/vehicles')}
      />
      {isUnlocked && (
        <ListRow
          icon={ChartLine}
          label="Practice"
          value={driveCount > 0 ? formatCount(driveCount, 'drive') : undefined}
          onPress={() => router.navigate('/practice')}
        />
      )}
      <ListRow
        icon={SlidersHorizontal}
        label="Settings"
        value={areSettingsLocked ? 'Stop to open' : undefined}
        onPress={() => router.navigate('/settings')}
      />
      <ListRow
        icon={LockOpen}
        label="Upgrade"
        value={isUnlocked ? 'Unlocked' : undefined}
        onPress={() => router.navigate('/upgrade')}
      />
    </ListGroup>
  );
}
