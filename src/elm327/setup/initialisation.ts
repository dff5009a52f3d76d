import type { Elm327Client } from '../client/elm327-client';
import type { InitialisationStep, LinkMetrics } from '../connection-status';
import { Elm327Error } from '../elm327-error';
import { RPM_PID, type Pid } from '../pids';
import { createFormSelector, type FormSelector } from '../polling/form-selector';
import { createPlainForm, listCandidateForms } from '../polling/request-form';
import { measureForms } from './form-measurement';
import { applyTunings, DEFAULT_ECU_TIMEOUT_COMMAND, tuneCanLink, type Tuning } from './link-tuning';
import { contactVehicle, probePids } from './pid-probe';
import { getRequestGapMs, parseProtocol, restoreProtocol, type ObdProtocol } from './protocol';

/** At 3 s each, these outlast the system's pairing dialog, which closes after 30 s. */
const FIRST_RESET_ATTEMPT_COUNT = 10;
const LATER_RESET_ATTEMPT_COUNT = 2;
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
  await resetAdapter(client, FIRST_RESET_ATTEMPT_COUNT);
  await client.sendCommand('ATSP0');
  await client.sendCommand(DEFAULT_ECU_TIMEOUT_COMMAND);

  onStep('searching');
  await contactVehicle(client, SEARCH_TIMEOUT_MS);
  const protocol = parseProtocol(await client.sendCommand('ATDPN'));
  client.setRequestGap(getRequestGapMs(protocol));

  onStep('probing');
  const throttlePid = await probePids(client);

  onStep('measuring');
  const tunings = protocol.name === 'CAN' ? await tuneCanLink(client, throttlePid) : [];
  return { protocol, tunings, ...(await selectForms(client, protocol, throttlePid)) };
}

/** Brings the adapter back to the state in which `initialiseLink` left it. */
export async function restoreLink(client: Elm327Client, config: LinkConfig): Promise<void> {
  await resetAdapter(client, LATER_RESET_ATTEMPT_COUNT);
  const isProtocolSet = await restoreProtocol(client, config.protocol);
  await client.sendCommand(DEFAULT_ECU_TIMEOUT_COMMAND);
  client.setRequestGap(getRequestGapMs(config.protocol));
  await contactVehicle(client, isProtocolSet ? KNOWN_PROTOCOL_TIMEOUT_MS : SEARCH_TIMEOUT_MS);
  await applyTunings(client, config.tunings, [RPM_PID]);
}

async function resetAdapter(client: Elm327Client, attemptCount: number): Promise<void> {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    if (!(await client.reset())) continue;
    // These only shorten responses; the parser copes if an adapter rejects them.
    for (const command of ['ATL0', 'ATS0', 'ATH0']) await client.sendCommand(command);
    return;
  }
  throw new Elm327Error({ code: 'no-response' }, `ATZ unanswered: attemptCount=${attemptCount}`);
}

async function selectForms(
  client: Elm327Client,
  protocol: ObdProtocol,
  throttlePid: Pid,
): Promise<Pick<LinkConfig, 'formSelector' | 'metrics'>> {
  const mayBeCan = protocol.name === 'CAN' || protocol.name === null;
  const plainForm = createPlainForm(throttlePid);
  const candidateForms = [...listCandidateForms(throttlePid, mayBeCan), plainForm];
  const measuredForms = await measureForms(client, candidateForms, getRequestGapMs(protocol));
  if (!measuredForms[0]) {
    const message = `No request form was answered: formCount=${candidateForms.length}`;
    throw new Elm327Error({ code: 'no-response' }, message);
  }
  const { latencyMs, rpmReadingsPerSecond } = measuredForms[0];
  const rankedForms = measuredForms.map(({ form }) => form);
  return {
    formSelector: createFormSelector(rankedForms, plainForm),
    metrics: { protocolName: protocol.name, latencyMs, rpmReadingsPerSecond },
  };
}
