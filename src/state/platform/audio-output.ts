export type Tone = 'matched' | 'too-low' | 'too-high' | 'gear-learned';

/** Sound mixes with other apps' audio and ignores the silent switch. No method throws. */
export interface AudioOutput {
  playTone(tone: Tone): void;
  /** Interrupts any speech under way. */
  speak(text: string): void;
  stopSpeaking(): void;
}
