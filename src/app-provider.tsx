import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import Database from 'lucide-react-native/icons/database';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { AppDependencies } from './state/app-dependencies';
import { AppStateContext } from './state/app-state-context';
import { createAppState, type AppState } from './state/create-app-state';
import { Button } from './ui/controls/button';
import { HapticContext } from './ui/controls/touchable';
import { Screen } from './ui/layout/screen';
import { IconRings, StatusView } from './ui/layout/status-view';
import { useAppFonts } from './ui/use-app-fonts';

type Launch = { phase: 'loading' | 'failed' | 'retrying' } | { phase: 'ready'; appState: AppState };

interface AppProviderProps {
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Keeps the splash screen up until fonts and state are ready, then provides the state. */
export function AppProvider({ dependencies, children }: AppProviderProps): ReactElement | null {
  const [launch, setLaunch] = useState<Launch>({ phase: 'loading' });
  const isLoading = !useAppFonts() || launch.phase === 'loading';

  const loadState = useCallback(() => {
    createAppState(dependencies).then(
      (appState) => setLaunch({ phase: 'ready', appState }),
      () => setLaunch({ phase: 'failed' }),
    );
  }, [dependencies]);

  function retryLaunch(): void {
    setLaunch({ phase: 'retrying' });
    loadState();
  }

  useEffect(loadState, [loadState]);
  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider preload={false}>
        <HapticContext value={dependencies.systemUi.playHaptic}>
          <StatusBar style="light" />
          {launch.phase === 'ready' ? (
            <AppStateContext value={launch.appState}>{children}</AppStateContext>
          ) : (
            <Screen
              footer={
                <Button
                  label="Try again"
                  isBusy={launch.phase === 'retrying'}
                  onPress={retryLaunch}
                />
              }
            >
              <StatusView
                illustration={<IconRings icon={Database} />}
                title="Can’t open your saved data"
                message="Nothing has been deleted. Check that your phone has free storage, then try again."
              />
            </Screen>
          )}
        </HapticContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
