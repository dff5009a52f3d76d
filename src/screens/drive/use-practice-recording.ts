import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { formatCount } from '../../domain/format/format-number';
import { useAppState } from '../../state/app-state-context';
import { isCarMoving } from '../../state/connection/connection-state';
import type { PracticeRecording } from '../../state/practice/practice-recording';
import { showToast } from '../../ui/toast';

/** Records one drive for as long as the screen exists. Leaving at a standstill opens its review. */
export function usePracticeRecording(vehicleId: string): PracticeRecording {
  const { connection, practice } = useAppState();
  const navigation = useNavigation();
  const [recording] = useState(() => practice.createRecording(vehicleId));

  useEffect(
    () =>
      // Fires for Exit and for Android's back button alike.
      navigation.addListener('beforeRemove', () => {
        const { driveId, unsavedShiftCount } = recording.finish();
        if (unsavedShiftCount > 0) {
          const shifts = formatCount(unsavedShiftCount, 'downshift');
          showToast(
            'error',
            `${shifts} couldn’t be saved. Check that your phone has free storage.`,
          );
        }
        if (driveId !== null && !isCarMoving(connection.state))
          router.navigate(`/review?driveId=${driveId}`);
      }),
    [connection, navigation, recording],
  );

  return recording;
}
