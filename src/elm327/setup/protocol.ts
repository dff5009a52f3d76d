import type { Elm327Client } from '../client/elm327-client';

export interface ObdProtocol {
  /** The ELM327's protocol number; null, like `name`, if the adapter does not report it. */
  number: number | null;
  name: 'J1850' | 'K-line' | 'CAN' | null;
}

const J1850_REQUEST_GAP_MS = 100;

/** Parses the response to `ATDPN`, in which a leading `A` marks the result of a search. */
export function parseProtocol(response: string | null): ObdProtocol {
  const number = Number(/^A?([1-9])$/.exec(response ?? '')?.[1]);
  if (Number.isNaN(number)) return { number: null, name: null };
  if (number <= 2) return { number, name: 'J1850' };
  return { number, name: number <= 5 ? 'K-line' : 'CAN' };
}

export function getRequestGapMs({ name }: ObdProtocol): number {
  return name === 'J1850' ? J1850_REQUEST_GAP_MS : 0;
}

/** Resolves to true if the adapter accepted the known protocol, and false if it will search. */
export async function restoreProtocol(
  client: Elm327Client,
  { number }: ObdProtocol,
): Promise<boolean> {
  // `ATSP` writes the adapter's EEPROM, so it is only for clones that reject `ATTP`.
  for (const command of number === null ? [] : [`ATTP${number}`, `ATSP${number}`]) {
    if ((await client.sendCommand(command)) === 'OK') return true;
  }
  await client.sendCommand('ATSP0');
  return false;
}
