import { createPidRequest, type PidRequest } from '../pid-request';
import { RPM_PID, SPEED_PID, type Pid } from '../pids';

/** A separate throttle request follows this many requests for RPM and speed. */
const REQUESTS_PER_THROTTLE_REQUEST = 10;

/** One way to ask for the three values. */
export interface RequestForm {
  /** Sent for every sample. RPM comes last, so that speed is at most one request older. */
  sampleRequests: readonly PidRequest[];
  /** Null when throttle is part of `sampleRequests`. */
  throttleRequest: PidRequest | null;
}

/** What every adapter understands: one PID in each request, and no count suffix. */
export function createPlainForm(throttlePid: Pid): RequestForm {
  return createSinglePidForm(throttlePid, { hasCountSuffix: false });
}

/** Returns the forms that may be faster than the plain one, starting with the ideal one. */
export function listFastForms(throttlePid: Pid, allowsMultiplePids: boolean): RequestForm[] {
  const singlePidForm = createSinglePidForm(throttlePid, { hasCountSuffix: true });
  if (!allowsMultiplePids) return [singlePidForm];
  const multiPidForms = [{ hasCountSuffix: true }, { hasCountSuffix: false }].flatMap((options) => [
    {
      sampleRequests: [createPidRequest([RPM_PID, SPEED_PID, throttlePid], options)],
      throttleRequest: null,
    },
    {
      sampleRequests: [createPidRequest([RPM_PID, SPEED_PID], options)],
      throttleRequest: createPidRequest([throttlePid], options),
    },
  ]);
  return [...multiPidForms, singlePidForm];
}

function createSinglePidForm(throttlePid: Pid, options: { hasCountSuffix: boolean }): RequestForm {
  return {
    sampleRequests: [SPEED_PID, RPM_PID].map((pid) => createPidRequest([pid], options)),
    throttleRequest: createPidRequest([throttlePid], options),
  };
}

/** Returns each request of the form once, throttle first. */
export function listAllRequests({ sampleRequests, throttleRequest }: RequestForm): PidRequest[] {
  return throttleRequest ? [throttleRequest, ...sampleRequests] : [...sampleRequests];
}

/** Returns the requests for one sample, with the throttle request when it is due. */
export function listSampleRequests(form: RequestForm, sampleIndex: number): readonly PidRequest[] {
  const requestIndex = sampleIndex * form.sampleRequests.length;
  const isThrottleDue = requestIndex % REQUESTS_PER_THROTTLE_REQUEST === 0;
  return isThrottleDue ? listAllRequests(form) : form.sampleRequests;
}

export function getMeanRequestsPerSample({ sampleRequests, throttleRequest }: RequestForm): number {
  const throttleShare = throttleRequest ? 1 / REQUESTS_PER_THROTTLE_REQUEST : 0;
  return sampleRequests.length * (1 + throttleShare);
}
