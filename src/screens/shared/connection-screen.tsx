import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { useAppState } from '../../state/app-state-context';
import { Button } from '../../ui/controls/button';
import { Screen } from '../../ui/layout/screen';
import type { ScreenHeaderProps } from '../../ui/layout/screen-header';
import { IconRings, StatusView } from '../../ui/layout/status-view';
import { ConnectingScreen } from './connecting-screen';
import { FailureScreen } from './failure-screen';

/** Stands in for a screen that needs the car while the adapter is neither ready nor reconnecting. */
export function ConnectionScreen(headerProps: ScreenHeaderProps): ReactElement {
  const { connection } = useAppState();
  const { adapter, status } = useSnapshot(connection.state);
  const openConnect = (): void => router.navigate('/connect');

  if (adapter === null) {
    return (
      <Screen {...headerProps} footer={<Button label="Connect an adapter" onPress={openConnect} />}>
        <StatusView
          illustration={<IconRings icon={Bluetooth} />}
          title="Not connected"
          message="Plug your adapter into the car’s OBD-II port, turn the ignition on, then connect."
        />
      </Screen>
    );
  }
  if (status.phase !== 'failed') return <ConnectingScreen {...headerProps} />;
  return (
    <FailureScreen
      {...headerProps}
      failure={status.failure}
      onRetry={() => void connection.connect(adapter)}
      onChooseAdapter={openConnect}
    />
  );
}
