import { proxy } from 'valtio/vanilla';

import type { SystemUi } from './platform/system-ui';

export interface ForegroundState {
  isInForeground: boolean;
}

export function createForegroundState(systemUi: SystemUi): ForegroundState {
  const state = proxy({ isInForeground: systemUi.isInForeground() });
  systemUi.subscribeToForeground((isInForeground) => {
    state.isInForeground = isInForeground;
  });
  return state;
}
