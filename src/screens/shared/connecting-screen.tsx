import type { ReactElement } from 'react';

import { useAppState } from '../../state/app-state-context';
import { isSpeedLocked } from '../../state/connection/connection-state';
import { useSelector } from '../../state/use-selector';
import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import type { ScreenHeaderProps } from '../../ui/layout/screen-header';
import { ConnectionProgress } from './connection-progress';

export function ConnectingScreen(headerProps: ScreenHeaderProps): ReactElement {
  const { connection } = useAppState();
  // Cancelling would lift the speed lock.
  const canCancel = !useSelector(connection.state, isSpeedLocked);
  return (
    <Screen
      {...headerProps}
      footer={
        canCancel && <Button label="Cancel" variant="secondary" onPress={connection.disconnect} />
      }
    >
      <ConnectionProgress />
    </Screen>
  );
}
