import Bluetooth from 'lucide-react-native/icons/bluetooth';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Gauge from 'lucide-react-native/icons/gauge';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { LedBar } from '../../ui/instruments/led-bar';
import { COLOURS, RADII, SPACING } from '../../ui/tokens';

const POINTS = [
  {
    icon: EyeOff,
    title: 'Keep your eyes on the road',
    text: 'The display is for reference only. Never watch or operate it while driving. Change settings only when stopped.',
  },
  {
    icon: Gauge,
    title: 'The gear is an estimate',
    text: 'It comes from revs and speed, so it can be wrong with the clutch in or on poor readings.',
  },
  {
    icon: Timer,
    title: 'Readings arrive a little late',
    text: 'OBD-II adds at least about 50 ms. Slow adapters add more lag and error.',
  },
  {
    icon: Bluetooth,
    title: 'You need an adapter',
    text: 'An ELM327 with Bluetooth LE, sold separately. Classic Bluetooth and Wi-Fi won’t work.',
  },
];

export function SafetyPoints(): ReactElement {
  return (
    <View style={styles.notice}>
      <View aria-hidden>
        <LedBar level={9} height={12} />
      </View>
      <AppText role="heading" variant="prompt" style={styles.heading}>
        Before you drive
      </AppText>
      {POINTS.map(({ icon, title, text }) => (
        <View key={title} accessible style={styles.point}>
          <View style={styles.iconTile}>
            <Icon source={icon} />
          </View>
          <View style={styles.text}>
            <AppText variant="heading">{title}</AppText>
            <AppText colour="muted">{text}</AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 22, paddingTop: SPACING.screen },
  heading: { marginTop: SPACING.gap },
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.card },
  iconTile: { padding: 11, borderRadius: RADII.field, backgroundColor: COLOURS.surface },
  text: { flex: 1 },
});
