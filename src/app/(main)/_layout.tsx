import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { useAppState, useIsUnlocked } from '../../state/app-state-context';

/** Puts Home below any screen that a link opens. */
export const unstable_settings = { anchor: 'index' };

export default function MainLayout(): ReactElement {
  const { entitlement, foreground } = useAppState();
  const { isInForeground } = useSnapshot(foreground);
  const isUnlocked = useIsUnlocked();

  useEffect(() => {
    if (isInForeground) void entitlement.refresh();
  }, [entitlement, isInForeground]);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      {/* A hand that brushes the mounted phone must not end the drive. */}
      <Stack.Screen name="drive" options={{ gestureEnabled: false }} />
      <Stack.Protected guard={isUnlocked}>
        <Stack.Screen name="practice" />
        <Stack.Screen name="review" />
        <Stack.Screen name="shift" />
      </Stack.Protected>
    </Stack>
  );
}
