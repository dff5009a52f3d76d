import type { GearRatio } from '../vehicle/vehicle';

export interface DriveConfig {
  gearRatios: readonly GearRatio[];
  idleRpm: number | null;
  /** No target is offered above this value: the lower of `redlineRpm` and `ledFullRpm`. */
  maxTargetRpm: number;
  toleranceRpm: number;
}

/** What the instruments show for one sample. */
export interface DriveDisplay {
  /** Null for both "N" and "–"; `isNeutral` tells them apart. */
  gear: number | null;
  /** True when the car is stopped and "N" is displayed. */
  isNeutral: boolean;
  /** The three rev-match fields are null together, when no downshift is offered. */
  revTargetGear: number | null;
  revTargetRpm: number | null;
  /** Engine speed minus target, not clamped. */
  revDelta: number | null;
}
