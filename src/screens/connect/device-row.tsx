import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatSignedInteger } from '../../domain/format/format-number';
import type { NearbyDevice } from '../../state/connection/device-scanner';
import { ListRow } from '../../ui/layout/list-row';
import { COLOURS } from '../../ui/tokens';

/** The weakest signal that lights each of the four bars. */
const BAR_THRESHOLDS_DBM = [-95, -82, -70, -58];

interface DeviceRowProps {
  device: NearbyDevice;
  isConnected: boolean;
  onPress: () => void;
}

export function DeviceRow({ device, isConnected, onPress }: DeviceRowProps): ReactElement {
  return (
    <ListRow
      icon={Bluetooth}
      label={device.name ?? 'Unnamed device'}
      description={isConnected ? 'Connected' : 'Tap to connect'}
      descriptionColour={isConnected ? 'green' : 'muted'}
      value={device.rssiDbm === null ? undefined : `${formatSignedInteger(device.rssiDbm)} dBm`}
      accessory={device.rssiDbm !== null && <SignalStrength rssiDbm={device.rssiDbm} />}
      onPress={onPress}
    />
  );
}

function SignalStrength({ rssiDbm }: { rssiDbm: number }): ReactElement {
  return (
    <View style={styles.signal}>
      {BAR_THRESHOLDS_DBM.map((thresholdDbm, index) => (
        <View
          key={thresholdDbm}
          style={[
            styles.bar,
            {
              height: 4 + index * 4,
              backgroundColor: rssiDbm >= thresholdDbm ? COLOURS.text : COLOURS.line,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  signal: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, marginBottom: 2, borderRadius: 1 },
});
