import type { BlipPeak } from '../../../src/domain/practice/scoring/classify-shift';
import type { GearRatio } from '../../../src/domain/vehicle/vehicle';
import type { VehicleModel, VehicleSignals } from '../vehicle-model';
import {
  getFrictionRpmPerS,
  STEP_MS,
  stepDrivetrain,
  type DrivetrainParameters,
} from './drivetrain';

export interface PedalPress {
  startMs: number;
  endMs: number;
  /** From 0 to 1. */
  travel: number;
}

/** One car and what its driver does. Times are on the clock of the resulting `VehicleModel`. */
export interface ShiftPlan {
  drivetrain: DrivetrainParameters;
  /** What the throttle PID reads with the pedal released and fully pressed. */
  closedThrottlePct: number;
  openThrottlePct: number;
  from: GearRatio;
  to: GearRatio;
  initialSpeedKmh: number;
  brakingStartMs: number;
  decelerationKmhPerS: number;
  clutchDownMs: number;
  blips: readonly PedalPress[];
  /** The clutch begins to transmit torque here, and its capacity then grows at a constant rate. */
  biteMs: number;
  clutchRampRpmPerS2: number;
  /** The throttle with which the driver carries on after the shift. */
  exitPress: PedalPress;
}

export interface ShiftSimulation {
  /** Holds its first values before time 0 and its last values after `durationMs`. */
  vehicleModel: VehicleModel;
  durationMs: number;
  /** Engine speed minus target at `biteMs`. */
  errorRpm: number;
  /** The moment at which the clutch has removed the error. */
  engagementMs: number;
  blipPeak: BlipPeak | null;
}

interface Step extends VehicleSignals {
  timeMs: number;
  slipRpm: number;
}

const PEDAL_MOVEMENT_MS = 70;
const CLOSED_CLUTCH_CAPACITY_RPM_PER_S = 15_000;
const CLUTCH_CLOSING_MS = 1000;
const BRAKING_AFTER_BITE_MS = 1000;
const DURATION_AFTER_BITE_MS = 3500;

function getPedal({ blips, exitPress }: ShiftPlan, timeMs: number): number {
  const travels = [...blips, exitPress].map(
    ({ startMs, endMs, travel }) =>
      travel * Math.min(1, Math.min(timeMs - startMs, endMs - timeMs) / PEDAL_MOVEMENT_MS),
  );
  return Math.max(0, ...travels);
}

function getClutchCapacity(plan: ShiftPlan, timeMs: number): number {
  if (timeMs < plan.clutchDownMs) return CLOSED_CLUTCH_CAPACITY_RPM_PER_S;
  const slipCapacity = (plan.clutchRampRpmPerS2 * Math.max(0, timeMs - plan.biteMs)) / 1000;
  // The driver lets the pedal up fully on going back to the throttle.
  const closedShare = Math.max(0, timeMs - plan.exitPress.startMs) / CLUTCH_CLOSING_MS;
  return Math.min(
    CLOSED_CLUTCH_CAPACITY_RPM_PER_S,
    Math.max(slipCapacity, closedShare * CLOSED_CLUTCH_CAPACITY_RPM_PER_S),
  );
}

function runPlan(plan: ShiftPlan, durationMs: number): Step[] {
  const steps: Step[] = [];
  const initialRpm = plan.initialSpeedKmh * plan.from.rpmPerKmh;
  let state = {
    rpm: initialRpm,
    speedKmh: plan.initialSpeedKmh,
    valveOpening: 0,
    load: 0,
    shaftSpringRpmPerS: getFrictionRpmPerS(plan.drivetrain, initialRpm),
  };
  for (let timeMs = 0; timeMs <= durationMs; timeMs += STEP_MS) {
    const pedal = getPedal(plan, timeMs);
    const isBraking = timeMs >= plan.brakingStartMs && timeMs < plan.biteMs + BRAKING_AFTER_BITE_MS;
    steps.push({
      timeMs,
      rpm: state.rpm,
      speedKmh: state.speedKmh,
      throttlePct: plan.closedThrottlePct + pedal * (plan.openThrottlePct - plan.closedThrottlePct),
      slipRpm: state.rpm - state.speedKmh * plan.to.rpmPerKmh,
    });
    state = stepDrivetrain(plan.drivetrain, state, {
      pedal,
      clutchCapacityRpmPerS: getClutchCapacity(plan, timeMs),
      rpmPerKmh: (timeMs < plan.clutchDownMs ? plan.from : plan.to).rpmPerKmh,
      decelerationKmhPerS: isBraking ? plan.decelerationKmhPerS : 0,
    });
  }
  return steps;
}

/** Runs `plan` through the drivetrain, and reads the true values that a recording lacks. */
export function simulateShift(plan: ShiftPlan): ShiftSimulation {
  const durationMs = plan.biteMs + DURATION_AFTER_BITE_MS;
  const steps = runPlan(plan, durationMs);

  function getStep(timeMs: number): Step {
    const step = steps[Math.max(0, Math.min(steps.length - 1, Math.round(timeMs / STEP_MS)))];
    if (!step) throw new RangeError(`Simulation time is not a number: timeMs=${timeMs}`);
    return step;
  }

  const errorRpm = getStep(plan.biteMs).slipRpm;
  const engagement = steps.find(
    (step) => step.timeMs > plan.biteMs && step.slipRpm * errorRpm <= 0,
  );
  const lastBlip = plan.blips.at(-1);
  const lastRise = steps.findLast(
    ({ timeMs, rpm }) => timeMs <= plan.biteMs && rpm > getStep(timeMs - STEP_MS).rpm,
  );
  const peak = lastBlip && getStep(Math.max(lastBlip.endMs, lastRise?.timeMs ?? 0));

  return {
    vehicleModel: getStep,
    durationMs,
    errorRpm,
    engagementMs: engagement?.timeMs ?? durationMs,
    blipPeak: peak ? { slipRpm: peak.slipRpm, releaseDelayMs: plan.biteMs - peak.timeMs } : null,
  };
}
