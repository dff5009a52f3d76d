import { useState, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import type { VehicleForm } from '../../domain/vehicle/form/vehicle-form';
import { LinkButton } from '../../ui/controls/link-button';
import { SPACING } from '../../ui/tokens';
import { FieldRow } from './field-row';
import { TyreSizeField } from './tyre-size-field';

export function DrivetrainFields(): ReactElement {
  const { getValues } = useFormContext<VehicleForm>();
  const [isTyreSizeShown, setIsTyreSizeShown] = useState(() => getValues('tyreSize') !== '');
  const [isSecondFinalDriveShown, setIsSecondFinalDriveShown] = useState(() =>
    getValues(['secondFinalDrive', 'secondFinalDriveFromGear']).some((text) => text !== ''),
  );

  return (
    <>
      <FieldRow
        fields={[
          { name: 'finalDrive', label: 'Final drive' },
          { name: 'tyreCircumferenceMm', label: 'Tyre circumference', unit: 'mm', flex: 1.3 },
        ]}
      />
      {isTyreSizeShown && <TyreSizeField />}
      {isSecondFinalDriveShown && (
        <FieldRow
          fields={[
            { name: 'secondFinalDrive', label: '2nd final drive' },
            {
              name: 'secondFinalDriveFromGear',
              label: 'Used from gear',
              inputMode: 'numeric',
              flex: 1.3,
            },
          ]}
        />
      )}
      <View style={styles.links}>
        {!isSecondFinalDriveShown && (
          <LinkButton
            label="Add 2nd final drive"
            onPress={() => setIsSecondFinalDriveShown(true)}
          />
        )}
        {!isTyreSizeShown && (
          <LinkButton label="Work it out from tyre size" onPress={() => setIsTyreSizeShown(true)} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
    marginVertical: -SPACING.tight,
    paddingHorizontal: 4,
  },
});
