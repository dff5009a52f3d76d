import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { useVehicles } from '../../state/app-state-context';
import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import { StatusView } from '../../ui/layout/status-view';
import { HPattern } from '../../ui/motifs/h-pattern';
import { VehicleCard } from './vehicle-card';

export function VehiclesScreen(): ReactElement {
  const vehicles = useVehicles();
  const isEmpty = vehicles.length === 0;

  return (
    <Screen
      title="Vehicles"
      footer={
        <Button
          label={isEmpty ? 'Add your first vehicle' : 'Add a vehicle'}
          icon={Plus}
          onPress={() => router.navigate('/vehicle-setup')}
        />
      }
    >
      {isEmpty && (
        <StatusView
          illustration={<HPattern gearCount={6} getMark={() => 'unknown'} />}
          title="No vehicles yet"
          message="The app works out your gear from your car’s ratios. Enter them, or let it learn them on a short drive."
        />
      )}
      {vehicles.map((vehicle) => (
        <VehicleCard key={vehicle.id} vehicle={vehicle} />
      ))}
    </Screen>
  );
}
