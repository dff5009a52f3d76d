import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSnapshot } from 'valtio';

import type { AdapterIdentity } from '../../state/connection/connection-state';
import type { DeviceScanner, NearbyDevice } from '../../state/connection/device-scanner';
import { LinkButton } from '../../ui/controls/link-button';
import { ListGroup } from '../../ui/layout/list-group';
import { ListRow } from '../../ui/layout/list-row';
import { SectionHeader } from '../../ui/layout/section-header';
import { IconRings, StatusView } from '../../ui/layout/status-view';
import { COLOURS } from '../../ui/tokens';
import { AdapterHelp } from './adapter-help';
import { DeviceRow } from './device-row';

const EMPTY_STATES = {
  scanning: {
    icon: BluetoothSearching,
    title: 'Looking for adapters',
    message: 'Plug yours in and turn the ignition on.',
  },
  finished: {
    icon: SearchX,
    title: 'No adapter found',
    message: 'Check the points below, then scan again.',
  },
  failed: {
    icon: SearchX,
    title: 'The scan didn’t start',
    message: 'Wait half a minute, then scan again.',
  },
};

interface DeviceListProps {
  scanner: DeviceScanner;
  connectedAdapter: AdapterIdentity | null;
  onSelect: (adapter: AdapterIdentity) => void;
}

export function DeviceList({ scanner, connectedAdapter, onSelect }: DeviceListProps): ReactElement {
  const { devices, phase } = useSnapshot(scanner.state);
  const [areOthersShown, setAreOthersShown] = useState(false);
  const [helpChoice, setHelpChoice] = useState<boolean | null>(null);
  const likelyDevices = devices.filter((device) => device.isLikelyAdapter);
  const otherDevices = devices.filter((device) => !device.isLikelyAdapter);
  // A connected adapter stops advertising, so a scan without it is no failure.
  const isEmpty = likelyDevices.length === 0 && connectedAdapter === null;
  const isHelpShown = helpChoice ?? (isEmpty && phase === 'finished');
  const { icon, title, message } = EMPTY_STATES[phase];

  function renderDevice(device: NearbyDevice): ReactElement {
    const { id, name } = device;
    return (
      <DeviceRow
        key={id}
        device={device}
        isConnected={id === connectedAdapter?.id}
        onPress={() => onSelect({ id, name })}
      />
    );
  }

  return (
    <>
      <SectionHeader
        title="Likely adapters"
        action={
          phase === 'scanning' ? (
            <ActivityIndicator aria-label="Scanning" color={COLOURS.text} />
          ) : (
            <LinkButton label="Scan again" onPress={() => void scanner.start()} />
          )
        }
      />
      {isEmpty && (
        <StatusView illustration={<IconRings icon={icon} />} title={title} message={message} />
      )}
      {likelyDevices.length > 0 && <ListGroup>{likelyDevices.map(renderDevice)}</ListGroup>}
      <ListGroup>
        {otherDevices.length > 0 && (
          <ListRow
            label="Other devices"
            value={String(otherDevices.length)}
            isExpanded={areOthersShown}
            onPress={() => setAreOthersShown(!areOthersShown)}
          />
        )}
        {areOthersShown && otherDevices.map(renderDevice)}
        <ListRow
          label="Can’t see your adapter?"
          isExpanded={isHelpShown}
          onPress={() => setHelpChoice(!isHelpShown)}
        />
        {isHelpShown && <AdapterHelp />}
      </ListGroup>
    </>
  );
}
