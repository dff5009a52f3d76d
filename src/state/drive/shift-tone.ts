import type { ShiftResult } from '../../domain/practice/downshift';
import type { AppState } from '../create-app-state';
import type { Tone } from '../platform/audio-output';

const RESULT_TONES: Record<ShiftResult, Tone | null> = {
  matched: 'matched',
  'too-high': 'too-high',
  'too-low': 'too-low',
  late: 'too-low',
  'no-blip': 'too-low',
  unmeasured: null,
};

export function playShiftTone(
  { audioOutput, entitlement, settings }: AppState,
  result: ShiftResult,
): void {
  const { revMatchEnabled, shiftTonesEnabled } = settings.state;
  const tone = RESULT_TONES[result];
  if (tone && entitlement.state.isUnlocked && revMatchEnabled && shiftTonesEnabled) {
    audioOutput.playTone(tone);
  }
}
