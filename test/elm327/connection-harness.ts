import { createAdapterSettings } from '../../dev/adapter/adapter-settings';
import { SIMULATED_ADAPTER_ID } from '../../dev/adapter/ble/nearby-devices';
import { createFakeBleCentral } from '../../dev/adapter/fake-ble-central';
import { observeBleCentral } from '../../dev/adapter/observed-ble-central';
import { observeVehicle } from '../../dev/adapter/observed-vehicle';
import { createAdapterConnection } from '../../src/elm327/adapter-connection';

/** Both values keep changing, so a late response gives a wrong sample. */
function getSignals(timeMs) {
  return { rpm: 1000 + ((timeMs / 10) % 5000), speedKmh: (timeMs / 200) % 200, throttlePct: 20 };
}

/** Starts connecting to the simulated adapter. Needs Jest's fake timers. */
export function startConnection(overrides = {}, deviceId = SIMULATED_ADAPTER_ID) {
  const settings = createAdapterSettings(overrides);
  const vehicle = observeVehicle(getSignals);
  const harness = {
    settings,
    bleCentral: observeBleCentral(createFakeBleCentral(settings, vehicle.model), (data) =>
      harness.commands.push(data.replace(/\r$/, '')),
    ),
    commands: [],
    status: null,
    statuses: [],
    samples: [],
    wrongSamples: [],
    onSample() {},
    async runFault(name, durationMs) {
      settings.faults[name] = true;
      await jest.advanceTimersByTimeAsync(durationMs);
      settings.faults[name] = false;
    },
    /** Resolves to the number of samples in the next `durationMs`. */
    async countSamples(durationMs) {
      const sampleCount = harness.samples.length;
      await jest.advanceTimersByTimeAsync(durationMs);
      return harness.samples.length - sampleCount;
    },
    /** Resolves to the commands sent in the next `durationMs`. */
    async recordCommands(durationMs) {
      const commandCount = harness.commands.length;
      await jest.advanceTimersByTimeAsync(durationMs);
      return harness.commands.slice(commandCount);
    },
    listPolledCommands: async () => [...new Set(await harness.recordCommands(3000))].sort(),
  };
  const connection = createAdapterConnection({
    bleCentral: harness.bleCentral,
    onStatus(status) {
      harness.status = status;
      harness.statuses.push(status);
    },
    onSample(sample) {
      harness.samples.push(sample);
      if (!vehicle.isCorrectSample(sample)) harness.wrongSamples.push(sample);
      harness.onSample();
    },
  });
  connection.connect(deviceId);
  return Object.assign(harness, { connection });
}

/** Resolves once the connection is `ready` or `failed`. */
export async function openConnection(overrides = {}, deviceId = SIMULATED_ADAPTER_ID) {
  const harness = startConnection(overrides, deviceId);
  while (!['ready', 'failed'].includes(harness.status.phase)) {
    await jest.advanceTimersByTimeAsync(100);
  }
  return harness;
}

export function installFakeTimers() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
}
