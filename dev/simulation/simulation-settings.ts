import type { MotionAvailability } from '../../src/state/platform/motion-sensor';
import { createAdapterSettings, type AdapterSettings } from '../adapter/adapter-settings';
import { createPurchaseSettings, type PurchaseSettings } from '../purchases/purchase-settings';

export const CAR_BEHAVIOURS = ['drive-cycle', 'learning-drive', 'parked', 'fixed'] as const;

export interface CarSettings {
  behaviour: (typeof CAR_BEHAVIOURS)[number];
  /** The three signals apply while `behaviour` is `fixed`. */
  speedKmh: number;
  rpm: number;
  throttlePct: number;
}

export interface MotionSettings {
  availability: MotionAvailability;
  /** Lean of an upright phone's top edge away from the driver. */
  tiltDeg: number;
}

/** Plain data that every fake reads at each use, so an assignment takes effect at once. */
export interface SimulationSettings {
  adapter: AdapterSettings;
  car: CarSettings;
  motion: MotionSettings;
  /** Applies while `store.kind` is `scripted`. */
  purchase: PurchaseSettings;
  /** Read once, at launch. */
  store: { kind: 'server' | 'scripted'; url: string };
  database: { failsToOpen: boolean };
}

export type SimulationChanges = {
  [Group in keyof SimulationSettings]?: Partial<SimulationSettings[Group]>;
};

export function createSimulationSettings(changes: SimulationChanges = {}): SimulationSettings {
  return {
    adapter: createAdapterSettings(changes.adapter),
    car: { behaviour: 'drive-cycle', speedKmh: 60, rpm: 3078, throttlePct: 20, ...changes.car },
    motion: { availability: 'available', tiltDeg: 0, ...changes.motion },
    purchase: createPurchaseSettings(changes.purchase),
    store: { kind: 'server', url: 'http://127.0.0.1:8787', ...changes.store },
    database: { failsToOpen: false, ...changes.database },
  };
}
