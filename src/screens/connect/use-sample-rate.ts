import { useCallback, useState } from 'react';

import { useAppState } from '../../state/app-state-context';
import { useActiveEffect } from '../../state/use-active-effect';

const COUNT_INTERVAL_S = 3;

/** Returns samples per second, or null until the first count is complete. */
export function useSampleRate(): number | null {
  const { connection } = useAppState();
  const [sampleRate, setSampleRate] = useState<number | null>(null);

  useActiveEffect(
    useCallback(() => {
      let sampleCount = 0;
      const unsubscribe = connection.subscribeToSamples(() => (sampleCount += 1));
      const timer = setInterval(() => {
        setSampleRate(sampleCount / COUNT_INTERVAL_S);
        sampleCount = 0;
      }, COUNT_INTERVAL_S * 1000);
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    }, [connection]),
  );
  return sampleRate;
}
