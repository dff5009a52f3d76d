import { proxy, ref } from 'valtio/vanilla';

import { applyCorrection } from '../../domain/learning/correction/apply-correction';
import {
  measureGears,
  mergeMeasurements,
} from '../../domain/learning/correction/drive-measurement';
import type {
  RatioCorrection,
  RatioMeasurement,
} from '../../domain/learning/correction/ratio-correction';
import { createRatioMeter } from '../../domain/learning/measurement/ratio-meter';
import { getRatioTable } from '../../domain/learning/ratio-table';
import type { LiveSample } from '../../domain/sampling/live-sample';
import type { Vehicle } from '../../domain/vehicle/vehicle';
import type { AppDatabase } from '../../storage/database';
import {
  selectRatioMeasurements,
  upsertRatioMeasurement,
} from '../../storage/ratio-measurement-queries';
import type { VehicleStore } from '../vehicle-store';

const SAVE_INTERVAL_MS = 60_000;
const NO_MEASUREMENT: RatioMeasurement = { measuredRatios: [], dismissedRatios: [] };

/** Measures one drive. No method throws, so a failed write never interrupts Drive. */
interface RatioRecorder {
  /** Also saves once a minute, so a killed app loses little. */
  addSample(sample: LiveSample): void;
  save(): void;
}

export interface RatioCorrectionStore {
  /** The measurements by vehicle id. */
  state: Record<string, RatioMeasurement>;
  createRecorder(vehicle: Vehicle): RatioRecorder;
  /** Throws if the write fails. */
  accept(vehicle: Vehicle, correction: RatioCorrection): void;
  /** Throws if the write fails. */
  dismiss(vehicle: Vehicle, correction: RatioCorrection): void;
}

export function createRatioCorrectionStore(
  database: AppDatabase,
  vehicles: VehicleStore,
): RatioCorrectionStore {
  const state = proxy(selectRatioMeasurements(database));

  function updateMeasurement(vehicleId: string, changes: Partial<RatioMeasurement>): void {
    const measurement = { ...NO_MEASUREMENT, ...state[vehicleId], ...changes };
    upsertRatioMeasurement(database, vehicleId, measurement);
    state[vehicleId] = ref(measurement);
  }

  function createRecorder(vehicle: Vehicle): RatioRecorder {
    const meter = createRatioMeter();
    let savedAtMs = -Infinity;

    function save(): void {
      const latest = measureGears(meter.clusters, getRatioTable(vehicle));
      if (latest.length === 0) return;
      const earlier = state[vehicle.id]?.measuredRatios ?? [];
      try {
        updateMeasurement(vehicle.id, { measuredRatios: mergeMeasurements(earlier, latest) });
      } catch {
        // The driver entered none of this, and the next save or drive measures it again.
      }
    }

    return {
      addSample(sample) {
        if (!meter.addSample(sample) || sample.t - savedAtMs < SAVE_INTERVAL_MS) return;
        savedAtMs = sample.t;
        save();
      },
      save,
    };
  }

  return {
    state,
    createRecorder,
    accept(vehicle, correction) {
      vehicles.update(vehicle.id, applyCorrection(vehicle, correction, new Date().toISOString()));
    },
    dismiss(vehicle, { changes }) {
      const dismissedRatios = changes.map(({ gear, rpmPerKmh }) => ({ gear, rpmPerKmh }));
      updateMeasurement(vehicle.id, { dismissedRatios });
    },
  };
}
