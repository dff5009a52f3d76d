import type { LiveSample } from '../../sampling/live-sample';
import { advanceIdleWindow, updateIdleRpm } from '../idle';
import { findOrderConflict, setRatio, type NumberedRatio } from '../ratio-table';
import { isSameGear } from '../same-gear';
import { getWindowDurationMs, getWindowMean } from '../steady-window';
import {
  getCountdown,
  getCurrentGear,
  type GuidedNotice,
  type GuidedState,
  type GuidedStep,
} from './guided-state';
import { findHoldObstacle, findRestartCause, HOLD_DURATION_MS, measureHoldRatio } from './hold';

/** Revs that fall during a shift are never steady for this long. */
const SHIFT_CONFIRMATION_MS = 700;
/** The driver is still settling during a shorter steady period, so it earns no notice. */
const SETTLING_MS = 2000;
/** A notice is removed once a hold has lasted this long. */
const NOTICE_DURATION_MS = 4000;

export function addGuidedSample(previous: GuidedState, sample: LiveSample): GuidedState {
  const idleWindow = advanceIdleWindow(previous.idleWindow, sample);
  const state = { ...previous, idleWindow, idleRpm: updateIdleRpm(previous.idleRpm, idleWindow) };
  const { step } = state;
  switch (step.kind) {
    case 'idle':
      if (state.idleRpm !== null) return startNextGear(state);
      return sample.rpm === 0
        ? keepNotice(state, { kind: 'engine-off' })
        : { ...state, notice: null };
    case 'shift-up':
      return checkShift(advanceHoldWindow(state, sample), step.gear, step.previousRpmPerKmh);
    case 'hold':
      return checkHold(advanceHoldWindow(state, sample), step.gear);
    case 'summary':
      return state;
  }
}

/** Leaves the current gear as it is: blank, or with the ratio it had before a redo. */
export function skipGear(state: GuidedState): GuidedState {
  return getCurrentGear(state) === null ? state : startNextGear(state);
}

/** Learns `gear` now, and then continues with the gear that was interrupted. */
export function redoGear(state: GuidedState, gear: number): GuidedState {
  const queuedGears = [getCurrentGear(state) ?? gear, ...state.queuedGears].filter(
    (queuedGear) => queuedGear !== gear,
  );
  return enterStep({ ...state, queuedGears }, { kind: 'hold', gear });
}

function advanceHoldWindow(state: GuidedState, sample: LiveSample): GuidedState {
  if (sample.reportedSpeedKmh === 0) return { ...state, holdWindow: [] };
  const cause = findRestartCause(state.holdWindow, sample);
  if (!cause) return { ...state, holdWindow: [...state.holdWindow, sample] };
  const wasCountingDown = getCountdown(state).elapsedMs >= SETTLING_MS;
  const notice = wasCountingDown && cause !== 'gap' ? { kind: cause } : state.notice;
  return { ...state, holdWindow: [sample], notice };
}

function checkShift(state: GuidedState, gear: number, previousRpmPerKmh: number): GuidedState {
  const { holdWindow, idleRpm } = state;
  if (getWindowDurationMs(holdWindow) < SHIFT_CONFIRMATION_MS) return state;
  const rpmPerKmh = getWindowMean(holdWindow, 'rpm') / getWindowMean(holdWindow, 'speedKmh');
  const hasShifted =
    rpmPerKmh < previousRpmPerKmh &&
    !isSameGear(rpmPerKmh, previousRpmPerKmh) &&
    !findHoldObstacle(holdWindow, idleRpm);
  return hasShifted ? enterStep(state, { kind: 'hold', gear }) : { ...state, holdWindow: [] };
}

function checkHold(state: GuidedState, gear: number): GuidedState {
  const durationMs = getWindowDurationMs(state.holdWindow);
  const obstacle = findHoldObstacle(state.holdWindow, state.idleRpm);
  if (obstacle && durationMs >= SETTLING_MS) {
    return keepNotice({ ...state, holdWindow: [] }, { kind: obstacle });
  }
  if (durationMs >= HOLD_DURATION_MS) return finishHold(state, gear);
  return durationMs >= NOTICE_DURATION_MS ? { ...state, notice: null } : state;
}

function finishHold(state: GuidedState, gear: number): GuidedState {
  const rpmPerKmh = measureHoldRatio(state.holdWindow);
  if (rpmPerKmh === null) return { ...state, holdWindow: [], notice: { kind: 'scattered' } };
  const learned = { gear, rpmPerKmh };
  const conflict = findOrderConflict(state.ratios, learned);
  if (!conflict) {
    return startNextGear({ ...state, ratios: setRatio(state.ratios, learned) }, learned);
  }
  const notice = { kind: 'out-of-order', gear, conflictingGear: conflict.gear } as const;
  return { ...state, holdWindow: [], notice };
}

function startNextGear(previous: GuidedState, learned?: NumberedRatio): GuidedState {
  const [gear, ...queuedGears] = previous.queuedGears;
  const state = { ...previous, queuedGears };
  if (gear === undefined) return enterStep(state, { kind: 'summary' });
  if (!learned || learned.gear > gear) return enterStep(state, { kind: 'hold', gear });
  return enterStep(state, { kind: 'shift-up', gear, previousRpmPerKmh: learned.rpmPerKmh });
}

function enterStep(state: GuidedState, step: GuidedStep): GuidedState {
  return { ...state, step, notice: null, holdWindow: [] };
}

/** Sets the notice of a lasting condition, which counts as one occurrence. */
function keepNotice(state: GuidedState, notice: GuidedNotice): GuidedState {
  return state.notice?.kind === notice.kind ? state : { ...state, notice };
}
