import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useSnapshot } from 'valtio';

import { useAppState } from './app-state-context';

/** A screen is active while it is focused and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const { isInForeground } = useSnapshot(useAppState().foreground);
  return useIsFocused() && isInForeground;
}

/** Runs `start`, which must be memoised, while the screen is active, and its result afterwards. */
export function useActiveEffect(start: () => () => void): void {
  const isActive = useIsScreenActive();
  useEffect(() => (isActive ? start() : undefined), [isActive, start]);
}
