import type { Vector3 } from './motion-reading';

export const ZERO_VECTOR: Vector3 = { x: 0, y: 0, z: 0 };

/** Returns `base` + `factor` × `addend`. */
export function addScaledVector(base: Vector3, addend: Vector3, factor: number): Vector3 {
  return {
    x: base.x + factor * addend.x,
    y: base.y + factor * addend.y,
    z: base.z + factor * addend.z,
  };
}

export function getDotProduct(first: Vector3, second: Vector3): number {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

/** Returns the unit vector, or the zero vector for a zero input. */
export function normaliseVector(vector: Vector3): Vector3 {
  const length = Math.hypot(vector.x, vector.y, vector.z);
  return length === 0 ? ZERO_VECTOR : addScaledVector(ZERO_VECTOR, vector, 1 / length);
}

/** Returns a function that adds a vector and returns the mean of all added so far. */
export function createRunningMean(): (vector: Vector3) => Vector3 {
  let sum = ZERO_VECTOR;
  let count = 0;
  return (vector) => {
    sum = addScaledVector(sum, vector, 1);
    count += 1;
    return addScaledVector(ZERO_VECTOR, sum, 1 / count);
  };
}
