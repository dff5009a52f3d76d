import { useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ComponentType, type ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { getRatioTable, type RatioTable } from '../../../domain/learning/ratio-table';
import type { Vehicle } from '../../../domain/vehicle/vehicle';
import { useAppState, useVehicles } from '../../../state/app-state-context';
import {
  createLearningSession,
  type LearningSession,
} from '../../../state/learning/learning-session';
import { useActiveEffect } from '../../../state/use-active-effect';
import { Button } from '../../../ui/controls/button';
import { Screen } from '../../../ui/layout/screen';
import { StatusView } from '../../../ui/layout/status-view';
import { HPattern } from '../../../ui/motifs/h-pattern';
import { NotFoundScreen } from '../../launch/not-found-screen';
import { useLeaveConfirmation } from '../use-leave-confirmation';

const UNSAVED_CONFIRMATION = {
  title: 'Leave without saving?',
  message: 'What this drive has learned couldn’t be saved yet.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

export interface LearningDriveProps {
  title: string;
  session: LearningSession;
  /** The drive learns the blank gears. */
  storedRatios: RatioTable;
}

interface LearningRouteProps {
  title: string;
  Drive: ComponentType<LearningDriveProps>;
}

/** Starts `Drive` for the vehicle that the route's `vehicleId` names. */
export function LearningRoute({ title, Drive }: LearningRouteProps): ReactElement {
  const { vehicleId } = useLocalSearchParams<{ vehicleId?: string }>();
  const vehicle = useVehicles().find(({ id }) => id === vehicleId);
  if (vehicle?.method !== 'learned') return <NotFoundScreen />;
  return <VehicleLearning key={vehicle.id} title={title} Drive={Drive} vehicle={vehicle} />;
}

function VehicleLearning({
  title,
  Drive,
  vehicle,
}: LearningRouteProps & { vehicle: Vehicle }): ReactElement {
  const appState = useAppState();
  const [session] = useState(() => createLearningSession(appState, vehicle));
  const [storedRatios, setStoredRatios] = useState(() => getRatioTable(vehicle));
  useLeaveConfirmation(useSnapshot(session.state).hasSaveFailed, UNSAVED_CONFIRMATION);
  useActiveEffect(useCallback(() => () => appState.audioOutput.stopSpeaking(), [appState]));

  if (storedRatios.includes(null)) {
    return <Drive title={title} session={session} storedRatios={storedRatios} />;
  }
  const learnAgain = (): void => setStoredRatios(storedRatios.map(() => null));
  return (
    <Screen
      title={title}
      backButton="close"
      footer={<Button label="Learn them again" onPress={learnAgain} />}
    >
      <StatusView
        illustration={<HPattern gearCount={vehicle.gearCount} getMark={() => 'learned'} />}
        title="Every gear has a ratio"
        message="If you learn them again, each new ratio replaces the stored one as soon as it’s measured."
      />
    </Screen>
  );
}
