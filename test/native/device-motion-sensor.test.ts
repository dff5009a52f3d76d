import { DeviceMotion } from 'expo-sensors';
import { Dimensions, Platform } from 'react-native';

import { createDeviceMotionSensor } from '../../src/native/device-motion-sensor';

jest.mock('expo-sensors', () => ({
  DeviceMotion: { setUpdateInterval: jest.fn(), addListener: jest.fn() },
}));

/** An upright phone in a car that brakes at 3 m/s², so that true acceleration is along +z. */
const BRAKING = Platform.select({
  ios: {
    acceleration: { x: 0, y: 0, z: -3 },
    accelerationIncludingGravity: { x: 0, y: -9.8, z: -3 },
  },
  android: {
    acceleration: { x: 0, y: 0, z: 3 },
    accelerationIncludingGravity: { x: 0, y: -9.8, z: 3 },
  },
});
const LANDSCAPE_RIGHT_ANGLE = Platform.select({ ios: 90, android: -90 });

function emitMeasurements(...measurements: object[]) {
  const listener = jest.fn();
  createDeviceMotionSensor().subscribe(listener);
  measurements.forEach((measurement) =>
    jest.mocked(DeviceMotion.addListener).mock.lastCall[0](measurement),
  );
  return listener.mock.lastCall?.[0];
}

beforeEach(() => Dimensions.set({ window: { width: 844, height: 390, scale: 3, fontScale: 1 } }));

test('braking gives the same specific force on both platforms', () => {
  expect(emitMeasurements(BRAKING).specificForce).toEqual({ x: 0, y: 9.8, z: 3 });
});

test('an event without both vectors is dropped', () => {
  expect(emitMeasurements({ ...BRAKING, acceleration: undefined })).toBeUndefined();
});

test('a phone with its top edge to the right is landscape-right', () => {
  expect(emitMeasurements({ ...BRAKING, orientation: LANDSCAPE_RIGHT_ANGLE }).orientation).toBe(
    'landscape-right',
  );
});

test('a landscape phone laid flat keeps its orientation', () => {
  const flatAngle = Platform.select({ ios: 0, android: LANDSCAPE_RIGHT_ANGLE });

  const reading = emitMeasurements(
    { ...BRAKING, orientation: LANDSCAPE_RIGHT_ANGLE },
    { ...BRAKING, orientation: flatAngle },
  );

  expect(reading.orientation).toBe('landscape-right');
});
