import { subscribeKey } from 'valtio/vanilla/utils';

import { createDrivingBaseline } from '../../domain/g-force/resting-baseline';
import type { LiveSample } from '../../domain/sampling/live-sample';
import type { Settings } from '../../domain/settings/settings';
import { getGearRatios, type Vehicle } from '../../domain/vehicle/vehicle';
import type { AppState } from '../create-app-state';
import type { PracticeRecording } from '../practice/practice-recording';
import { createDriveSession } from './drive-session';
import { bindGMeter, type DriveSource } from './drive-source';
import { playShiftTone } from './shift-tone';

/** Feeds the adapter's samples to the instruments and, once unlocked, records each downshift. */
export function createVehicleSource(
  appState: AppState,
  vehicle: Vehicle,
  settings: Pick<Settings, 'ledFullRpm' | 'toleranceRpm' | 'peakHoldS'>,
  recording: PracticeRecording,
): DriveSource {
  const { connection, entitlement, motionSensor, ratioCorrection } = appState;
  const config = {
    gearRatios: getGearRatios(vehicle),
    idleRpm: vehicle.idleRpm,
    maxTargetRpm: Math.min(vehicle.redlineRpm, settings.ledFullRpm),
    toleranceRpm: settings.toleranceRpm,
  };
  const session = createDriveSession(config, (downshift) => {
    playShiftTone(appState, downshift.result);
    if (entitlement.state.isUnlocked) recording.addShift(downshift);
  });
  const ratioRecorder = ratioCorrection.createRecorder(vehicle);

  function addSample(sample: LiveSample): void {
    session.addSample({ ...sample, accelG: session.state.accelG });
    ratioRecorder.addSample(sample);
    if (session.state.gear !== null && entitlement.state.isUnlocked) recording.start();
  }

  function copyConnectionPhase(): void {
    session.setConnection(connection.state.status.phase);
  }

  return {
    state: session.state,
    startGMeter: bindGMeter(motionSensor, session.state, settings.peakHoldS, (startMs) =>
      createDrivingBaseline(startMs, () => session.state.speedKmh),
    ),
    startSamples() {
      copyConnectionPhase();
      const unsubscribeFromStatus = subscribeKey(
        connection.state,
        'status',
        copyConnectionPhase,
        true,
      );
      const unsubscribeFromSamples = connection.subscribeToSamples(addSample);
      return () => {
        unsubscribeFromStatus();
        unsubscribeFromSamples();
        session.setConnection('idle');
        ratioRecorder.save();
      };
    },
  };
}
