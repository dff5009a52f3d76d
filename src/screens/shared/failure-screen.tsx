import { router } from 'expo-router';
import { Fragment, type ReactElement } from 'react';

import { useAppState } from '../../state/app-state-context';
import type { ConnectionFailure } from '../../state/connection/connection-state';
import { useBluetoothPowerOn } from '../../state/connection/use-bluetooth-power-on';
import { Button } from '../../ui/controls/button';
import { Columns } from '../../ui/layout/columns';
import { Screen } from '../../ui/layout/screen';
import type { ScreenHeaderProps } from '../../ui/layout/screen-header';
import { IconRings, StatusView } from '../../ui/layout/status-view';
import { useIsLandscape } from '../../ui/layout/use-is-landscape';
import { describeFailure } from './failure-text';

interface FailureScreenProps extends ScreenHeaderProps {
  failure: ConnectionFailure;
  onRetry: () => void;
  onChooseAdapter: () => void;
}

/** Explains why there is no connection, and offers the remedy. */
export function FailureScreen({
  failure,
  onRetry,
  onChooseAdapter,
  ...headerProps
}: FailureScreenProps): ReactElement {
  const { systemUi } = useAppState();
  const ButtonGroup = useIsLandscape() ? Columns : Fragment;
  const { icon, title, message, settingsPage } = describeFailure(failure);
  const isBluetoothFailure = failure.kind === 'bluetooth-unavailable';
  useBluetoothPowerOn(isBluetoothFailure && failure.availability === 'powered-off', onRetry);

  const footer = (
    <ButtonGroup>
      {settingsPage ? (
        <Button label="Open settings" onPress={() => systemUi.openSystemSettings(settingsPage)} />
      ) : (
        <Button label="Try again" onPress={onRetry} />
      )}
      {isBluetoothFailure ? (
        <Button
          label="Try the demo instead"
          variant="plain"
          onPress={() => router.replace('/demo')}
        />
      ) : (
        <Button label="Choose another adapter" variant="plain" onPress={onChooseAdapter} />
      )}
    </ButtonGroup>
  );

  return (
    <Screen {...headerProps} footer={footer}>
      <StatusView illustration={<IconRings icon={icon} />} title={title} message={message} />
    </Screen>
  );
}
