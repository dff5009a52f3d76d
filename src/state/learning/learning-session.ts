import { proxy } from 'valtio/vanilla';
import { subscribeKey } from 'valtio/vanilla/utils';

import { applyLearnedValues, type LearnedValues } from '../../domain/learning/learned-values';
import type { LiveSample } from '../../domain/sampling/live-sample';
import type { Vehicle } from '../../domain/vehicle/vehicle';
import type { AppState } from '../create-app-state';

const STALE_TIMEOUT_MS = 1500;

interface LearningState {
  isMuted: boolean;
  hasSaveFailed: boolean;
  /** Null while no samples arrive. */
  speedKmh: number | null;
  rpm: number | null;
}

interface SampleListener {
  addSample(sample: LiveSample): void;
  /** Returns what to say when samples start or resume. */
  getOpeningSpeech(): string;
  onConnectionFailed?(): void;
}

/** What the guided drive and "Just drive" share: samples, sound and saving. */
export interface LearningSession {
  state: LearningState;
  /** The vehicle as it was when the drive started. */
  vehicle: Vehicle;
  /** Delivers samples, and announces a lost connection, until the returned function is called. */
  subscribeToSamples(listener: SampleListener): () => void;
  speak(text: string): void;
  playConfirmationTone(): void;
  toggleMute(): void;
  /** Stores all values of the drive so far. Never throws: a failure sets `hasSaveFailed`. */
  saveValues(values: LearnedValues): void;
}

export function createLearningSession(
  { audioOutput, connection, vehicles }: AppState,
  vehicle: Vehicle,
): LearningSession {
  const state = proxy<LearningState>({
    isMuted: false,
    hasSaveFailed: false,
    speedKmh: null,
    rpm: null,
  });
  let staleTimer: ReturnType<typeof setTimeout> | undefined;

  function speak(text: string): void {
    if (!state.isMuted) audioOutput.speak(text);
  }

  function setLiveValues(sample: LiveSample | null): void {
    state.speedKmh = sample?.reportedSpeedKmh ?? null;
    state.rpm = sample?.rpm ?? null;
    clearTimeout(staleTimer);
    if (sample) staleTimer = setTimeout(() => setLiveValues(null), STALE_TIMEOUT_MS);
  }

  function subscribeToSamples(listener: SampleListener): () => void {
    let isReceiving = false;
    const unsubscribeFromSamples = connection.subscribeToSamples((sample) => {
      if (!isReceiving) speak(listener.getOpeningSpeech());
      isReceiving = true;
      setLiveValues(sample);
      listener.addSample(sample);
    });
    const unsubscribeFromStatus = subscribeKey(connection.state, 'status', (status) => {
      if (status.phase === 'ready') return;
      isReceiving = false;
      if (status.phase === 'reconnecting') speak('Connection lost. Reconnecting.');
      if (status.phase !== 'failed') return;
      if (status.failure.kind === 'not-responding') {
        speak('Adapter not responding. Check it once you have stopped.');
      }
      listener.onConnectionFailed?.();
    });
    return () => {
      unsubscribeFromSamples();
      unsubscribeFromStatus();
      setLiveValues(null);
    };
  }

  return {
    state,
    vehicle,
    subscribeToSamples,
    speak,
    playConfirmationTone() {
      if (!state.isMuted) audioOutput.playTone('gear-learned');
    },
    toggleMute() {
      state.isMuted = !state.isMuted;
      if (state.isMuted) audioOutput.stopSpeaking();
    },
    saveValues(values) {
      try {
        vehicles.update(vehicle.id, applyLearnedValues(vehicle, values, new Date().toISOString()));
        state.hasSaveFailed = false;
      } catch {
        state.hasSaveFailed = true;
      }
    },
  };
}
