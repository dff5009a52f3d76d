import type { Drivetrain } from '../gear-ratio';
import { parseTyreCircumferenceMm } from '../tyre-size';
import { NUMBER_FIELDS, readNumber, type FieldErrors } from './number-fields';
import type { VehicleForm } from './vehicle-form';

export function parseDrivetrain(
  form: VehicleForm,
  gearCount: number,
  errors: FieldErrors,
): Drivetrain {
  const readField = (name: keyof Drivetrain): number | null =>
    readNumber(form[name], NUMBER_FIELDS[name], name, errors);
  const finalDrive = readField('finalDrive');
  const tyreCircumferenceMm = readField('tyreCircumferenceMm');
  const secondFinalDrive = readField('secondFinalDrive');
  const fromGear = readField('secondFinalDriveFromGear');

  const hasRatio = form.gears
    .slice(0, gearCount)
    .some((gear) => gear.transmissionRatio.trim() !== '');
  if (hasRatio && finalDrive === null) errors.finalDrive ??= 'Enter the final drive, like 4.1.';
  if (hasRatio && tyreCircumferenceMm === null) {
    errors.tyreCircumferenceMm ??= 'Enter the circumference, or work it out from the tyre size.';
  }
  if (form.tyreSize.trim() !== '' && parseTyreCircumferenceMm(form.tyreSize) === null) {
    errors.tyreSize = 'Type the size as it is on the tyre’s side, like 205/45R17.';
  }
  if (fromGear !== null && secondFinalDrive === null) {
    errors.secondFinalDrive ??= 'Enter the second final drive, or clear its gear.';
  }
  if (secondFinalDrive !== null && (fromGear === null || fromGear < 2 || fromGear > gearCount)) {
    errors.secondFinalDriveFromGear = `Enter the first gear that uses it, from 2 to ${gearCount}.`;
  }
  return { finalDrive, tyreCircumferenceMm, secondFinalDrive, secondFinalDriveFromGear: fromGear };
}
