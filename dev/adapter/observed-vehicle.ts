import type { LiveSample } from '../../src/domain/sampling/live-sample';
import type { VehicleModel, VehicleSignals } from '../vehicle/vehicle-model';

const RPM_RESOLUTION = 0.25;
const TIME_RESOLUTION_MS = 1;

interface ObservedVehicle {
  model: VehicleModel;
  /** True if RPM and time are from the latest request, and speed is at most one request older. */
  isCorrectSample(sample: LiveSample): boolean;
}

/** Wraps a vehicle to compare each sample with what the simulator read from it. */
export function observeVehicle(vehicleModel: VehicleModel): ObservedVehicle {
  let latestTimeMs = NaN;
  let latest: VehicleSignals | null = null;
  let previous: VehicleSignals | null = null;

  return {
    model(timeMs) {
      latestTimeMs = timeMs;
      previous = latest;
      latest = vehicleModel(timeMs);
      return latest;
    },
    isCorrectSample: ({ t, rpm, reportedSpeedKmh }) =>
      latest !== null &&
      Math.abs(t - latestTimeMs) <= TIME_RESOLUTION_MS &&
      Math.abs(rpm - latest.rpm) <= RPM_RESOLUTION &&
      [latest, previous].some(
        (signals) => signals && Math.round(signals.speedKmh) === reportedSpeedKmh,
      ),
  };
}
