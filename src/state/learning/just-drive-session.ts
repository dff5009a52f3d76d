import { proxy, ref } from 'valtio/vanilla';

import { advanceIdleWindow, updateIdleRpm } from '../../domain/learning/idle';
import {
  createChartSampler,
  type ChartSample,
} from '../../domain/learning/just-drive/chart-samples';
import {
  describeFoundGears,
  describeProgress,
} from '../../domain/learning/just-drive/just-drive-prompts';
import {
  createRatioLearner,
  type AmbiguousRatio,
  type LearningResult,
} from '../../domain/learning/just-drive/ratio-learner';
import {
  listBlankGears,
  type NumberedRatio,
  type RatioTable,
} from '../../domain/learning/ratio-table';
import type { SteadyWindow } from '../../domain/learning/steady-window';
import type { LiveSample } from '../../domain/sampling/live-sample';
import type { LearningSession } from './learning-session';

interface JustDriveState {
  result: LearningResult;
  idleRpm: number | null;
  /** The ambiguous ratios that the driver has numbered. */
  assignedRatios: readonly (AmbiguousRatio & NumberedRatio)[];
  isFinished: boolean;
}

export interface JustDriveSession {
  state: JustDriveState;
  /** Follows the car until the returned function is called. Progress is kept for the next start. */
  start(): () => void;
  setFinished(isFinished: boolean): void;
  /** Null withdraws the number. Assignments made after this ratio's depended on it, and are dropped. */
  assignGear(ratio: AmbiguousRatio, gear: number | null): void;
  getChartSamples(): ChartSample[];
}

/** Learns the blank gears of `storedRatios`, and a missing idle speed, from ordinary driving. */
export function createJustDriveSession(
  session: LearningSession,
  storedRatios: RatioTable,
): JustDriveSession {
  const learner = createRatioLearner(storedRatios);
  const chartSampler = createChartSampler();
  const state = proxy<JustDriveState>({
    result: ref(learner.getResult()),
    idleRpm: null,
    assignedRatios: [],
    isFinished: false,
  });
  let idleWindow: SteadyWindow = [];

  function saveValues(): void {
    session.saveValues({ idleRpm: state.idleRpm, ratios: state.result.rpmPerKmh });
  }

  /** Returns the gears that were found. A ratio that was only refined waits for the next save. */
  function updateResult(): number[] {
    const previousBlankGears = listBlankGears(state.result.rpmPerKmh);
    state.result = ref(learner.getResult(state.assignedRatios));
    const blankGears = listBlankGears(state.result.rpmPerKmh);
    if (blankGears.join() !== previousBlankGears.join()) saveValues();
    return previousBlankGears.filter((gear) => !blankGears.includes(gear));
  }

  function measureIdle(sample: LiveSample): void {
    idleWindow = advanceIdleWindow(idleWindow, sample);
    state.idleRpm = updateIdleRpm(state.idleRpm, idleWindow);
  }

  function addSample(sample: LiveSample): void {
    chartSampler.addSample(sample);
    if (session.vehicle.idleRpm === null) measureIdle(sample);
    const foundGears = learner.addSample(sample) ? updateResult() : [];
    if (foundGears.length > 0) {
      session.playConfirmationTone();
      session.speak(describeFoundGears(foundGears, state.result.rpmPerKmh));
    }
    if (sample.reportedSpeedKmh === 0 && !state.result.rpmPerKmh.includes(null)) {
      state.isFinished = true;
    }
  }

  function assignGear(ratio: AmbiguousRatio, gear: number | null): void {
    const index = state.assignedRatios.findIndex(({ rpmPerKmh }) => rpmPerKmh === ratio.rpmPerKmh);
    const earlier = index === -1 ? state.assignedRatios : state.assignedRatios.slice(0, index);
    state.assignedRatios = ref(gear === null ? [...earlier] : [...earlier, { ...ratio, gear }]);
    updateResult();
  }

  return {
    state,
    start() {
      const unsubscribe = session.subscribeToSamples({
        addSample,
        getOpeningSpeech: () => describeProgress(state.result.rpmPerKmh).speech,
        // Switching the engine off must not hide the ratios that still need a number.
        onConnectionFailed() {
          state.isFinished = state.result.ambiguousRatios.length > 0;
        },
      });
      return () => {
        unsubscribe();
        saveValues();
      };
    },
    setFinished(isFinished) {
      state.isFinished = isFinished;
    },
    assignGear,
    getChartSamples: chartSampler.getSamples,
  };
}
