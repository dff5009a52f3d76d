import type { ReactElement } from 'react';

import { useAppState } from '../../state/app-state-context';
import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import type { ScreenHeaderProps } from '../../ui/layout/screen-header';
import { ConnectionProgress } from './connection-progress';

export function ConnectingScreen(headerProps: ScreenHeaderProps): ReactElement {
  const { connection } = useAppState();
  return (
    <Screen
      {...headerProps}
      footer={<Button label="Cancel" variant="secondary" onPress={connection.disconnect} />}
    >
      <ConnectionProgress />
    </Screen>
  );
}
