import type { DriveConfig } from '../../../src/domain/drive/drive-display';
import type { DrivetrainParameters } from './drivetrain';
import type { PedalPress, ShiftPlan } from './shift-simulation';

type Range = readonly [min: number, max: number];

// Engine and clutch rates come from recordings of five cars; docs/benchmarks.md lists them.
const FRICTION_PER_S: Range = [0.25, 0.5];
const FULL_LOAD_RPM_PER_S: Range = [5000, 8000];
const FULL_LOAD_PEDAL: Range = [0.3, 0.8];
const LOAD_LAG_MS: Range = [35, 75];
const SHAFT_FREQUENCY_HZ: Range = [3, 6];
const SHAFT_DAMPING_RATIO: Range = [0.2, 0.5];
const CLOSED_THROTTLE_PCT: Range = [0, 23];
const OPEN_THROTTLE_PCT: Range = [75, 100];

const ROAD = {
  targetRpm: [1800, 4000],
  decelerationKmhPerS: [0, 5],
  clutchRampRpmPerS2: [1100, 48_000],
} as const;
const TRACK = {
  targetRpm: [4000, 7000],
  decelerationKmhPerS: [8, 27],
  clutchRampRpmPerS2: [5500, 31_000],
} as const;
const BLIP_DELAY_MS: Range = [0, 300];
const BLIP_DURATION_MS: Range = [180, 550];
const BLIP_TRAVEL: Range = [0.25, 1];
const BLIP_GAP_MS: Range = [250, 500];
const BITE_AFTER_BLIP_MS: Range = [50, 1000];
const BITE_WITHOUT_BLIP_MS: Range = [400, 1500];
const EXIT_DELAY_MS: Range = [0, 600];
const EXIT_TRAVEL: Range = [0, 0.25];
const SKIPPED_GEAR_SHARE = 0.2;

const BRAKING_START_MS = 2500;
const CLUTCH_DOWN_MS = 3000;

function drawUniform(random: () => number, [min, max]: Range): number {
  return min + (max - min) * random();
}

function drawLogUniform(random: () => number, [min, max]: Range): number {
  return min * (max / min) ** random();
}

function drawDrivetrain(random: () => number, idleRpm: number): DrivetrainParameters {
  return {
    idleRpm,
    frictionPerS: drawUniform(random, FRICTION_PER_S),
    fullLoadRpmPerS: drawUniform(random, FULL_LOAD_RPM_PER_S),
    fullLoadPedal: drawUniform(random, FULL_LOAD_PEDAL),
    loadLagMs: drawUniform(random, LOAD_LAG_MS),
    shaftFrequencyHz: drawUniform(random, SHAFT_FREQUENCY_HZ),
    shaftDampingRatio: drawUniform(random, SHAFT_DAMPING_RATIO),
  };
}

function drawBlips(random: () => number, blipCount: number): PedalPress[] {
  const blips: PedalPress[] = [];
  let startMs = CLUTCH_DOWN_MS + drawUniform(random, BLIP_DELAY_MS);
  while (blips.length < blipCount) {
    const endMs = startMs + drawUniform(random, BLIP_DURATION_MS);
    blips.push({ startMs, endMs, travel: drawUniform(random, BLIP_TRAVEL) });
    startMs = endMs + drawUniform(random, BLIP_GAP_MS);
  }
  return blips;
}

/** Draws a car and a driver's timing for one downshift into 2nd or higher. */
export function drawShiftPlan(
  random: () => number,
  { gearRatios, idleRpm }: DriveConfig,
  hasBlip: boolean,
): ShiftPlan {
  const gears = gearRatios.filter(({ gear }) => gear >= 2);
  const gearStep = gears.length > 2 && random() < SKIPPED_GEAR_SHARE ? 2 : 1;
  const toIndex = Math.floor(random() * (gears.length - gearStep));
  const [to, from] = [gears[toIndex], gears[toIndex + gearStep]];
  if (!to || !from) {
    throw new RangeError(`A downshift needs two ratios above 1st gear: ratioCount=${gears.length}`);
  }

  const style = random() < 0.5 ? ROAD : TRACK;
  const decelerationKmhPerS = drawUniform(random, style.decelerationKmhPerS);
  const blips = drawBlips(random, hasBlip ? 1 + Math.floor(random() * gearStep) : 0);
  const lastBlip = blips.at(-1);
  const biteMs = lastBlip
    ? lastBlip.endMs + drawUniform(random, BITE_AFTER_BLIP_MS)
    : CLUTCH_DOWN_MS + drawUniform(random, BITE_WITHOUT_BLIP_MS);
  const biteSpeedKmh = drawUniform(random, style.targetRpm) / to.rpmPerKmh;

  return {
    drivetrain: drawDrivetrain(random, idleRpm ?? 800),
    closedThrottlePct: drawUniform(random, CLOSED_THROTTLE_PCT),
    openThrottlePct: drawUniform(random, OPEN_THROTTLE_PCT),
    from,
    to,
    initialSpeedKmh: biteSpeedKmh + (decelerationKmhPerS * (biteMs - BRAKING_START_MS)) / 1000,
    brakingStartMs: BRAKING_START_MS,
    decelerationKmhPerS,
    clutchDownMs: CLUTCH_DOWN_MS,
    blips,
    biteMs,
    clutchRampRpmPerS2: drawLogUniform(random, style.clutchRampRpmPerS2),
    exitPress: {
      startMs: biteMs + drawUniform(random, EXIT_DELAY_MS),
      endMs: Infinity,
      travel: drawUniform(random, EXIT_TRAVEL),
    },
  };
}
