import type { LiveSample } from '../../domain/sampling/live-sample';
import { createSampleAssembler } from '../../domain/sampling/sample-assembler';
import type { Elm327Client } from '../client/elm327-client';
import { createFailureCounter } from '../client/failure-counter';
import type { FormSelector } from './form-selector';
import { listAllRequests, listSampleRequests } from './request-form';

interface Poller {
  /** Makes one attempt at a sample, and resolves to null if it fails. */
  pollSample(): Promise<LiveSample | null>;
  /** True once the failures since the last valid sample have reached their limit. */
  hasFailed(): boolean;
}

export function createPoller(client: Elm327Client, formSelector: FormSelector): Poller {
  const assembler = createSampleAssembler();
  const failureCounter = createFailureCounter();
  let hasThrottle = false;
  let attemptIndex = 0;

  return {
    async pollSample() {
      const form = formSelector.selectForm(failureCounter.getCount());
      // Only the first sample needs throttle, so a failed throttle request waits for its next turn.
      const requests = hasThrottle ? listSampleRequests(form, attemptIndex) : listAllRequests(form);
      attemptIndex += 1;
      let sample: LiveSample | null = null;

      for (const request of requests) {
        const result = await client.readPids(request);
        if (result.error !== null) {
          formSelector.recordFailure(form);
          failureCounter.addFailure();
          return null;
        }
        sample = assembler.addReading(result.reading) ?? sample;
      }

      formSelector.recordSuccess(form);
      failureCounter.reset();
      hasThrottle = true;
      return sample;
    },
    hasFailed: failureCounter.isLimitReached,
  };
}

/** Polls until the first valid sample, which it discards, or until the failure limit. */
export async function canPollSample(
  client: Elm327Client,
  formSelector: FormSelector,
): Promise<boolean> {
  const poller = createPoller(client, formSelector);
  while (!poller.hasFailed()) {
    if (await poller.pollSample()) return true;
  }
  return false;
}
