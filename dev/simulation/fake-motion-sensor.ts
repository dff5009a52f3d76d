import { STANDARD_GRAVITY } from '../../src/domain/g-force/g-meter';
import type { MotionSensor } from '../../src/state/platform/motion-sensor';
import type { MotionSettings } from './simulation-settings';

const UPDATE_INTERVAL_MS = 25;

/** A phone at rest in portrait, leaning by `settings.tiltDeg`. */
export function createFakeMotionSensor(settings: MotionSettings): MotionSensor {
  return {
    getAvailability: async () => settings.availability,
    subscribe(listener) {
      const timer = setInterval(() => {
        const tiltRadians = (settings.tiltDeg * Math.PI) / 180;
        listener({
          specificForce: {
            x: 0,
            y: STANDARD_GRAVITY * Math.cos(tiltRadians),
            z: STANDARD_GRAVITY * Math.sin(tiltRadians),
          },
          orientation: 'portrait',
        });
      }, UPDATE_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
