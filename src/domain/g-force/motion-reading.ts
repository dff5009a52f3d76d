/** Device axes in portrait: x to the right, y to the top, z out of the screen. */
export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** Named after the side to which the phone's top edge points. */
export type ScreenOrientation = 'portrait' | 'landscape-left' | 'landscape-right' | 'upside-down';

export interface MotionReading {
  /** True acceleration minus gravity, in m/s², on both platforms: at rest it points up. */
  specificForce: Vector3;
  orientation: ScreenOrientation;
}
