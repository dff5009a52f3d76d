import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { useAppState, useIsUnlocked } from '../../state/app-state-context';

/** Puts Home below any screen that a link opens. */
export const unstable_settings = { anchor: 'index' };

/** iOS takes a swipe anywhere as Back, so a hand that brushes the phone would end the drive. */
const DRIVING_SCREEN_OPTIONS = { gestureEnabled: false };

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
      <Stack.Screen name="drive" options={DRIVING_SCREEN_OPTIONS} />
      <Stack.Screen name="learning" options={DRIVING_SCREEN_OPTIONS} />
      <Stack.Screen name="just-drive" options={DRIVING_SCREEN_OPTIONS} />
      <Stack.Protected guard={isUnlocked}>
        <Stack.Screen name="practice" />
        <Stack.Screen name="review" />
        <Stack.Screen name="shift" />
      </Stack.Protected>
    </Stack>
  );
}
