import type { Elm327Client, ReadError } from '../client/elm327-client';
import { Elm327Error } from '../elm327-error';
import { createPidRequest } from '../pid-request';
import { PEDAL_PID, RPM_PID, SPEED_PID, THROTTLE_PID, type Pid } from '../pids';
import { canReadPid, readWithRetries, tryRequest } from './retries';

/** Sends the first OBD request after a reset, at which the adapter opens the vehicle's bus. */
export async function contactVehicle(client: Elm327Client, timeoutMs: number): Promise<void> {
  const { error } = await readWithRetries(client, RPM_PID, timeoutMs);
  if (error === null) return;
  if (error === 'unable-to-connect' || error === 'bus-error') throw createIgnitionOffError(error);
  await confirmPid(client, RPM_PID, SPEED_PID);
}

/** Checks speed and throttle, and resolves to the PID that will supply throttle. */
export async function probePids(client: Elm327Client): Promise<Pid> {
  if (!(await canReadPid(client, SPEED_PID))) await confirmPid(client, SPEED_PID, RPM_PID);

  // Many cars lack the pedal PID, so it gets the long retries only if it is the last chance.
  if ((await tryRequest(client, createPidRequest([PEDAL_PID]))).error === null) return PEDAL_PID;
  if (await canReadPid(client, THROTTLE_PID)) return THROTTLE_PID;
  if (await canReadPid(client, PEDAL_PID)) return PEDAL_PID;
  await confirmPid(client, THROTTLE_PID, RPM_PID);
  return THROTTLE_PID;
}

/**
 * Finds out why `pid` could not be read. It is unsupported only if it fails again just after
 * `controlPid` was answered; if that fails too, the vehicle is off.
 */
async function confirmPid(client: Elm327Client, pid: Pid, controlPid: Pid): Promise<void> {
  const control = await readWithRetries(client, controlPid);
  if (control.error !== null) throw createIgnitionOffError(control.error);
  const { error } = await client.readPids(createPidRequest([pid]));
  if (error === null) return;
  const message = `PID is unsupported: pid=${pid.code}, error=${error}`;
  throw new Elm327Error({ code: 'unsupported-pid', pid }, message);
}

function createIgnitionOffError(error: ReadError): Elm327Error {
  return new Elm327Error({ code: 'ignition-off' }, `No ECU answers: error=${error}`);
}
