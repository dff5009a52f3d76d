import { BleError } from './ble-error';

/** Resolves after `delayMs`, or rejects with `cancelled` as soon as `signal` is aborted. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => {
        signal.removeEventListener('abort', cancelDelay);
        resolve();
      },
      Math.max(delayMs, 0),
    );

    function cancelDelay(): void {
      clearTimeout(timer);
      reject(new BleError('cancelled', `Delay cancelled: delayMs=${delayMs}`));
    }

    if (signal.aborted) cancelDelay();
    else signal.addEventListener('abort', cancelDelay, { once: true });
  });
}
