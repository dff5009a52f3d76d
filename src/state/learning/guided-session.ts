import { proxy, ref } from 'valtio/vanilla';

import { addGuidedSample, redoGear, skipGear } from '../../domain/learning/guided/guided-drive';
import { describeNotice, describeStep } from '../../domain/learning/guided/guided-prompts';
import {
  createGuidedState,
  getCountdown,
  type GuidedState,
} from '../../domain/learning/guided/guided-state';
import type { RatioTable } from '../../domain/learning/ratio-table';
import type { SpeedUnit } from '../../domain/settings/settings';
import type { LearningSession } from './learning-session';

type GuidedDisplay = Pick<GuidedState, 'step' | 'notice' | 'ratios' | 'idleRpm'> &
  ReturnType<typeof getCountdown>;

export interface GuidedSession {
  state: GuidedDisplay;
  /** Follows the car until the returned function is called. Progress is kept for the next start. */
  start(): () => void;
  skipGear(): void;
  redoGear(gear: number): void;
}

/** Runs the guided drive for the blank gears of `storedRatios`. */
export function createGuidedSession(
  session: LearningSession,
  storedRatios: RatioTable,
  speedUnit: SpeedUnit,
): GuidedSession {
  let guided = createGuidedState(storedRatios);
  const state = proxy(getDisplay(guided));

  function applyTransition(next: GuidedState): void {
    const previous = guided;
    guided = next;
    Object.assign(state, getDisplay(next));

    const hasLearnedGear = next.ratios !== previous.ratios;
    if (hasLearnedGear || next.idleRpm !== previous.idleRpm) session.saveValues(next);
    if (hasLearnedGear) session.playConfirmationTone();
    if (next.step !== previous.step) session.speak(describeStep(next.step).speech);
    else if (next.notice && next.notice !== previous.notice) {
      session.speak(describeNotice(next.notice, speedUnit).speech);
    }
  }

  return {
    state,
    start: () =>
      session.subscribeToSamples({
        addSample: (sample) => applyTransition(addGuidedSample(guided, sample)),
        getOpeningSpeech: () => describeStep(guided.step).speech,
      }),
    skipGear: () => applyTransition(skipGear(guided)),
    redoGear: (gear) => applyTransition(redoGear(guided, gear)),
  };
}

function getDisplay(guided: GuidedState): GuidedDisplay {
  const { step, notice, ratios, idleRpm } = guided;
  return {
    step: ref(step),
    notice: notice && ref(notice),
    ratios: ref(ratios),
    idleRpm,
    ...getCountdown(guided),
  };
}
