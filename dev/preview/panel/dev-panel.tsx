import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { useSnapshot } from 'valtio';

import {
  INTERMITTENT_FAULTS,
  OUTAGE_FAULTS,
  TRAIT_FAULTS,
  type FaultName,
} from '../../adapter/adapter-faults';
import { PROFILE_NAMES } from '../../adapter/adapter-profiles';
import { SCRIPTED_OUTCOMES } from '../../purchases/purchase-settings';
import {
  CAR_BEHAVIOURS,
  type SimulationChanges,
  type SimulationSettings,
} from '../../simulation/simulation-settings';
import { CheckboxControl, NumberControl, SelectControl } from './panel-controls';

const FAULT_TABLES = {
  Outages: OUTAGE_FAULTS,
  'Intermittent faults': INTERMITTENT_FAULTS,
  'Adapter and car traits': TRAIT_FAULTS,
};

/** Renders the panel in a React root of its own, outside the app. */
export function mountDevPanel(simulation: SimulationSettings): void {
  const container = document.body.appendChild(document.createElement('div'));
  container.id = 'dev-panel';
  createRoot(container).render(<DevPanel simulation={simulation} />);
}

function DevPanel({ simulation }: { simulation: SimulationSettings }): ReactElement {
  const { adapter, car, motion, purchase, store } = useSnapshot(simulation, { sync: true });

  function updateGroup<Group extends keyof SimulationSettings>(
    group: Group,
    changes: SimulationChanges[Group],
  ): void {
    Object.assign(simulation[group], changes);
  }

  return (
    <details>
      <summary>Dev panel</summary>
      <fieldset>
        <legend>Car</legend>
        <SelectControl
          label="Behaviour"
          options={CAR_BEHAVIOURS}
          value={car.behaviour}
          onChange={(behaviour) => updateGroup('car', { behaviour })}
        />
        <NumberControl
          label="Fixed speed (km/h)"
          step={5}
          value={car.speedKmh}
          onChange={(value) => updateGroup('car', { behaviour: 'fixed', speedKmh: value ?? 0 })}
        />
        <NumberControl
          label="Fixed RPM"
          step={50}
          value={car.rpm}
          onChange={(value) => updateGroup('car', { behaviour: 'fixed', rpm: value ?? 0 })}
        />
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <SelectControl
          label="Bluetooth"
          options={['available', 'permission-denied', 'powered-off', 'location-off', 'unsupported']}
          value={adapter.availability}
          onChange={(availability) => updateGroup('adapter', { availability })}
        />
        <SelectControl
          label="Motion sensor"
          options={['available', 'missing', 'denied']}
          value={motion.availability}
          onChange={(availability) => updateGroup('motion', { availability })}
        />
        <NumberControl
          label="Tilt (degrees)"
          step={5}
          value={motion.tiltDeg}
          onChange={(value) => updateGroup('motion', { tiltDeg: value ?? 0 })}
        />
      </fieldset>
      <fieldset>
        <legend>Purchases</legend>
        <SelectControl
          label="Store (reloads)"
          options={['server', 'scripted']}
          value={store.kind}
          onChange={(kind) => updateGroup('store', { kind })}
        />
        <SelectControl
          label="Scripted outcome"
          options={SCRIPTED_OUTCOMES}
          value={purchase.outcome}
          onChange={(outcome) => updateGroup('purchase', { outcome })}
        />
      </fieldset>
      <fieldset>
        <legend>Adapter</legend>
        <SelectControl
          label="Profile"
          options={PROFILE_NAMES}
          value={adapter.profileName}
          onChange={(profileName) => updateGroup('adapter', { profileName })}
        />
        <NumberControl
          label="Response delay (ms)"
          step={10}
          value={adapter.responseDelayMs}
          onChange={(responseDelayMs) => updateGroup('adapter', { responseDelayMs })}
        />
        <CheckboxControl
          label="In range"
          hint="When off, a scan finds nothing"
          value={adapter.isAdvertising}
          onChange={(isAdvertising) => updateGroup('adapter', { isAdvertising })}
        />
      </fieldset>
      {Object.entries(FAULT_TABLES).map(([title, table]) => (
        <fieldset key={title}>
          <legend>{title}</legend>
          {Object.entries(table).map(([name, description]) => (
            <CheckboxControl
              key={name}
              label={name}
              hint={description}
              value={adapter.faults[name as FaultName] ?? false}
              onChange={(isOn) => Object.assign(simulation.adapter.faults, { [name]: isOn })}
            />
          ))}
        </fieldset>
      ))}
    </details>
  );
}
