import { BleError } from '../../ble/ble-error';
import { waitForDelay } from '../../ble/delay';
import type { InitialisationStep } from '../connection-status';
import { hasElm327ErrorCode } from '../elm327-error';
import { initialiseLink, restoreLink, type LinkConfig } from '../setup/initialisation';
import type { AdapterLink } from './adapter-link';

const FIRST_CONNECTION_ATTEMPT_COUNT = 3;
const RECONNECTION_INTERVAL_MS = 2000;

/** Starting the engine can drop the link, or restart or silence the adapter, during an attempt. */
export async function connectFirstTime(
  link: AdapterLink,
  onStep: (step: InitialisationStep) => void,
): Promise<LinkConfig> {
  for (let attemptNumber = 1; ; attemptNumber++) {
    let hasAnswered = false;
    try {
      return await initialiseLink(await link.openClient(), (step) => {
        hasAnswered = step !== 'resetting';
        onStep(step);
      });
    } catch (error) {
      const isInterruption =
        (error instanceof BleError && error.code === 'disconnected') ||
        hasElm327ErrorCode(error, 'adapter-reset') ||
        (hasElm327ErrorCode(error, 'no-response') && hasAnswered);
      if (!isInterruption || attemptNumber === FIRST_CONNECTION_ATTEMPT_COUNT) throw error;
    }
  }
}

/** Makes one attempt at a time until one succeeds. Only `signal` makes it give up. */
export async function reconnectLink(
  link: AdapterLink,
  config: LinkConfig,
  signal: AbortSignal,
  onAttemptFailure: (error: unknown) => void,
): Promise<LinkConfig> {
  for (;;) {
    const nextAttemptMs = performance.now() + RECONNECTION_INTERVAL_MS;
    try {
      return await restoreLink(await link.openClient(), config);
    } catch (error) {
      onAttemptFailure(error);
      // The BLE link can be dead before the system reports it, so a silent one is not reused.
      if (hasElm327ErrorCode(error, 'no-response')) await link.close();
    }
    await waitForDelay(nextAttemptMs - performance.now(), signal);
  }
}
