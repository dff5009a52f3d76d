import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { useIsScreenActive } from '../../state/use-active-effect';

/** Keeps the display on while the screen is focused and the app is in the foreground. */
export function KeepAwake(): ReactElement | null {
  return useIsScreenActive() ? <WakeLock /> : null;
}

function WakeLock(): null {
  // Deactivation rejects on Android once the activity has been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
