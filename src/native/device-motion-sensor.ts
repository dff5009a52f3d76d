import { DeviceMotion, type DeviceMotionMeasurement } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import type { ScreenOrientation, Vector3 } from '../domain/g-force/motion-reading';
import type { MotionSensor } from '../state/platform/motion-sensor';

const UPDATE_INTERVAL_MS = 25;

/** Android reports the rotation of the display. */
const ANDROID_ORIENTATIONS: Record<number, ScreenOrientation> = {
  90: 'landscape-left',
  180: 'upside-down',
  [-90]: 'landscape-right',
};

/**
 * DeviceMotion needs no permission on either platform. Its permission calls ask for the pedometer,
 * so they are never made.
 */
export function createDeviceMotionSensor(): MotionSensor {
  return {
    getAvailability: async () =>
      (await DeviceMotion.isAvailableAsync()) ? 'available' : 'missing',
    subscribe(listener) {
      let orientation: ScreenOrientation = 'portrait';
      DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
      const subscription = DeviceMotion.addListener((measurement) => {
        orientation =
          Platform.OS === 'ios'
            ? getIosOrientation(measurement.orientation, orientation)
            : (ANDROID_ORIENTATIONS[measurement.orientation] ?? 'portrait');
        const specificForce = getSpecificForce(measurement);
        if (specificForce) listener({ specificForce, orientation });
      });
      return () => subscription.remove();
    },
  };
}

/**
 * With true acceleration a and gravity g, the result is a − g. iOS reports `acceleration` as −a and
 * `accelerationIncludingGravity` as −a + g; Android reports a and a + g.
 */
function getSpecificForce(measurement: Partial<DeviceMotionMeasurement>): Vector3 | null {
  const { acceleration, accelerationIncludingGravity: total } = measurement;
  // Android omits a vector until its sensor has delivered a first event.
  if (!acceleration || !total) return null;
  const factor = Platform.OS === 'ios' ? 0 : 2;
  return {
    x: factor * acceleration.x - total.x,
    y: factor * acceleration.y - total.y,
    z: factor * acceleration.z - total.z,
  };
}

/**
 * iOS reports the attitude of the device rather than of the display: it ignores the rotation lock,
 * and reads 0 when the phone lies flat. So the window decides, and the angle only picks the side.
 */
function getIosOrientation(angle: number, previous: ScreenOrientation): ScreenOrientation {
  const { width, height } = Dimensions.get('window');
  if (width <= height) return 'portrait';
  if (angle === 90) return 'landscape-right';
  return angle === -90 || previous === 'portrait' ? 'landscape-left' : previous;
}
