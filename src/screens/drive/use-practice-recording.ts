import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { formatCount } from '../../domain/format/format-number';
import { useAppState } from '../../state/app-state-context';
import type { PracticeRecording } from '../../state/practice/practice-recording';
import { showToast } from '../../ui/toast';

/** Exit and Android's back button. Any other action has a destination of its own. */
const EXIT_ACTION_TYPES = ['POP', 'GO_BACK'];

/** Records one drive for as long as the screen exists. Leaving at a standstill opens its review. */
export function usePracticeRecording(vehicleId: string): PracticeRecording {
  const { connection, practice } = useAppState();
  const navigation = useNavigation();
  const [recording] = useState(() => practice.createRecording(vehicleId));

  useEffect(() => {
    // Tracked here, since the connection forgets the speed once switching off has made it fail.
    let isStopped = false;
    const unsubscribeFromSamples = connection.subscribeToSamples(({ reportedSpeedKmh }) => {
      isStopped = reportedSpeedKmh === 0;
    });
    const removeListener = navigation.addListener('beforeRemove', ({ data }) => {
      const { driveId, unsavedShiftCount } = recording.finish();
      if (unsavedShiftCount > 0) {
        const shifts = formatCount(unsavedShiftCount, 'downshift');
        showToast('error', `${shifts} couldn’t be saved. Check that your phone has free storage.`);
      }
      if (driveId !== null && isStopped && EXIT_ACTION_TYPES.includes(data.action.type)) {
        router.navigate(`/review?driveId=${driveId}`);
      }
    });
    return () => {
      unsubscribeFromSamples();
      removeListener();
    };
  }, [connection, navigation, recording]);

  return recording;
}
