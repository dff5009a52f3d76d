import { IDLE_DURATION_MS } from '../idle';
import type { LearnedValues } from '../learned-values';
import { listBlankGears, type RatioTable } from '../ratio-table';
import { getWindowDurationMs, type SteadyWindow } from '../steady-window';
import { findHoldObstacle, HOLD_DURATION_MS } from './hold';

export type GuidedStep =
  | { kind: 'idle' }
  /** Waits until the ratio has dropped below `previousRpmPerKmh`. */
  | { kind: 'shift-up'; gear: number; previousRpmPerKmh: number }
  | { kind: 'hold'; gear: number }
  | { kind: 'summary' };

/** Why the countdown is not running, was restarted or gave no ratio. */
export type GuidedNotice =
  | { kind: 'engine-off' | 'too-slow' | 'coasting' | 'speed-varied' | 'rpm-varied' | 'scattered' }
  | { kind: 'out-of-order'; gear: number; conflictingGear: number };

export interface GuidedState extends LearnedValues {
  step: GuidedStep;
  /** Each occurrence is a new object. */
  notice: GuidedNotice | null;
  /** The gears to be learned after the current step, in order. */
  queuedGears: readonly number[];
  idleWindow: SteadyWindow;
  holdWindow: SteadyWindow;
}

/** The drive learns the blank gears of `storedRatios`. */
export function createGuidedState(storedRatios: RatioTable): GuidedState {
  return {
    step: { kind: 'idle' },
    notice: null,
    queuedGears: listBlankGears(storedRatios),
    idleWindow: [],
    holdWindow: [],
    idleRpm: null,
    ratios: storedRatios,
  };
}

export function getCurrentGear({ step }: Pick<GuidedState, 'step'>): number | null {
  return 'gear' in step ? step.gear : null;
}

export function getCountdown(state: GuidedState): { durationMs: number; elapsedMs: number } {
  const { step, idleWindow, holdWindow, idleRpm } = state;
  if (step.kind === 'idle') {
    return { durationMs: IDLE_DURATION_MS, elapsedMs: getWindowDurationMs(idleWindow) };
  }
  const isRunning = step.kind === 'hold' && !findHoldObstacle(holdWindow, idleRpm);
  return {
    durationMs: HOLD_DURATION_MS,
    elapsedMs: isRunning ? getWindowDurationMs(holdWindow) : 0,
  };
}
