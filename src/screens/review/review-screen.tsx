import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import Timer from 'lucide-react-native/icons/timer';
import { useMemo, type ReactElement } from 'react';

import { formatCount } from '../../domain/format/format-number';
import { formatShiftsAsCsv } from '../../domain/practice/review/shift-csv';
import { useAppState, useVehicles } from '../../state/app-state-context';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { Screen } from '../../ui/layout/screen';
import { IconRings, StatusView } from '../../ui/layout/status-view';
import { useGoBack } from '../../ui/layout/use-go-back';
import { HPattern } from '../../ui/motifs/h-pattern';
import { trySave } from '../../ui/toast';
import { useExclusiveAction } from '../../ui/use-exclusive-action';
import { NotFoundScreen } from '../launch/not-found-screen';
import { formatDriveDate } from '../shared/drive-date';
import { useShareFile } from '../shared/use-share-file';
import { ReviewSummary } from './review-summary';

const DELETE_CONFIRMATION = {
  title: 'Delete this drive?',
  message: 'Its downshifts go with it. This can’t be undone.',
  confirmLabel: 'Delete',
  cancelLabel: 'Cancel',
};

export function ReviewScreen(): ReactElement {
  const { practice, systemUi } = useAppState();
  const driveId = Number(useLocalSearchParams().driveId);
  const review = useMemo(() => practice.getReview(driveId), [driveId, practice]);
  const vehicle = useVehicles().find(({ id }) => id === review?.drive.vehicleId);
  const goBack = useGoBack();
  const shareFile = useShareFile();
  const runExclusively = useExclusiveAction();
  if (!review || !vehicle) return <NotFoundScreen />;
  const { drive, shifts } = review;

  const exportShifts = (): void =>
    shareFile({
      fileName: `downshifts-${drive.startedAt.slice(0, 10)}-${drive.id}.csv`,
      mimeType: 'text/csv',
      content: formatShiftsAsCsv(vehicle.name, shifts),
    });

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await systemUi.requestConfirmation(DELETE_CONFIRMATION);
    if (isConfirmed && trySave(() => practice.deleteDrive(driveId))) goBack();
  }

  return (
    <Screen
      title={formatDriveDate(drive.startedAt)}
      headerAction={
        drive.shiftCount > 0 && (
          <IconButton label="Export as CSV" icon={Share} onPress={exportShifts} />
        )
      }
    >
      {drive.shiftCount === 0 && (
        <StatusView
          illustration={<HPattern gearCount={vehicle.gearCount} getMark={() => 'unknown'} />}
          title="No downshifts"
          message="There was nothing to score on this drive. Selecting 1st as you roll up to a junction doesn’t count."
        />
      )}
      {drive.shiftCount > 0 && drive.measuredCount === 0 && (
        <StatusView
          illustration={<IconRings icon={Timer} />}
          title="Adapter too slow to measure"
          message={`The app saw ${formatCount(drive.shiftCount, 'downshift')}, but a blip is over between two of its readings. Scoring needs about 10 rev readings a second.`}
        />
      )}
      {drive.measuredCount > 0 && <ReviewSummary review={review} />}
      <Button
        label="Delete drive"
        variant="destructive"
        onPress={() => runExclusively(deleteAfterConfirmation)}
      />
    </Screen>
  );
}
