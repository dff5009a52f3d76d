import { ADAPTER_PROFILES } from '../adapter-profiles';
import {
  AUTOMATIC_PROTOCOL,
  getVehicleBus,
  type CommandSteps,
  type SimulatorContext,
} from './simulator-context';

const K_LINE_INIT_MS = 2500;

/** Runs before the first request after a reset or a protocol change. Returns the error text. */
export function* openBus(context: SimulatorContext): CommandSteps<string | null> {
  const { chip, settings } = context;
  const bus = getVehicleBus(settings);
  const isSearch = chip.protocolNumber === AUTOMATIC_PROTOCOL;
  context.busInitCount += 1;

  if (isSearch) {
    yield 'SEARCHING...\r';
    yield ADAPTER_PROFILES[settings.profileName].searchMs;
  } else if (bus.kind === 'k-line') {
    yield 'BUS INIT: ...';
    yield K_LINE_INIT_MS;
  }

  chip.isBusOpen =
    (isSearch || chip.protocolNumber === bus.protocolNumber) &&
    !settings.faults.ignitionOff &&
    !(settings.faults.firstBusInitFails && context.busInitCount === 1);

  if (isSearch) return chip.isBusOpen ? null : 'UNABLE TO CONNECT';
  if (bus.kind === 'k-line') {
    if (!chip.isBusOpen) return 'ERROR';
    yield 'OK\r';
  }
  if (chip.isBusOpen) return null;
  yield chip.timeoutMs;
  return bus.kind === 'can' ? 'CAN ERROR' : 'NO DATA';
}
