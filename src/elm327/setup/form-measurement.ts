import { median, range, sort } from 'd3-array';

import type { Elm327Client, ReadError } from '../client/elm327-client';
import type { LinkMetrics } from '../connection-status';
import { Elm327Error } from '../elm327-error';
import type { Pid } from '../pids';
import { createFormSelector, type FormSelector } from '../polling/form-selector';
import {
  createPlainForm,
  getMeanRequestsPerSample,
  listAllRequests,
  listFastForms,
  type RequestForm,
} from '../polling/request-form';
import { getRequestGapMs, type ObdProtocol } from './protocol';
import { tryRequest } from './retries';

const TIMED_REQUEST_COUNT = 3;

/** Shift scoring uses throttle, so a form that reads it for every sample may be a little slower. */
const FRESH_THROTTLE_WEIGHT = 1.2;

interface MeasuredForm {
  form: RequestForm;
  error: null;
  metrics: LinkMetrics;
}

type Measurement = MeasuredForm | { form: RequestForm; error: ReadError };

/** Times every request form that the protocol allows, and ranks those that were answered. */
export async function rankForms(
  client: Elm327Client,
  protocol: ObdProtocol,
  throttlePid: Pid,
): Promise<{ formSelector: FormSelector; metrics: LinkMetrics }> {
  const mayBeCan = protocol.name === 'CAN' || protocol.name === null;
  const plainForm = createPlainForm(throttlePid);
  const measurements: Measurement[] = [];
  for (const form of [...listFastForms(throttlePid, mayBeCan), plainForm]) {
    measurements.push(await measureForm(client, protocol, form));
  }

  const answered = measurements.filter((measurement) => measurement.error === null);
  const ranking = sort(answered, (measuredForm) => -getScore(measuredForm));
  if (!ranking[0]) {
    const errors = measurements.map(({ error }) => error).join();
    throw new Elm327Error({ code: 'no-response' }, `Every request form failed: errors=${errors}`);
  }

  const forms = ranking.map(({ form }) => form);
  // The ideal form may have met a passing fault, so polling retries it unless each try costs 1 s.
  const [ideal] = measurements;
  if (ideal?.error && ideal.error !== 'timeout') forms.unshift(ideal.form);
  return { formSelector: createFormSelector(forms, plainForm), metrics: ranking[0].metrics };
}

async function measureForm(
  client: Elm327Client,
  protocol: ObdProtocol,
  form: RequestForm,
): Promise<Measurement> {
  const repeatedRequests = range(TIMED_REQUEST_COUNT).flatMap(() => listAllRequests(form));
  const latenciesMs: number[] = [];
  for (const request of repeatedRequests.slice(0, TIMED_REQUEST_COUNT)) {
    const result = await tryRequest(client, request);
    if (result.error !== null) return { form, error: result.error };
    latenciesMs.push(result.reading.latencyMs);
  }
  const latencyMs = median(latenciesMs) ?? 0;
  const sampleIntervalMs = (latencyMs + getRequestGapMs(protocol)) * getMeanRequestsPerSample(form);
  const rpmReadingsPerSecond = 1000 / sampleIntervalMs;
  return {
    form,
    error: null,
    metrics: { protocolName: protocol.name, latencyMs, rpmReadingsPerSecond },
  };
}

function getScore({ form, metrics }: MeasuredForm): number {
  return metrics.rpmReadingsPerSecond * (form.throttleRequest ? 1 : FRESH_THROTTLE_WEIGHT);
}
