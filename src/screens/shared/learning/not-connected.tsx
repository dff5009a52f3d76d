import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactElement, ReactNode } from 'react';
import { useSnapshot } from 'valtio';

import { useAppState, useSettings } from '../../../state/app-state-context';
import { Button } from '../../../ui/controls/button';
import { Columns } from '../../../ui/layout/columns';
import { IconRings, StatusView } from '../../../ui/layout/status-view';
import { describeFailure } from '../failure-text';

const NO_ADAPTER_TEXT = {
  icon: Bluetooth,
  title: 'Not connected',
  message: 'The app learns your gears from the revs and speed that the adapter reads.',
};
const CONNECTING_TEXT = {
  icon: BluetoothSearching,
  title: 'Connecting…',
  message: 'Start the engine and turn the volume up. Every step is spoken, so you needn’t look.',
};

export function NotConnectedView(): ReactElement {
  const { status } = useSnapshot(useAppState().connection.state);
  const waitingText = useSettings().lastAdapterId === null ? NO_ADAPTER_TEXT : CONNECTING_TEXT;
  const { icon, title, message } =
    status.phase === 'failed' ? describeFailure(status.failure) : waitingText;
  return <StatusView illustration={<IconRings icon={icon} />} title={title} message={message} />;
}

/** `children`, if given, takes the place of the secondary action. */
export function NotConnectedActions({ children }: { children?: ReactNode }): ReactElement {
  const { connection, systemUi } = useAppState();
  const { status } = useSnapshot(connection.state);
  const { lastAdapterId } = useSettings();
  const openConnect = (): void => router.navigate('/connect');

  if (lastAdapterId === null) return <Button label="Connect an adapter" onPress={openConnect} />;
  if (status.phase !== 'failed') return <>{children}</>;
  const { settingsPage } = describeFailure(status.failure);
  return (
    <Columns>
      {children ?? <Button label="Choose adapter" variant="secondary" onPress={openConnect} />}
      {settingsPage ? (
        <Button label="Open settings" onPress={() => systemUi.openSystemSettings(settingsPage)} />
      ) : (
        <Button label="Try again" onPress={() => void connection.connectToLastAdapter()} />
      )}
    </Columns>
  );
}
