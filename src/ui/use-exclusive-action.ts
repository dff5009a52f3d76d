import { useRef } from 'react';

/** Returns a function that runs an action unless one is under way, so a double tap acts once. */
export function useExclusiveAction(): (action: () => Promise<unknown>) => void {
  const isRunning = useRef(false);
  return (action) => {
    if (isRunning.current) return;
    isRunning.current = true;
    void action().finally(() => {
      isRunning.current = false;
    });
  };
}
