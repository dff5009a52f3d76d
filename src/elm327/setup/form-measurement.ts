import { median } from 'd3-array';

import type { Elm327Client } from '../client/elm327-client';
import type { PidRequest } from '../pid-request';
import { RPM_PID } from '../pids';
import { POLLING_TIMEOUT_MS } from '../polling/poller';
import {
  getMeanRequestsPerSample,
  listAllRequests,
  type RequestForm,
} from '../polling/request-form';
import { readWithRetries } from './read-with-retries';

const TIMED_REQUEST_COUNT = 3;

/** Shift scoring uses throttle, so a form that reads it for every sample may be a little slower. */
const FRESH_THROTTLE_WEIGHT = 1.2;

export interface MeasuredForm {
  form: RequestForm;
  latencyMs: number;
  rpmReadingsPerSecond: number;
}

/**
 * Resolves to the median round trip of `requests`, or null if one of them fails twice. A plain
 * request comes between the two attempts, and waits out any fault that affects every request.
 */
export async function measureLatency(
  client: Elm327Client,
  requests: readonly PidRequest[],
): Promise<number | null> {
  const latenciesMs: number[] = [];
  for (const request of requests) {
    let result = await client.readPids(request, POLLING_TIMEOUT_MS);
    if (result.error !== null) {
      await readWithRetries(client, RPM_PID);
      result = await client.readPids(request, POLLING_TIMEOUT_MS);
    }
    if (result.error !== null) return null;
    latenciesMs.push(result.reading.latencyMs);
  }
  return median(latenciesMs) ?? null;
}

/** Resolves to the forms that were answered completely, best first. */
export async function measureForms(
  client: Elm327Client,
  forms: readonly RequestForm[],
  requestGapMs: number,
): Promise<MeasuredForm[]> {
  const measuredForms: MeasuredForm[] = [];
  for (const form of forms) {
    const repeatedRequests = Array.from({ length: TIMED_REQUEST_COUNT }, () =>
      listAllRequests(form),
    );
    const requests = repeatedRequests.flat().slice(0, TIMED_REQUEST_COUNT);
    const latencyMs = await measureLatency(client, requests);
    if (latencyMs === null) continue;
    const sampleIntervalMs = (latencyMs + requestGapMs) * getMeanRequestsPerSample(form);
    measuredForms.push({ form, latencyMs, rpmReadingsPerSecond: 1000 / sampleIntervalMs });
  }
  return measuredForms.sort((first, second) => getScore(second) - getScore(first));
}

function getScore({ form, rpmReadingsPerSecond }: MeasuredForm): number {
  return rpmReadingsPerSecond * (form.throttleRequest ? 1 : FRESH_THROTTLE_WEIGHT);
}
