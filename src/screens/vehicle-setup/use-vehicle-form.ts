import { toNestErrors } from '@hookform/resolvers';
import { useMemo, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { parseVehicleForm } from '../../domain/vehicle/form/parse-vehicle-form';
import {
  createVehicleForm,
  formatLearnedRatio,
  type VehicleForm,
} from '../../domain/vehicle/form/vehicle-form';
import {
  getGearRatios,
  hasGearRatio,
  type SetupMethod,
  type VehicleValues,
} from '../../domain/vehicle/vehicle';
import { useAppState, useSettings, useVehicles } from '../../state/app-state-context';
import { showToast, trySave } from '../../ui/toast';
import { useExclusiveAction } from '../../ui/use-exclusive-action';

const REPLACE_CONFIRMATION = {
  title: 'Replace the learned ratios?',
  message: 'This vehicle will use only the ratios that you have entered.',
  confirmLabel: 'Replace',
  cancelLabel: 'Cancel',
};

interface VehicleFormHandle {
  form: UseFormReturn<VehicleForm, unknown, VehicleValues>;
  selectMethod: (method: SetupMethod) => void;
  /** Calls `onSaved` once the form is valid and stored; otherwise tells the user why it is not. */
  saveVehicle: (onSaved: (vehicleId: string) => void) => void;
}

export function useVehicleForm(initialVehicleId: string | undefined): VehicleFormHandle {
  const { systemUi, vehicles: vehicleStore } = useAppState();
  const vehicles = useVehicles();
  const { speedUnit } = useSettings();
  const runExclusively = useExclusiveAction();
  const [vehicleId, setVehicleId] = useState(initialVehicleId);
  const vehicle = vehicles.find(({ id }) => id === vehicleId);

  const form = useForm<VehicleForm, unknown, VehicleValues>({
    // The form follows the stored vehicle, which a learning drive changes while the form is open.
    values: useMemo(
      () => createVehicleForm(vehicle, vehicles, speedUnit),
      [speedUnit, vehicle, vehicles],
    ),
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

  function selectMethod(method: SetupMethod): void {
    // The Learned table starts from the entered ratios, unless it has learned ones of its own.
    if (method === 'learned' && vehicle?.method !== 'learned') {
      for (const { gear, rpmPerKmh } of getGearRatios(parseVehicleForm(form.getValues()).values)) {
        form.setValue(`gears.${gear - 1}.learnedRatio`, formatLearnedRatio(rpmPerKmh, speedUnit));
      }
    }
    form.setValue('method', method, { shouldDirty: true });
  }

  async function writeVehicle(values: VehicleValues, onSaved: (id: string) => void): Promise<void> {
    const hasLearnedRatios = vehicle?.method === 'learned' && hasGearRatio(vehicle);
    const needsConsent = hasLearnedRatios && values.method === 'entered';
    if (needsConsent && !(await systemUi.requestConfirmation(REPLACE_CONFIRMATION))) return;
    trySave(() => {
      if (vehicle) vehicleStore.update(vehicle.id, values);
      const savedId = vehicle?.id ?? vehicleStore.add(values);
      setVehicleId(savedId);
      onSaved(savedId);
    });
  }

  function saveVehicle(onSaved: (id: string) => void): void {
    runExclusively(
      form.handleSubmit(
        (values) => writeVehicle(values, onSaved),
        () => showToast('error', 'Not saved yet. Check the fields marked in red.'),
      ),
    );
  }

  return { form, selectMethod, saveVehicle };
}
