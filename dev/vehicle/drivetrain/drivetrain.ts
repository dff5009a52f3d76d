/** Every torque is expressed as the engine acceleration that it causes, in rpm/s. */
export interface DrivetrainParameters {
  idleRpm: number;
  /** Friction and pumping torque for each rpm of engine speed. */
  frictionPerS: number;
  /** Acceleration of the free engine at full load. */
  fullLoadRpmPerS: number;
  /** Pedal travel, from 0 to 1, at which the engine reaches full load. */
  fullLoadPedal: number;
  /** Time constant of the throttle actuator, and again of the intake manifold. */
  loadLagMs: number;
  /** Natural frequency and damping ratio of the engine's inertia on the drive shafts. */
  shaftFrequencyHz: number;
  shaftDampingRatio: number;
}

interface DriverInputs {
  /** Accelerator travel, from 0 to 1. */
  pedal: number;
  /** The largest torque that the clutch transmits; 0 with its pedal down. */
  clutchCapacityRpmPerS: number;
  /** Ratio of the selected gear. */
  rpmPerKmh: number;
  /** Deceleration from brakes, drag and gradient. */
  decelerationKmhPerS: number;
}

interface DrivetrainState {
  rpm: number;
  speedKmh: number;
  /** Throttle valve opening and engine load, from 0 to 1. */
  valveOpening: number;
  load: number;
  /** Torque stored in the twist of the drive shafts. */
  shaftSpringRpmPerS: number;
}

export const STEP_MS = 2;
const BASE_FRICTION_RPM_PER_S = 250;
/** The idle governor takes up the friction torque over this range above idle. */
const GOVERNOR_RANGE_RPM = 300;
/** At this ratio a 0.15 kg m² engine has the same inertia as a 1300 kg car. */
const EQUAL_INERTIA_RPM_PER_KMH = 250;

/** Returns the torque that slows the engine at `rpm` with the throttle closed. */
export function getFrictionRpmPerS(parameters: DrivetrainParameters, rpm: number): number {
  const ungovernedShare = Math.min(1, (rpm - parameters.idleRpm) / GOVERNOR_RANGE_RPM);
  return (BASE_FRICTION_RPM_PER_S + parameters.frictionPerS * rpm) * ungovernedShare;
}

/** Advances by `STEP_MS` an engine that drives the car through a friction clutch and a shaft. */
export function stepDrivetrain(
  parameters: DrivetrainParameters,
  state: DrivetrainState,
  inputs: DriverInputs,
): DrivetrainState {
  const stepS = STEP_MS / 1000;
  const lagShare = STEP_MS / parameters.loadLagMs;
  const requestedLoad = Math.min(1, inputs.pedal / parameters.fullLoadPedal);
  const engineTorque =
    state.load * parameters.fullLoadRpmPerS -
    (1 - state.load) * getFrictionRpmPerS(parameters, state.rpm);

  // The clutch passes the shaft's torque up to its capacity, and slips beyond it.
  const angularFrequency = 2 * Math.PI * parameters.shaftFrequencyHz;
  const damping = 2 * parameters.shaftDampingRatio * angularFrequency;
  const speedDifferenceRpm = state.speedKmh * inputs.rpmPerKmh - state.rpm;
  const shaftTorque = state.shaftSpringRpmPerS + damping * speedDifferenceRpm;
  const clutchTorque =
    Math.sign(shaftTorque) * Math.min(Math.abs(shaftTorque), inputs.clutchCapacityRpmPerS);
  const twistRateRpm = (clutchTorque - state.shaftSpringRpmPerS) / damping;
  const reactionKmhPerS = (clutchTorque * inputs.rpmPerKmh) / EQUAL_INERTIA_RPM_PER_KMH ** 2;

  return {
    rpm: state.rpm + (engineTorque + clutchTorque) * stepS,
    speedKmh: state.speedKmh - (inputs.decelerationKmhPerS + reactionKmhPerS) * stepS,
    valveOpening: state.valveOpening + (requestedLoad - state.valveOpening) * lagShare,
    load: state.load + (state.valveOpening - state.load) * lagShare,
    shaftSpringRpmPerS: state.shaftSpringRpmPerS + angularFrequency ** 2 * twistRateRpm * stepS,
  };
}
