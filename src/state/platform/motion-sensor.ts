import type { MotionReading } from '../../domain/g-force/motion-reading';

export type MotionAvailability = 'available' | 'missing' | 'denied';

export interface MotionSensor {
  getAvailability(): Promise<MotionAvailability>;
  /** Runs the sensor until the returned function is called. */
  subscribe(listener: (reading: MotionReading) => void): () => void;
}
