// Writes the tones. Each differs in pitch and rhythm, so that it is recognisable over engine noise,
// and each lies above 350 Hz, below which a phone's speaker is nearly silent.
import { writeFileSync } from 'node:fs';

import { range } from 'd3-array';
import { WaveFile } from 'wavefile';

import type { Tone } from '../../src/state/platform/audio-output';

type Note = [frequencyHz: number, durationMs: number];

const SAMPLE_RATE_HZ = 22_050;
const PEAK_AMPLITUDE = 24_000;
const FADE_S = 0.008;

const TONE_NOTES: Record<Tone, Note[]> = {
  matched: [[880, 260]],
  'too-low': [
    [523, 110],
    [392, 170],
  ],
  'too-high': [
    [1319, 110],
    [1760, 170],
  ],
  'gear-learned': [
    [659, 100],
    [831, 100],
    [988, 220],
  ],
};

function synthesiseNote([frequencyHz, durationMs]: Note): number[] {
  const durationS = durationMs / 1000;
  return range(0, durationS, 1 / SAMPLE_RATE_HZ).map((timeS) => {
    const phase = 2 * Math.PI * frequencyHz * timeS;
    const fade = Math.min(1, timeS / FADE_S, (durationS - timeS) / FADE_S);
    const decay = Math.exp((-1.5 * timeS) / durationS);
    return Math.round(
      PEAK_AMPLITUDE * fade * decay * (Math.sin(phase) + 0.3 * Math.sin(2 * phase)),
    );
  });
}

for (const [tone, notes] of Object.entries(TONE_NOTES)) {
  const file = new WaveFile();
  file.fromScratch(1, SAMPLE_RATE_HZ, '16', notes.flatMap(synthesiseNote));
  writeFileSync(`assets/tones/${tone}.wav`, file.toBuffer());
}
