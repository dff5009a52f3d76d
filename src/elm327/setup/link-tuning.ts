import type { Elm327Client } from '../client/elm327-client';
import { RPM_PID, SPEED_PID, type Pid } from '../pids';
import { canReadPid, readWithRetries } from './retries';

/** `ATST` counts in units of 4 ms. This is the datasheet's default, which not every clone has. */
export const DEFAULT_ECU_TIMEOUT_COMMAND = 'ATST32';

/** An optional adapter setting that makes requests faster. */
export interface Tuning {
  command: string;
  undoCommand: string;
}

/** 100 ms, twice the time in which an ECU on CAN must answer. */
const SHORT_ECU_TIMEOUT: Tuning = { command: 'ATST19', undoCommand: DEFAULT_ECU_TIMEOUT_COMMAND };

/** Applies each CAN setting with which all three values can still be read, and returns those. */
export async function tuneCanLink(client: Elm327Client, throttlePid: Pid): Promise<Tuning[]> {
  const engineAddress = await readEngineAddress(client, throttlePid);
  const candidates = [SHORT_ECU_TIMEOUT];
  if (engineAddress) candidates.push(createPhysicalAddressing(engineAddress));

  const tunings: Tuning[] = [];
  for (const tuning of candidates) {
    if (await applyTunings(client, [tuning], [RPM_PID, SPEED_PID, throttlePid])) {
      tunings.push(tuning);
    }
  }
  return tunings;
}

/** Resolves to whether `tunings` are in effect. They are undone if one of `pids` cannot be read. */
export async function applyTunings(
  client: Elm327Client,
  tunings: readonly Tuning[],
  pids: readonly Pid[],
): Promise<boolean> {
  for (const { command } of tunings) {
    if ((await client.sendCommand(command)) !== 'OK') return false;
  }
  for (const pid of pids) {
    if (await canReadPid(client, pid)) continue;
    await undoTunings(client, tunings);
    return false;
  }
  return true;
}

export async function undoTunings(client: Elm327Client, tunings: readonly Tuning[]): Promise<void> {
  for (const { undoCommand } of tunings) await client.sendCommand(undoCommand);
}

/** Other ECUs report RPM and speed too, so the engine is the lowest address that has throttle. */
async function readEngineAddress(client: Elm327Client, throttlePid: Pid): Promise<string | null> {
  if ((await client.sendCommand('ATH1')) !== 'OK') return null;
  const result = await readWithRetries(client, throttlePid);
  await client.sendCommand('ATH0');
  return result.error === null ? (result.addresses.sort()[0] ?? null) : null;
}

/** 7E8 listens at 7E0, and 18DAF1xx at 18DAxxF1, of which `ATSH` takes the last three bytes. */
function createPhysicalAddressing(responseAddress: string): Tuning {
  if (responseAddress.length > 3) {
    return { command: `ATSHDA${responseAddress.slice(-2)}F1`, undoCommand: 'ATSHDB33F1' };
  }
  const requestAddress = (parseInt(responseAddress, 16) - 8).toString(16).toUpperCase();
  return { command: `ATSH${requestAddress}`, undoCommand: 'ATSH7DF' };
}
