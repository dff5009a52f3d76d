import type { ScreenOrientation, Vector3 } from './motion-reading';
import { addScaledVector, getDotProduct, normaliseVector } from './vector';

const INTO_SCREEN: Vector3 = { x: 0, y: 0, z: -1 };

const DISPLAY_TOP: Record<ScreenOrientation, Vector3> = {
  portrait: { x: 0, y: 1, z: 0 },
  'upside-down': { x: 0, y: -1, z: 0 },
  'landscape-left': { x: 1, y: 0, z: 0 },
  'landscape-right': { x: -1, y: 0, z: 0 },
};

/** A phone within 25° of horizontal counts as flat. */
const FLAT_MOUNT_MIN_COSINE = Math.cos((25 * Math.PI) / 180);

/**
 * Returns the car's forward direction in device axes. An upright or tilted phone faces the driver,
 * so forward is into the screen. A flat one has the top of its display towards the front.
 */
export function getForwardAxis(restingForce: Vector3, orientation: ScreenOrientation): Vector3 {
  const up = normaliseVector(restingForce);
  const heading = up.z > FLAT_MOUNT_MIN_COSINE ? DISPLAY_TOP[orientation] : INTO_SCREEN;
  return normaliseVector(addScaledVector(heading, up, -getDotProduct(heading, up)));
}
