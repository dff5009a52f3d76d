import { sum } from 'd3-array';

import type { VehicleSignals } from '../../vehicle/vehicle-model';
import { ADAPTER_PROFILES } from '../adapter-profiles';
import { AT_COMMAND_MS } from './at-commands';
import { openBus } from './bus-initialisation';
import { createEcuMessage, getRequestHeader, listEcus, type Ecu } from './ecus';
import { countFrames, formatFrames, splitBytes } from './frame-format';
import {
  DEFAULT_TIMEOUT_MS,
  getVehicleBus,
  type CommandSteps,
  type ResponseLines,
  type SimulatorContext,
} from './simulator-context';

const EXTRA_FRAME_MS = 3;
const SECOND_ECU_DELAY_MS = 30;
export const MIN_CAN_TIMEOUT_MS = 100;
const J1850_REQUEST_GAP_MS = 100;
const IGNITION_OFF_REFUSAL_COUNT = 3;

const REQUEST_PATTERN = /^01((?:[\dA-F]{2}){1,6})([1-9A-F])?$/;
const ZERO_SIGNALS: VehicleSignals = { rpm: 0, speedKmh: 0, throttlePct: 0 };

interface EcuAnswer {
  ecu: Ecu;
  message: string;
}

/** Runs a mode 01 request such as `010C0D1`. */
export function* runObdRequest(
  context: SimulatorContext,
  command: string,
): CommandSteps<ResponseLines> {
  const { faults, profileName } = context.settings;
  const profile = ADAPTER_PROFILES[profileName];
  const [, pidDigits = '', countDigit] = REQUEST_PATTERN.exec(command) ?? [];
  const pids = splitBytes(pidDigits);

  if (pids.length >= 3 && faults.threePidsUnanswered) return null;
  const maxPidCount = faults.multiPidRejected ? 1 : profile.maxPidCount;
  const isCountRejected = countDigit !== undefined && faults.countRejected;
  if (pids.length === 0 || pids.length > maxPidCount || isCountRejected) {
    yield AT_COMMAND_MS;
    return [isCountRejected ? '?WRONG HEXCHAR COUNT' : '?'];
  }

  const busError = context.chip.isBusOpen ? null : yield* openBus(context);
  if (busError) return [busError];

  context.ignitionOffRequestCount = faults.ignitionOff ? context.ignitionOffRequestCount + 1 : 0;
  const isCountHonoured = countDigit && profile.honoursCount && !faults.countIgnored;
  const lines = yield* exchangeFrames(
    context,
    countDigit && faults.countNoData ? [] : listListeningEcus(context),
    faults.multiPidFirstOnly ? pids.slice(0, 1) : pids,
    isCountHonoured ? parseInt(countDigit, 16) : Infinity,
  );
  context.lastObdResponseMs = performance.now();
  return lines;
}

/** Returns the ECUs that receive the request and answer before `ATST` expires. */
function listListeningEcus(context: SimulatorContext): Ecu[] {
  const { chip, settings } = context;
  const { faults } = settings;
  const bus = getVehicleBus(settings).kind;
  const minTimeoutMs = bus === 'can' && !faults.slowEcu ? MIN_CAN_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
  const gapMs = performance.now() - context.lastObdResponseMs;

  if (context.ignitionOffRequestCount > IGNITION_OFF_REFUSAL_COUNT) return [];
  if (chip.timeoutMs < minTimeoutMs) return [];
  if (bus === 'j1850' && gapMs < J1850_REQUEST_GAP_MS) return [];
  if (chip.requestHeader === null) return listEcus(settings);
  if (bus !== 'can' || faults.physicalAddressUnanswered) return [];
  return listEcus(settings).filter((ecu) => getRequestHeader(ecu, faults) === chip.requestHeader);
}

function* exchangeFrames(
  context: SimulatorContext,
  ecus: readonly Ecu[],
  pids: readonly string[],
  maxFrameCount: number,
): CommandSteps<string[]> {
  // The timing depends on the length of the answers, not on the values in them.
  const roundTripMs = getRoundTripMs(
    context,
    listAnswers(context, ecus, pids, ZERO_SIGNALS),
    maxFrameCount,
  );

  yield Math.floor(roundTripMs / 2);
  const signals = context.vehicleModel(performance.now());
  yield Math.ceil(roundTripMs / 2);

  const answers = signals ? listAnswers(context, ecus, pids, signals) : [];
  const frames = answers.flatMap(({ ecu, message }) => formatFrames(context, ecu, message));
  return frames.length === 0 ? ['NO DATA'] : frames.slice(0, maxFrameCount).flat();
}

function listAnswers(
  { settings: { faults } }: SimulatorContext,
  ecus: readonly Ecu[],
  pids: readonly string[],
  signals: VehicleSignals,
): EcuAnswer[] {
  const answers: EcuAnswer[] = [];
  for (const ecu of ecus) {
    const message = faults.ignitionOff ? '7F0122' : createEcuMessage(ecu, pids, signals, faults);
    if (message !== null) answers.push({ ecu, message });
  }
  return answers;
}

/** Returns the time from each frame's predecessor to the frame. */
function listFrameDelaysMs(answers: readonly EcuAnswer[]): number[] {
  const delaysMs: number[] = [];
  for (const { message } of answers) {
    delaysMs.push(delaysMs.length === 0 ? 0 : SECOND_ECU_DELAY_MS + EXTRA_FRAME_MS);
    for (let index = 1; index < countFrames(message); index++) delaysMs.push(EXTRA_FRAME_MS);
  }
  return delaysMs;
}

function getRoundTripMs(
  { settings, chip, random }: SimulatorContext,
  answers: readonly EcuAnswer[],
  maxFrameCount: number,
): number {
  const profile = ADAPTER_PROFILES[settings.profileName];
  const frameDelaysMs = listFrameDelaysMs(answers).slice(0, maxFrameCount);
  const adaptiveTimeoutMs = settings.faults.longDefaultTimeout ? null : profile.ecuTimeoutMs;
  const roundTripMs =
    (settings.responseDelayMs ?? profile.baseLatencyMs) +
    (random() * 2 - 1) * profile.jitterMs +
    sum(frameDelaysMs) +
    (frameDelaysMs.length === maxFrameCount ? 0 : (adaptiveTimeoutMs ?? chip.timeoutMs));
  return Math.max(Math.round(roundTripMs), 1);
}
