import { useEffect, useState } from 'react';

import { useAppState } from './app-state-context';
import type { MotionAvailability } from './platform/motion-sensor';
import { useIsScreenActive } from './use-active-effect';

/** Assumes a sensor until the check says otherwise, so the usual layout does not shift. */
export function useMotionAvailability(): MotionAvailability {
  const { motionSensor } = useAppState();
  const isActive = useIsScreenActive();
  const [availability, setAvailability] = useState<MotionAvailability>('available');
  useEffect(() => {
    if (isActive) void motionSensor.getAvailability().then(setAvailability);
  }, [isActive, motionSensor]);
  return availability;
}
