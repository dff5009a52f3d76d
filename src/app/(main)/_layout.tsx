import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { useAppState } from '../../state/app-state-context';

/** Puts Home below any screen that a link opens. */
export const unstable_settings = { anchor: 'index' };

export default function MainLayout(): ReactElement {
  const { entitlement, foreground } = useAppState();
  const { isInForeground } = useSnapshot(foreground);

  useEffect(() => {
    if (isInForeground) void entitlement.refresh();
  }, [entitlement, isInForeground]);

  return <Stack screenOptions={{ headerShown: false }} />;
}
