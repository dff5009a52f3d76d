import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAppState } from '../app-state-context';

/** While the screen is focused, connects to the last adapter and keeps it polled. */
export function useAdapterConnection(): void {
  const { connection } = useAppState();
  useFocusEffect(
    useCallback(() => {
      const releasePolling = connection.requestPolling();
      void connection.connectToLastAdapter();
      return releasePolling;
    }, [connection]),
  );
}
