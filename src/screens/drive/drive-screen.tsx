import { useMemo, type ReactElement } from 'react';

import { hasGearRatio, type Vehicle } from '../../domain/vehicle/vehicle';
import { useActiveVehicle, useAppState, useSettings } from '../../state/app-state-context';
import { createVehicleSource } from '../../state/drive/vehicle-source';
import { ConnectionGate } from '../shared/connection-gate';
import { NoVehicleScreen } from '../shared/no-vehicle-screen';
import { InstrumentPanel } from './instrument-panel';
import { usePracticeRecording } from './use-practice-recording';

export function DriveScreen(): ReactElement {
  const vehicle = useActiveVehicle();
  if (vehicle && hasGearRatio(vehicle)) return <VehicleDrive key={vehicle.id} vehicle={vehicle} />;

  // Home disables Drive in this case, but a link can still open it.
  return (
    <NoVehicleScreen
      title="Drive"
      message="Drive needs an active vehicle with at least one gear ratio."
    />
  );
}

function VehicleDrive({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const appState = useAppState();
  const { ledFullRpm, toleranceRpm, peakHoldS } = useSettings();
  const recording = usePracticeRecording(vehicle.id);
  const source = useMemo(
    () =>
      createVehicleSource(appState, vehicle, { ledFullRpm, toleranceRpm, peakHoldS }, recording),
    [appState, ledFullRpm, peakHoldS, recording, toleranceRpm, vehicle],
  );

  return (
    <ConnectionGate title="Drive">
      <InstrumentPanel source={source} isDemo={false} />
    </ConnectionGate>
  );
}
