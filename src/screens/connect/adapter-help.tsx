import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/app-text';
import { SPACING } from '../../ui/tokens';

const TIPS = [
  {
    title: 'It must be Bluetooth LE',
    text: 'Classic Bluetooth and Wi-Fi adapters use other radio links, so they never appear here. Look for “BLE” or “Bluetooth 4.0” on the box.',
  },
  {
    title: 'Plug it in and turn the ignition on',
    text: 'The port is usually under the steering wheel. If the adapter has gone to sleep, plug it in again.',
  },
  {
    title: 'Close other OBD apps',
    text: 'An adapter talks to one app at a time. There’s no need to pair it in your phone’s settings.',
  },
];

export function AdapterHelp(): ReactElement {
  return (
    <View style={styles.tips}>
      {TIPS.map(({ title, text }) => (
        <View key={title} accessible>
          <AppText weight="semibold">{title}</AppText>
          <AppText colour="muted">{text}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tips: { gap: SPACING.gap, paddingVertical: SPACING.card } });
