import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useCallback, useState, type ReactElement } from 'react';
import { useSnapshot } from 'valtio';

import { useAppState } from '../../state/app-state-context';
import { isSpeedLocked, type AdapterIdentity } from '../../state/connection/connection-state';
import { useActiveEffect } from '../../state/use-active-effect';
import { useSelector } from '../../state/use-selector';
import { Button } from '../../ui/controls/button';
import { IconButton } from '../../ui/controls/icon-button';
import { Footnote } from '../../ui/layout/footnote';
import { Notice } from '../../ui/layout/notice';
import { Screen } from '../../ui/layout/screen';
import { useGoBack } from '../../ui/layout/use-go-back';
import { ConnectingScreen } from '../shared/connecting-screen';
import { FailureScreen } from '../shared/failure-screen';
import { useShareFile } from '../shared/use-share-file';
import { DeviceList } from './device-list';
import { ReadyCard } from './ready-card';

export function ConnectScreen(): ReactElement {
  const { connection, createScanner } = useAppState();
  const [scanner] = useState(createScanner);
  const { availability } = useSnapshot(scanner.state);
  const { adapter, status } = useSnapshot(connection.state);
  // Disconnecting or changing adapter would lift the speed lock, so the lock covers both.
  const isLocked = useSelector(connection.state, isSpeedLocked);
  const goBack = useGoBack();
  const header = { title: 'Connect', headerAction: adapter && <ShareLogButton /> };

  useActiveEffect(connection.requestPolling);
  useActiveEffect(
    useCallback(() => {
      void scanner.start();
      return scanner.stop;
    }, [scanner]),
  );

  function connectToAdapter(selectedAdapter: AdapterIdentity): void {
    // A running scan shares the radio, and would slow the link while it is being measured.
    scanner.stop();
    void connection.connect(selectedAdapter);
  }

  function restartScan(): void {
    connection.disconnect();
    void scanner.start();
  }

  if (availability !== 'available') {
    const failure = { kind: 'bluetooth-unavailable', availability } as const;
    return (
      <FailureScreen
        {...header}
        failure={failure}
        onRetry={() => void scanner.start()}
        onChooseAdapter={restartScan}
      />
    );
  }
  // The scanner has just found Bluetooth available, so an earlier Bluetooth failure no longer holds.
  if (adapter && status.phase === 'failed' && status.failure.kind !== 'bluetooth-unavailable') {
    return (
      <FailureScreen
        {...header}
        failure={status.failure}
        onRetry={() => connectToAdapter(adapter)}
        onChooseAdapter={restartScan}
      />
    );
  }
  if (status.phase === 'connecting' || status.phase === 'initialising') {
    return <ConnectingScreen {...header} />;
  }

  const isReady = status.phase === 'ready';
  return (
    <Screen {...header} footer={isReady && <Button label="Done" onPress={goBack} />}>
      {isReady && <ReadyCard adapterName={adapter?.name ?? null} link={status.link} />}
      {status.phase === 'reconnecting' && (
        <Notice
          icon={RefreshCw}
          title="Reconnecting"
          message="The adapter stopped answering. The app keeps trying for 30 seconds."
        />
      )}
      {isLocked ? (
        <Footnote>Stop the car to change adapter.</Footnote>
      ) : (
        <DeviceList
          scanner={scanner}
          connectedAdapter={isReady ? adapter : null}
          onSelect={connectToAdapter}
        />
      )}
      {isReady && !isLocked && <Button label="Disconnect" variant="plain" onPress={restartScan} />}
    </Screen>
  );
}

function ShareLogButton(): ReactElement {
  const { connection } = useAppState();
  const shareFile = useShareFile();
  const shareLog = (): void =>
    shareFile({
      fileName: 'adapter-log.txt',
      mimeType: 'text/plain',
      content: connection.getTrafficLog(),
    });
  return <IconButton label="Share adapter log" icon={Share} onPress={shareLog} />;
}
