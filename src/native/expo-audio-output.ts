import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';

import type { AudioOutput, Tone } from '../state/platform/audio-output';

/** Without a region: on Android, expo-speech passes the whole tag to `Locale` as the language. */
const SPEECH_LANGUAGE = 'en';

/** Creating a player loads its file, so every tone is ready before the first shift. */
export function createExpoAudioOutput(): AudioOutput {
  const players: Record<Tone, AudioPlayer> = {
    matched: loadTone(require('../../assets/tones/matched.wav')),
    'too-low': loadTone(require('../../assets/tones/too-low.wav')),
    'too-high': loadTone(require('../../assets/tones/too-high.wav')),
    'gear-learned': loadTone(require('../../assets/tones/gear-learned.wav')),
  };
  // Speech shares the app's audio session on iOS, so this mode covers it too.
  ignoreFailure(setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }));

  return {
    playTone(tone) {
      const player = players[tone];
      // A player stays at the end of its file after playing.
      ignoreFailure(player.seekTo(0).then(() => player.play()));
    },
    speak(text) {
      ignoreFailure(Speech.stop().then(() => Speech.speak(text, { language: SPEECH_LANGUAGE })));
    },
    stopSpeaking: () => ignoreFailure(Speech.stop()),
  };
}

function loadTone(assetId: number): AudioPlayer {
  // By default iOS deactivates the audio session when a tone ends, which cuts off speech.
  return createAudioPlayer(assetId, { keepAudioSessionActive: true });
}

/** The system refuses audio during a phone call; the drive continues without sound. */
function ignoreFailure(operation: Promise<unknown>): void {
  operation.catch(() => {});
}
