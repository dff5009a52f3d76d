import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';

import { useAppState } from '../../state/app-state-context';
import { Button } from '../../ui/controls/button';
import { Columns } from '../../ui/layout/columns';
import { Screen } from '../../ui/layout/screen';
import { NotFoundScreen } from '../launch/not-found-screen';
import { ShiftDetails } from './shift-details';

/** Steps through a drive's shifts: all of them, or those of the gear pair in the link. */
export function ShiftScreen(): ReactElement {
  const { practice } = useAppState();
  const { driveId, fromGear, toGear } = useLocalSearchParams();
  const [index, setIndex] = useState(0);
  const review = useMemo(() => practice.getReview(Number(driveId)), [driveId, practice]);
  const shifts = (review?.shifts ?? []).filter(
    (shift) =>
      fromGear === undefined ||
      (shift.fromGear === Number(fromGear) && shift.toGear === Number(toGear)),
  );
  const shift = shifts[index];
  if (!shift) return <NotFoundScreen />;

  return (
    <Screen
      title={`Shift ${index + 1} of ${shifts.length}`}
      footer={
        <Columns>
          <Button
            label="Previous"
            variant="secondary"
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Button
            label="Next"
            variant="secondary"
            isDisabled={index === shifts.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Columns>
      }
    >
      <ShiftDetails shift={shift} />
    </Screen>
  );
}
