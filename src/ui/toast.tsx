import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { AppText } from './app-text';
import { Icon } from './icon';
import { COLOURS, RADII, SIZES, SPACING } from './tokens';

const DURATIONS_MS = { success: 2000, error: 5000 };

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Runs a database write. If it throws, tells the user and returns false. */
export function trySave(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    showToast('error', 'Couldn’t save. Check that your phone has free storage, then try again.');
    return false;
  }
}

function renderToast({ type, text1 }: ToastConfigParams<unknown>): ReactElement | null {
  if (!text1) return null;
  const isError = type === 'error';
  return (
    <View style={styles.toast}>
      <Icon source={isError ? CircleAlert : CircleCheck} colour={isError ? 'red' : 'green'} />
      <AppText weight="medium" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
}

/** Shows toasts below the header, where they cover neither Back nor a screen's main button. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={{ success: renderToast, error: renderToast }}
      topOffset={insets.top + SIZES.button}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    maxWidth: '88%',
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: COLOURS.line,
    backgroundColor: COLOURS.raised,
  },
  message: { flexShrink: 1 },
});
