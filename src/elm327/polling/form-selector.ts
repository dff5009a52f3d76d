import type { RequestForm } from './request-form';

const FAILURE_COUNT_FOR_PLAIN_FORM = 2;
const FAILURE_COUNT_FOR_SUSPENSION = 3;
const FIRST_SUSPENSION_MS = 1000;
const MAX_SUSPENSION_MS = 30_000;

export interface FormSelector {
  /** `failureCount` is the number of failed attempts since the last sample. */
  selectForm(failureCount: number): RequestForm;
  recordSuccess(form: RequestForm): void;
  recordFailure(form: RequestForm): void;
}

/**
 * Selects the first of `rankedForms` that is not suspended.
 *
 * After two failures in a row the plain form takes over until it yields a sample, so a fault that
 * affects every request is not blamed on a fast form. A form that fails again after that is
 * suspended, and tried once whenever the suspension ends; each failed try doubles the suspension.
 */
export function createFormSelector(
  rankedForms: readonly RequestForm[],
  plainForm: RequestForm,
): FormSelector {
  const failingForms = new Map<RequestForm, { failureCount: number; retryAtMs: number }>();

  function isSuspended(form: RequestForm): boolean {
    const failure = failingForms.get(form);
    return failure !== undefined && performance.now() < failure.retryAtMs;
  }

  return {
    selectForm(failureCount) {
      if (failureCount >= FAILURE_COUNT_FOR_PLAIN_FORM) return plainForm;
      return rankedForms.find((form) => !isSuspended(form)) ?? plainForm;
    },
    recordSuccess(form) {
      failingForms.delete(form);
    },
    recordFailure(form) {
      const failureCount = (failingForms.get(form)?.failureCount ?? 0) + 1;
      const retryAtMs = performance.now() + getSuspensionMs(failureCount);
      failingForms.set(form, { failureCount, retryAtMs });
    },
  };
}

function getSuspensionMs(failureCount: number): number {
  const retryCount = failureCount - FAILURE_COUNT_FOR_SUSPENSION;
  return retryCount < 0 ? 0 : Math.min(FIRST_SUSPENSION_MS * 2 ** retryCount, MAX_SUSPENSION_MS);
}
