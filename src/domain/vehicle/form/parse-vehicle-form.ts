import { REDLINE_PRESETS_RPM, type Vehicle, type VehicleValues } from '../vehicle';
import { MAX_NAME_LENGTH } from '../vehicle-limits';
import { NUMBER_FIELDS, readNumber, type FieldErrors } from './number-fields';
import { parseDrivetrain } from './parse-drivetrain';
import { parseGears } from './parse-gears';
import { DEFAULT_GEAR_COUNT, type VehicleForm } from './vehicle-form';

interface ParsedVehicleForm {
  /** Invalid fields are left out or defaulted, so this serves as a preview while there are errors. */
  values: VehicleValues;
  errors: FieldErrors;
}

/**
 * `stored` is the vehicle being edited. The fields of the method that is not selected are hidden,
 * so their valid values are kept and their errors are dropped.
 */
export function parseVehicleForm(form: VehicleForm, stored?: Vehicle): ParsedVehicleForm {
  const errors: FieldErrors = {};
  const readField = (name: keyof typeof NUMBER_FIELDS): number | null =>
    readNumber(form[name], NUMBER_FIELDS[name], name, errors);

  if (form.gearCount.trim() === '') errors.gearCount = 'Enter the number of gears.';
  if (form.redlineRpm.trim() === '') errors.redlineRpm = 'Enter the redline, or choose a fuel.';
  const gearCount = readField('gearCount') ?? DEFAULT_GEAR_COUNT;
  const drivetrain = parseDrivetrain(form, gearCount, form.method === 'entered' ? errors : {});
  const values = {
    ...drivetrain,
    name: parseName(form.name, errors),
    method: form.method,
    gearCount,
    gears: parseGears(gearCount, { form, drivetrain, stored, errors }),
    idleRpm: readField('idleRpm'),
    redlineRpm: readField('redlineRpm') ?? REDLINE_PRESETS_RPM.petrol,
  };
  return { values, errors };
}

function parseName(text: string, errors: FieldErrors): string {
  const name = text.trim();
  const characterCount = Array.from(name).length;
  if (characterCount === 0) errors.name = 'Give the vehicle a name.';
  if (characterCount > MAX_NAME_LENGTH) {
    errors.name = `The name can have up to ${MAX_NAME_LENGTH} characters; this has ${characterCount}.`;
  }
  return name;
}
