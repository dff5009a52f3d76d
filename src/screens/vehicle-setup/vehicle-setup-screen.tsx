import { router, useLocalSearchParams } from 'expo-router';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Route from 'lucide-react-native/icons/route';
import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { SPEED_UNIT_LABELS } from '../../domain/format/speed-unit';
import { parseVehicleForm } from '../../domain/vehicle/form/parse-vehicle-form';
import { SETUP_METHODS } from '../../domain/vehicle/vehicle';
import { Button } from '../../ui/controls/button';
import { SegmentedControl } from '../../ui/controls/segmented-control';
import { Footnote } from '../../ui/layout/footnote';
import { ListGroup } from '../../ui/layout/list-group';
import { ListRow } from '../../ui/layout/list-row';
import { Screen } from '../../ui/layout/screen';
import { SectionHeader } from '../../ui/layout/section-header';
import { useGoBack } from '../../ui/layout/use-go-back';
import { useLeaveConfirmation } from '../shared/use-leave-confirmation';
import { METHOD_LABELS } from '../shared/vehicle-text';
import { DrivetrainFields } from './drivetrain-fields';
import { EngineFields } from './engine-fields';
import { FieldRow } from './field-row';
import { GearGrid } from './gear-grid';
import { RatioPreview } from './ratio-preview';
import { useVehicleForm } from './use-vehicle-form';

const METHOD_OPTIONS = SETUP_METHODS.map((value) => ({ value, label: METHOD_LABELS[value] }));
const INITIAL_FOCUSED_GEAR = 3;

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you have typed hasn’t been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

export function VehicleSetupScreen(): ReactElement {
  const goBack = useGoBack();
  const { form, selectMethod, saveVehicle } = useVehicleForm(
    useLocalSearchParams<{ vehicleId?: string }>().vehicleId,
  );
  const values = useWatch({
    control: form.control,
    compute: (texts) => parseVehicleForm(texts).values,
  });
  const [focusedGear, setFocusedGear] = useState(INITIAL_FOCUSED_GEAR);
  const [isFinished, setIsFinished] = useState(false);
  const gridProps = { gearCount: values.gearCount, onFocusGear: setFocusedGear };

  useLeaveConfirmation(form.formState.isDirty && !isFinished, DISCARD_CONFIRMATION);

  // Leaves in an effect, once the render above has lifted the guard on unsaved edits.
  useEffect(() => {
    if (isFinished) goBack();
  }, [goBack, isFinished]);

  function saveAndOpen(pathname: '/learning' | '/just-drive'): void {
    saveVehicle((vehicleId) => router.navigate({ pathname, params: { vehicleId } }));
  }

  return (
    <FormProvider {...form}>
      <Screen
        title="Vehicle setup"
        footer={<Button label="Save" onPress={() => saveVehicle(() => setIsFinished(true))} />}
      >
        <FieldRow
          fields={[
            { name: 'name', label: 'Name', inputMode: 'text', autoCapitalize: 'words', flex: 2.5 },
            { name: 'gearCount', label: 'Gears', inputMode: 'numeric', selectTextOnFocus: true },
          ]}
        />
        <SegmentedControl
          label="Setup method"
          options={METHOD_OPTIONS}
          value={values.method}
          onChange={selectMethod}
        />
        <RatioPreview values={values} focusedGear={focusedGear} />
        {values.method === 'entered' ? (
          <>
            <GearGrid field="transmissionRatio" {...gridProps} />
            <DrivetrainFields />
          </>
        ) : (
          <>
            <ListGroup>
              <ListRow
                icon={ListOrdered}
                label="Start learning drive"
                description="Hold each gear for 10 s, guided by voice"
                onPress={() => saveAndOpen('/learning')}
              />
              <ListRow
                icon={Route}
                label="Just drive"
                description="Finds the gears as you drive normally"
                onPress={() => saveAndOpen('/just-drive')}
              />
            </ListGroup>
            <SectionHeader
              title={`Ratios · rpm per ${SPEED_UNIT_LABELS[form.getValues('speedUnit')]}`}
            />
            <GearGrid field="learnedRatio" {...gridProps} />
          </>
        )}
        <SectionHeader title="Detection windows · ±%" />
        <GearGrid field="windowPct" {...gridProps} />
        <Footnote>
          How far the revs may be from a gear’s ratio and still count as that gear.
        </Footnote>
        <EngineFields />
      </Screen>
    </FormProvider>
  );
}
