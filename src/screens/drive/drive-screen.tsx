import { useEffect, useMemo, type ReactElement } from 'react';

import { getGearRatios, type Vehicle } from '../../domain/vehicle/vehicle';
import { useActiveVehicle, useAppState, useSettings } from '../../state/app-state-context';
import { useAdapterConnection } from '../../state/connection/use-adapter-connection';
import { createVehicleSource } from '../../state/drive/vehicle-source';
import { useSelector } from '../../state/use-selector';
import { ConnectionScreen } from '../shared/connection-screen';
import { KeepAwake } from '../shared/keep-awake';
import { NoVehicleScreen } from '../shared/no-vehicle-screen';
import { InstrumentPanel } from './instrument-panel';
import { usePracticeRecording } from './use-practice-recording';

export function DriveScreen(): ReactElement {
  const vehicle = useActiveVehicle();
  if (vehicle && getGearRatios(vehicle).length > 0)
    return <VehicleDrive key={vehicle.id} vehicle={vehicle} />;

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
  const isConnected = useSelector(
    appState.connection.state,
    ({ status }) => status.phase === 'ready' || status.phase === 'reconnecting',
  );
  useAdapterConnection();
  useEffect(() => appState.entitlement.deferUpdates(), [appState]);

  return (
    <>
      <KeepAwake />
      {isConnected ? (
        <InstrumentPanel source={source} isDemo={false} />
      ) : (
        <ConnectionScreen title="Drive" backButton="close" />
      )}
    </>
  );
}
