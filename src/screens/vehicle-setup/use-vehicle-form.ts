import { toNestErrors } from '@hookform/resolvers';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { parseVehicleForm } from '../../domain/vehicle/form/parse-vehicle-form';
import { createVehicleForm, type VehicleForm } from '../../domain/vehicle/form/vehicle-form';
import type { VehicleValues } from '../../domain/vehicle/vehicle';
import { useAppState, useVehicles } from '../../state/app-state-context';
import { showToast, trySave } from '../../ui/toast';

interface VehicleFormHandle {
  form: UseFormReturn<VehicleForm, unknown, VehicleValues>;
  /** Resolves to the vehicle's id, or to null if the form is invalid or the write failed. */
  saveVehicle: () => Promise<string | null>;
}

export function useVehicleForm(initialVehicleId: string | undefined): VehicleFormHandle {
  const vehicleStore = useAppState().vehicles;
  const vehicles = useVehicles();
  const [vehicleId, setVehicleId] = useState(initialVehicleId);
  const vehicle = vehicles.find(({ id }) => id === vehicleId);

  const form = useForm<VehicleForm, unknown, VehicleValues>({
    // The form follows the stored vehicle, which a learning drive changes while the form is open.
    values: useMemo(() => createVehicleForm(vehicle, vehicles), [vehicle, vehicles]),
    mode: 'onTouched',
    resolver(texts, _context, options) {
      const { values, errors } = parseVehicleForm(texts, vehicle);
      const fieldErrors = Object.entries(errors).map(([path, message]) => [
        path,
        { type: 'validate', message },
      ]);
      if (fieldErrors.length === 0) return { values, errors: {} };
      return { values: {}, errors: toNestErrors(Object.fromEntries(fieldErrors), options) };
    },
  });

  async function saveVehicle(): Promise<string | null> {
    let savedId: string | null = null;
    await form.handleSubmit(
      (values) =>
        trySave(() => {
          if (vehicle) vehicleStore.update(vehicle.id, values);
          savedId = vehicle?.id ?? vehicleStore.add(values);
          setVehicleId(savedId);
        }),
      () => showToast('error', 'Not saved yet. Check the fields marked in red.'),
    )();
    return savedId;
  }

  return { form, saveVehicle };
}
