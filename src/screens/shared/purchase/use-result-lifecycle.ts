import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSnapshot } from 'valtio';

import { useAppState } from '../../../state/app-state-context';
import { RESULT_TEXTS } from './result-text';

/** Announces each result to screen readers, and clears the last one when the screen closes. */
export function useResultLifecycle(): void {
  const { entitlement } = useAppState();
  const { result } = useSnapshot(entitlement.state);

  useFocusEffect(
    useCallback(() => {
      if (result) AccessibilityInfo.announceForAccessibility(RESULT_TEXTS[result].title);
    }, [result]),
  );
  useEffect(() => {
    // A result can also arrive after its screen has closed.
    entitlement.clearResult();
    return entitlement.clearResult;
  }, [entitlement]);
}
