import { File, Paths } from 'expo-file-system';
import { selectionAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Alert, AppState, Linking, Platform } from 'react-native';

import type { SharedFile, SystemUi } from '../state/platform/system-ui';

const IOS_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
  'text/csv': 'public.comma-separated-values-text',
  'text/plain': 'public.plain-text',
};

const ANDROID_SETTINGS_ACTIONS = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

export function createNativeSystemUi(): SystemUi {
  return {
    requestConfirmation: ({ title, message, confirmLabel, cancelLabel }) =>
      new Promise((resolve) => {
        Alert.alert(
          title,
          message,
          [
            { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
            { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
          ],
          // Android's back button dismisses the alert without pressing either button.
          { cancelable: true, onDismiss: () => resolve(false) },
        );
      }),
    async shareFile({ fileName, mimeType, content }) {
      const file = new File(Paths.cache, fileName);
      file.write(content);
      await shareAsync(file.uri, { mimeType, UTI: IOS_TYPE_IDENTIFIERS[mimeType] });
    },
    openSystemSettings(page) {
      // iOS lets an app open only its own page.
      if (Platform.OS === 'ios' || page === 'app') void Linking.openSettings();
      else void Linking.sendIntent(ANDROID_SETTINGS_ACTIONS[page]);
    },
    playHaptic: () => void selectionAsync(),
    isInForeground: () => AppState.currentState !== 'background',
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(status !== 'background'),
      );
      return () => subscription.remove();
    },
  };
}
