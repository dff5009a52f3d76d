import type { ReactElement } from 'react';

import { useAppState } from '../../state/app-state-context';
import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import { trySave } from '../../ui/toast';
import { SafetyPoints } from './safety-points';

/** The root layout replaces this screen with Home once `safetyAccepted` is set. */
export function FirstLaunchScreen(): ReactElement {
  const { settings } = useAppState();
  const acceptNotice = (): boolean => trySave(() => settings.update({ safetyAccepted: true }));
  return (
    <Screen>
      <SafetyPoints />
      {/* Part of the scrolling content, so a small phone shows every point before the button. */}
      <Button label="I understand" onPress={acceptNotice} style={{ marginTop: 'auto' }} />
    </Screen>
  );
}
