import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';

interface GearPairProps {
  fromGear: number;
  toGear: number;
  variant: 'heading' | 'title';
}

/** "4 → 3". Barlow has no arrow, so it is an icon. */
export function GearPair({ fromGear, toGear, variant }: GearPairProps): ReactElement {
  return (
    <View accessible aria-label={`Gear ${fromGear} to ${toGear}`} style={styles.pair}>
      <AppText variant={variant} maxFontSizeMultiplier={1.2}>
        {fromGear}
      </AppText>
      <Icon source={ArrowRight} size={16} colour="muted" />
      <AppText variant={variant} maxFontSizeMultiplier={1.2}>
        {toGear}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', alignItems: 'center', gap: 5 } });
