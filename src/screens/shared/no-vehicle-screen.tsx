import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import { StatusView } from '../../ui/layout/status-view';
import { HPattern } from '../../ui/motifs/h-pattern';

interface NoVehicleScreenProps {
  title: string;
  message: string;
}

/** Stands in for a screen that needs an active vehicle. */
export function NoVehicleScreen({ title, message }: NoVehicleScreenProps): ReactElement {
  return (
    <Screen
      title={title}
      footer={<Button label="Open Vehicles" onPress={() => router.replace('/vehicles')} />}
    >
      <StatusView
        illustration={<HPattern gearCount={6} getMark={() => 'unknown'} />}
        title="Choose a vehicle first"
        message={message}
      />
    </Screen>
  );
}
