import { randomLcg } from 'd3-random';

import type { DriveConfig } from '../../../src/domain/drive/drive-display';
import {
  classifyShift,
  type MeasuredResult,
} from '../../../src/domain/practice/scoring/classify-shift';
import { drawShiftPlan } from './random-shift-plan';
import { simulateShift, type ShiftPlan, type ShiftSimulation } from './shift-simulation';

const MAX_ATTEMPT_COUNT = 1000;
const MAX_SPEED_KMH = 220;
const MIN_INITIAL_RPM = 1200;

interface SimulatedDownshift extends ShiftSimulation {
  result: MeasuredResult;
  plan: ShiftPlan;
}

/** Draws random shifts from `seed` and returns the first whose true values give `result`. */
export function createSimulatedDownshift(
  config: DriveConfig,
  result: MeasuredResult,
  seed: number,
): SimulatedDownshift {
  const random = randomLcg(seed);
  for (let attemptCount = 0; attemptCount < MAX_ATTEMPT_COUNT; attemptCount++) {
    const plan = drawShiftPlan(random, config, result !== 'no-blip');
    const initialRpm = plan.initialSpeedKmh * plan.from.rpmPerKmh;
    if (plan.initialSpeedKmh > MAX_SPEED_KMH || initialRpm < MIN_INITIAL_RPM) continue;

    const simulation = simulateShift(plan);
    if (classifyShift(simulation.errorRpm, simulation.blipPeak, config.toleranceRpm) === result) {
      return { ...simulation, result, plan };
    }
  }
  throw new Error(`No simulated shift has the requested result: result=${result}, seed=${seed}`);
}
