import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSelector } from '../../state/use-selector';
import { AppText } from '../../ui/app-text';
import { Icon } from '../../ui/icon';
import { COLOURS, SPACING } from '../../ui/tokens';
import type { LiveProps } from './live-instruments';

/** Floats at the top of its parent, above the dash, so that it moves nothing. */
export function ReconnectingBadge({ state }: LiveProps): ReactElement | null {
  const isReconnecting = useSelector(state, ({ connection }) => connection === 'reconnecting');
  if (!isReconnecting) return null;
  return (
    <View aria-live="polite" style={styles.badge}>
      <Icon source={RefreshCw} size={18} colour="amber" />
      <AppText variant="label" colour="amber">
        Reconnecting
      </AppText>
    </View>
  );
}

export function DemoTag(): ReactElement {
  return (
    <View style={styles.tag}>
      <AppText variant="overline" weight="bold" colour="background" maxFontSizeMultiplier={1.2}>
        DEMO
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: SPACING.gap,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: SPACING.tight,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.tight,
    borderRadius: 999,
    backgroundColor: COLOURS.surface,
  },
  tag: {
    alignSelf: 'flex-start',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: 6,
    backgroundColor: COLOURS.text,
  },
});
