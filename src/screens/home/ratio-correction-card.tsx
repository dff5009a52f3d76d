import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { describeCorrection } from '../../domain/learning/correction/describe-correction';
import { findCorrection } from '../../domain/learning/correction/ratio-correction';
import { getRatioTable } from '../../domain/learning/ratio-table';
import { useActiveVehicle, useAppState } from '../../state/app-state-context';
import { isSpeedLocked } from '../../state/connection/connection-state';
import { useSelector } from '../../state/use-selector';
import { Button } from '../../ui/controls/button';
import { Columns } from '../../ui/layout/columns';
import { Notice } from '../../ui/layout/notice';
import { showToast, trySave } from '../../ui/toast';

/** Offers the active vehicle's measured ratios. Renders nothing without an offer or on the move. */
export function RatioCorrectionCard(): ReactElement | null {
  const { connection, ratioCorrection } = useAppState();
  const vehicle = useActiveVehicle();
  const measurements = useSnapshot(ratioCorrection.state);
  const isLocked = useSelector(connection.state, isSpeedLocked);
  const measurement = vehicle && measurements[vehicle.id];
  const correction = measurement && findCorrection(getRatioTable(vehicle), measurement);
  if (!correction || isLocked) return null;

  const acceptCorrection = (): void => {
    if (trySave(() => ratioCorrection.accept(vehicle, correction))) {
      showToast('success', 'Ratios corrected');
    }
  };

  return (
    <Notice icon={Ruler} {...describeCorrection(vehicle, correction)}>
      <Columns>
        <Button
          label="Dismiss"
          variant="secondary"
          onPress={() => trySave(() => ratioCorrection.dismiss(vehicle, correction))}
        />
        <Button label="Correct" onPress={acceptCorrection} />
      </Columns>
    </Notice>
  );
}
