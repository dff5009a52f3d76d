import { pickIndex } from './intermittent-faults';
import type { CommandSteps, SimulatorContext } from './simulator-context';

const NOISE_BYTES = '\x00\xfc\xff';
const OBD_ERROR_PATTERN = /NO DATA|UNABLE TO CONNECT|ERROR/;

/** Prints the lines and the prompt. */
export function* printResponse(context: SimulatorContext, lines: string[]): CommandSteps<void> {
  const { faults } = context.settings;
  const lineEnd = context.chip.hasLineFeeds ? '\r\n' : '\r';
  let text = lines.join(lineEnd) + lineEnd.repeat(faults.singleCarriageReturn ? 1 : 2);

  if (faults.duplicateErrors && OBD_ERROR_PATTERN.test(text)) text = `${text}>${text}`;
  if (faults.stalePrompt) text = `\r>${text}`;
  if (faults.noiseBytes) {
    const offset = pickIndex(context, text.length);
    const noiseByte = NOISE_BYTES.charAt(pickIndex(context, NOISE_BYTES.length));
    text = text.slice(0, offset) + noiseByte + text.slice(offset);
  }

  if (faults.separatePrompt) yield* [text, '>'];
  else yield `${text}>`;
}
