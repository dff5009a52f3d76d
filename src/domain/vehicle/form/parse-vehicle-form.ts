import { pairs } from 'd3-array';

import { formatGearName } from '../../format/format-number';
import { computeRpmPerKmh, type Drivetrain } from '../gear-ratio';
import {
  DEFAULT_WINDOW_PCT,
  getGearRatios,
  REDLINE_PRESETS_RPM,
  type GearValues,
  type Vehicle,
  type VehicleValues,
} from '../vehicle';
import { MAX_NAME_LENGTH, VEHICLE_LIMITS } from '../vehicle-limits';
import { parseNumberField, type NumberFieldKind } from './number-fields';
import { DEFAULT_GEAR_COUNT, formatRpmPerKmh, type VehicleForm } from './vehicle-form';

/** Messages by field path, such as `finalDrive` or `gears.2.windowPct`. */
type FieldErrors = Record<string, string>;

export interface ParsedVehicleForm {
  /** Invalid fields are left out or defaulted, so this serves as a preview while there are errors. */
  values: VehicleValues;
  errors: FieldErrors;
}

/** `stored` is the vehicle being edited; a ratio whose text is unchanged keeps its stored values. */
export function parseVehicleForm(form: VehicleForm, stored?: Vehicle): ParsedVehicleForm {
  const errors: FieldErrors = {};
  // The other method's fields are hidden: their valid values are kept and their errors dropped.
  const enteredErrors = form.method === 'entered' ? errors : {};
  const learnedErrors = form.method === 'learned' ? errors : {};

  const name = parseName(form.name, errors);
  const gearCount =
    parseField(errors, 'gearCount', 'gearCount', form.gearCount, 'The number of gears') ??
    DEFAULT_GEAR_COUNT;
  if (form.gearCount.trim() === '') errors.gearCount = 'Enter the number of gears.';
  const drivetrain = parseDrivetrain(form, gearCount, enteredErrors);

  const gears = form.gears.slice(0, gearCount).map((texts, index): GearValues => {
    const gear = index + 1;
    const parseGearField = (
      target: FieldErrors,
      kind: keyof typeof texts,
      subject: string,
    ): number | null =>
      parseField(
        target,
        `gears.${index}.${kind}`,
        kind,
        texts[kind],
        `${formatGearName(gear)} ${subject}`,
      );
    const transmissionRatio = parseGearField(enteredErrors, 'transmissionRatio', 'gear’s ratio');
    const typedRpmPerKmh = parseGearField(learnedErrors, 'rpmPerKmh', 'gear’s ratio');
    const windowPct = parseGearField(errors, 'windowPct', 'gear’s window') ?? DEFAULT_WINDOW_PCT;
    const entry = { gear, transmissionRatio, windowPct, learnedAt: null };

    if (form.method === 'entered')
      return { ...entry, rpmPerKmh: computeRpmPerKmh(drivetrain, gear, transmissionRatio) };
    const storedEntry = stored?.gears[index];
    if (storedEntry && texts.rpmPerKmh === formatRpmPerKmh(storedEntry.rpmPerKmh)) {
      return { ...entry, rpmPerKmh: storedEntry.rpmPerKmh, learnedAt: storedEntry.learnedAt };
    }
    return { ...entry, rpmPerKmh: typedRpmPerKmh };
  });
  checkGearOrder(gears, form.method === 'entered' ? 'transmissionRatio' : 'rpmPerKmh', errors);
  checkEnteredGears(gears, drivetrain, enteredErrors);

  const idleRpm = parseField(errors, 'idleRpm', 'idleRpm', form.idleRpm, 'Idle');
  const redlineRpm = parseField(errors, 'redlineRpm', 'redlineRpm', form.redlineRpm, 'The redline');
  if (redlineRpm === null) errors.redlineRpm ??= 'Enter the redline, or choose Petrol or Diesel.';

  return {
    values: {
      name,
      method: form.method,
      gearCount,
      ...drivetrain,
      gears,
      idleRpm,
      redlineRpm: redlineRpm ?? REDLINE_PRESETS_RPM.petrol,
    },
    errors,
  };
}

function parseField(
  errors: FieldErrors,
  path: string,
  kind: NumberFieldKind,
  text: string,
  subject: string,
): number | null {
  const { value, error } = parseNumberField(kind, text, subject);
  if (error) errors[path] = error;
  return value;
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

function parseDrivetrain(form: VehicleForm, gearCount: number, errors: FieldErrors): Drivetrain {
  const parseOwnField = (
    path: keyof Drivetrain,
    kind: NumberFieldKind,
    subject: string,
  ): number | null => parseField(errors, path, kind, form[path], subject);
  const finalDrive = parseOwnField('finalDrive', 'finalDrive', 'The final drive');
  const tyreCircumferenceMm = parseOwnField(
    'tyreCircumferenceMm',
    'tyreCircumferenceMm',
    'The circumference',
  );
  const secondFinalDrive = parseOwnField(
    'secondFinalDrive',
    'finalDrive',
    'The second final drive',
  );
  const fromGear = parseOwnField('secondFinalDriveFromGear', 'gearCount', 'The gear');

  if (fromGear !== null && secondFinalDrive === null) {
    errors.secondFinalDrive ??= 'Enter the second final drive, or clear its gear.';
  }
  if (secondFinalDrive !== null && (fromGear === null || fromGear < 2 || fromGear > gearCount)) {
    errors.secondFinalDriveFromGear = `Enter the first gear that uses it, from 2 to ${gearCount}.`;
  }
  return { finalDrive, tyreCircumferenceMm, secondFinalDrive, secondFinalDriveFromGear: fromGear };
}

/** Compares overall ratios: with a second final drive, transmission ratios need not decrease. */
function checkGearOrder(gears: GearValues[], field: string, errors: FieldErrors): void {
  for (const [lower, higher] of pairs(getGearRatios({ gears }))) {
    if (higher.rpmPerKmh < lower.rpmPerKmh) continue;
    errors[`gears.${higher.gear - 1}.${field}`] =
      `The gears are out of order: ${formatGearName(higher.gear)} must have a lower ratio than ${formatGearName(lower.gear)}.`;
  }
}

function checkEnteredGears(gears: GearValues[], drivetrain: Drivetrain, errors: FieldErrors): void {
  if (gears.every(({ transmissionRatio }) => transmissionRatio === null)) return;
  if (drivetrain.finalDrive === null) errors.finalDrive ??= 'Enter the final drive, like 4.1.';
  if (drivetrain.tyreCircumferenceMm === null) {
    errors.tyreCircumferenceMm ??= 'Enter the circumference, or work it out from the tyre size.';
  }
  const { min, max } = VEHICLE_LIMITS.rpmPerKmh;
  for (const { gear, rpmPerKmh } of getGearRatios({ gears })) {
    if (rpmPerKmh >= min && rpmPerKmh <= max) continue;
    errors[`gears.${gear - 1}.transmissionRatio`] ??=
      `No car has a ${formatGearName(gear)} gear like this. Check its ratio and the final drive.`;
  }
}
