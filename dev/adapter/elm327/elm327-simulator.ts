import type { SerialDevice } from '../ble/fake-ble-connection';
import { AT_COMMAND_MS, runAtCommand, runReset } from './at-commands';
import { applyIntermittentFaults, isFaultTriggered } from './intermittent-faults';
import { runObdRequest } from './obd-request';
import { printResponse } from './response-format';
import {
  createSimulatorContext,
  type CommandSteps,
  type ResponseLines,
  type SimulatorInputs,
} from './simulator-context';

const STALL_MS = 1300;
const FLOOD_TEXT = '7E8 03 41 05 82\r'.repeat(512);
const MODULE_STATUS_LINE = '+CONNECTING<<00:00:00:00:00:00\r\n';
const BASIC_COMMAND_PATTERN = /^(AT(Z|E0|L0|S0|H0|SP0)|01(0C|0D|11))$/;

/**
 * An ELM327 at byte level. As on the chip, a byte that arrives during an OBD request is consumed
 * and aborts it with `STOPPED`, input during an AT command is lost, and a bare CR repeats the last
 * command.
 */
export function createElm327Simulator(
  inputs: SimulatorInputs,
  onData: (data: string) => void,
): SerialDevice {
  const context = createSimulatorContext(inputs);
  const { settings } = context;
  let activity: 'idle' | 'at-command' | 'obd-request' = 'idle';
  let inputLine = '';
  let lastCommand = '';
  let stepTimer: ReturnType<typeof setTimeout> | undefined;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let stalledOutput = '';

  function printText(text: string): void {
    if (settings.faults.silent) return;
    if (stallTimer === undefined) onData(text);
    else stalledOutput += text;
  }

  function stallOutput(): void {
    stallTimer ??= setTimeout(() => {
      const text = stalledOutput;
      stallTimer = undefined;
      stalledOutput = '';
      printText(text);
    }, STALL_MS);
  }

  function* runCommand(command: string): CommandSteps<ResponseLines> {
    activity = 'at-command';
    if (settings.faults.basicCommandsOnly && !BASIC_COMMAND_PATTERN.test(command)) {
      yield AT_COMMAND_MS;
      return ['?'];
    }
    if (command === 'ATZ') return yield* runReset(context);
    if (command.startsWith('AT')) return yield* runAtCommand(context, command);

    activity = 'obd-request';
    const lines = yield* runObdRequest(context, command);
    if (isFaultTriggered(context, 'lateResponses')) stallOutput();
    if (isFaultTriggered(context, 'outputFloods')) {
      yield FLOOD_TEXT;
      return null;
    }
    return lines && applyIntermittentFaults(context, lines);
  }

  function* answerCommand(command: string): CommandSteps<void> {
    const lines = yield* runCommand(command);
    if (lines) yield* printResponse(context, lines);
    activity = 'idle';
  }

  function runSteps(steps: CommandSteps<void>): void {
    const { done, value } = steps.next();
    if (done || context.isHalted) return;
    if (typeof value === 'number') {
      stepTimer = setTimeout(() => runSteps(steps), value);
    } else {
      printText(value);
      runSteps(steps);
    }
  }

  function receiveCharacter(character: string): void {
    if (activity === 'at-command') return;
    if (activity === 'obd-request') {
      clearTimeout(stepTimer);
      activity = 'idle';
      printText('STOPPED\r\r>');
    } else if (character === '\r') {
      if (context.chip.hasEcho) printText(`${inputLine}\r`);
      lastCommand = inputLine.replace(/\s/g, '').toUpperCase() || lastCommand;
      inputLine = '';
      runSteps(answerCommand(lastCommand));
    } else {
      inputLine += character;
    }
  }

  if (settings.faults.resetOnConnect) runSteps(answerCommand('ATZ'));

  return {
    write(data) {
      if (settings.faults.silent || context.isHalted) return;
      if (settings.faults.moduleStatusLine && lastCommand === '') printText(MODULE_STATUS_LINE);
      for (const character of data) receiveCharacter(character);
    },
    close() {
      context.isHalted = true;
      clearTimeout(stepTimer);
      clearTimeout(stallTimer);
    },
  };
}
