import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';

import { useSettings } from '../state/app-state-context';
import { ToastHost } from '../ui/toast';
import { COLOURS } from '../ui/tokens';

export { ErrorScreen as ErrorBoundary } from '../screens/launch/error-screen';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: COLOURS.background } };

export default function RootLayout(): ReactElement {
  const { safetyAccepted } = useSettings();
  return (
    <ThemeProvider value={THEME}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={safetyAccepted}>
          <Stack.Screen name="(main)" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={!safetyAccepted}>
          <Stack.Screen name="first-launch" />
        </Stack.Protected>
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
