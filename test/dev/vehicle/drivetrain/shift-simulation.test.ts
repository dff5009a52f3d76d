import { simulateShift, type ShiftPlan } from '../../../../dev/vehicle/drivetrain/shift-simulation';

/** From 3000 rpm into a gear that needs 4800 rpm, with no blip and no braking. */
const PLAN: ShiftPlan = {
  drivetrain: {
    idleRpm: 800,
    frictionPerS: 0.25,
    fullLoadRpmPerS: 7000,
    fullLoadPedal: 0.5,
    loadLagMs: 50,
    shaftFrequencyHz: 4,
    shaftDampingRatio: 0.4,
  },
  closedThrottlePct: 10,
  openThrottlePct: 90,
  from: { gear: 3, rpmPerKmh: 50, windowPct: 6 },
  to: { gear: 2, rpmPerKmh: 80, windowPct: 6 },
  initialSpeedKmh: 60,
  brakingStartMs: 0,
  decelerationKmhPerS: 0,
  clutchDownMs: 0,
  blips: [],
  biteMs: 600,
  clutchRampRpmPerS2: 20_000,
  exitPress: { startMs: 3000, endMs: Infinity, travel: 0 },
};
const BLIP = { startMs: 100, endMs: 400, travel: 1 };

test('a free engine at 3000 rpm loses about 100 rpm in 100 ms', () => {
  expect(simulateShift(PLAN).vehicleModel(100).rpm).toBeCloseTo(2900, -1);
});

test('a free engine settles at idle', () => {
  expect(
    simulateShift({
      ...PLAN,
      biteMs: 9000,
      exitPress: { ...PLAN.exitPress, startMs: 9000 },
    }).vehicleModel(8000).rpm,
  ).toBeCloseTo(800, -1);
});

test('errorRpm is engine speed minus target at the bite', () => {
  // Friction of 250 + 0.25 × rpm gives 4000 × exp(-0.25 × 0.6) - 1000 = 2443 rpm after 600 ms.
  expect(simulateShift(PLAN).errorRpm).toBeCloseTo(-2357, -1);
});

test('after engagement the engine turns at the ratio of the new gear', () => {
  const { rpm, speedKmh } = simulateShift(PLAN).vehicleModel(4000);

  expect(rpm / speedKmh).toBeCloseTo(80, 2);
});

test('a clutch that raises the engine slows the car', () => {
  expect(simulateShift(PLAN).vehicleModel(1300).speedKmh).toBeLessThan(57);
});

test('a softer clutch engages later', () => {
  const soft = simulateShift({ ...PLAN, clutchRampRpmPerS2: 5000 });

  expect(soft.engagementMs).toBeGreaterThan(simulateShift(PLAN).engagementMs);
});

test('the throttle reading follows a blip between its closed and open values', () => {
  const { vehicleModel } = simulateShift({ ...PLAN, blips: [BLIP] });

  expect([100, 250, 400].map((timeMs) => vehicleModel(timeMs).throttlePct)).toEqual([10, 90, 10]);
});

test('the engine keeps rising after the throttle has closed', () => {
  const { vehicleModel } = simulateShift({ ...PLAN, blips: [BLIP] });

  expect(vehicleModel(500).rpm).toBeGreaterThan(vehicleModel(400).rpm);
});
