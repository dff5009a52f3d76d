import { createContext, useContext } from 'react';
import { useSnapshot } from 'valtio';

import type { Settings } from '../domain/settings/settings';
import type { Vehicle } from '../domain/vehicle/vehicle';
import type { AppState } from './create-app-state';

export const AppStateContext = createContext<AppState | null>(null);

export function useAppState(): AppState {
  const appState = useContext(AppStateContext);
  if (!appState) throw new Error('useAppState was called outside AppStateContext');
  return appState;
}

export function useSettings(): Settings {
  return useSnapshot(useAppState().settings.state);
}

export function useVehicles(): readonly Vehicle[] {
  return useSnapshot(useAppState().vehicles.state).vehicles;
}

export function useActiveVehicle(): Vehicle | undefined {
  return useVehicles().find((vehicle) => vehicle.isActive);
}

export function useIsUnlocked(): boolean {
  return useSnapshot(useAppState().entitlement.state).isUnlocked;
}
