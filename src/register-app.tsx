import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { AppProvider } from './app-provider';
import type { AppDependencies } from './state/app-dependencies';

export function registerApp(dependencies: AppDependencies): void {
  void preventAutoHideAsync();
  const routes = require.context('./app');
  registerRootComponent(() => (
    <AppProvider dependencies={dependencies}>
      <ExpoRoot context={routes} />
    </AppProvider>
  ));
}
