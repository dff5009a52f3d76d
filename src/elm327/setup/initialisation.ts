import type { Elm327Client } from '../client/elm327-client';
import type { InitialisationStep, LinkMetrics } from '../connection-status';
import { Elm327Error } from '../elm327-error';
import { RPM_PID } from '../pids';
import type { FormSelector } from '../polling/form-selector';
import { canPollSample } from '../polling/poller';
import { rankForms } from './form-measurement';
import {
  applyTunings,
  DEFAULT_ECU_TIMEOUT_COMMAND,
  tuneCanLink,
  undoTunings,
  type Tuning,
} from './link-tuning';
import { contactVehicle, probePids } from './pid-probe';
import { getRequestGapMs, parseProtocol, restoreProtocol, type ObdProtocol } from './protocol';

/** `ATZ` takes up to 1.2 s. The attempts outlast the pairing dialog, which closes after 30 s. */
const FIRST_RESET = { attemptCount: 10, timeoutMs: 3000 };
/** When reconnecting, an unanswered `ATZ` is repeated after 2 s, and then the link is reopened. */
const LATER_RESET = { attemptCount: 2, timeoutMs: 2000 };
/** Any byte sent during a protocol search aborts it. */
export const SEARCH_TIMEOUT_MS = 30_000;
/** K-line needs 2.5 s to open the bus, and a clone that ignores `ATTP` searches for up to 7 s. */
const KNOWN_PROTOCOL_TIMEOUT_MS = 10_000;

/** What the first connection found out, and every reconnection reuses. */
export interface LinkConfig {
  protocol: ObdProtocol;
  tunings: readonly Tuning[];
  formSelector: FormSelector;
  metrics: LinkMetrics;
}

export async function initialiseLink(
  client: Elm327Client,
  onStep: (step: InitialisationStep) => void,
): Promise<LinkConfig> {
  onStep('resetting');
  await sendInitSequence(client);
  await client.sendCommand(DEFAULT_ECU_TIMEOUT_COMMAND);

  onStep('searching');
  await contactVehicle(client, SEARCH_TIMEOUT_MS);
  const protocol = parseProtocol(await client.sendCommand('ATDPN'));
  client.setRequestGap(getRequestGapMs(protocol));

  return configureLink(client, protocol, onStep);
}

/** Reapplies `config` and resolves to it, or to a new one if it no longer yields a sample. */
export async function restoreLink(client: Elm327Client, config: LinkConfig): Promise<LinkConfig> {
  await resetAdapter(client, LATER_RESET);
  const isProtocolSet = await restoreProtocol(client, config.protocol);
  await client.sendCommand(DEFAULT_ECU_TIMEOUT_COMMAND);
  client.setRequestGap(getRequestGapMs(config.protocol));
  await contactVehicle(client, isProtocolSet ? KNOWN_PROTOCOL_TIMEOUT_MS : SEARCH_TIMEOUT_MS);
  await applyTunings(client, config.tunings, [RPM_PID]);
  if (await canPollSample(client, config.formSelector)) return config;

  await undoTunings(client, config.tunings);
  return configureLink(client, config.protocol);
}

async function configureLink(
  client: Elm327Client,
  protocol: ObdProtocol,
  onStep?: (step: InitialisationStep) => void,
): Promise<LinkConfig> {
  onStep?.('probing');
  const throttlePid = await probePids(client);

  onStep?.('measuring');
  const tunings = protocol.name === 'CAN' ? await tuneCanLink(client, throttlePid) : [];
  return { protocol, tunings, ...(await rankForms(client, protocol, throttlePid)) };
}

/** Sends the six basic init commands. */
export async function sendInitSequence(client: Elm327Client): Promise<void> {
  await resetAdapter(client, FIRST_RESET);
  await client.sendCommand('ATSP0');
}

async function resetAdapter(
  client: Elm327Client,
  { attemptCount, timeoutMs }: typeof FIRST_RESET,
): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    if (!(await client.reset(timeoutMs))) continue;
    // These only shorten responses; the parser copes if an adapter rejects them.
    for (const command of ['ATL0', 'ATS0', 'ATH0']) await client.sendCommand(command);
    return;
  }
  throw new Elm327Error({ code: 'no-response' }, `ATZ unanswered: attemptCount=${attemptCount}`);
}
