import { pairs } from 'd3-array';

import { formatGearName } from '../../format/format-number';
import { convertSpeed } from '../../format/speed-unit';
import { computeRpmPerKmh, type Drivetrain } from '../gear-ratio';
import { DEFAULT_WINDOW_PCT, getGearRatios, type GearValues, type Vehicle } from '../vehicle';
import { VEHICLE_LIMITS } from '../vehicle-limits';
import { GEAR_FIELDS, readNumber, type FieldErrors, type NumberField } from './number-fields';
import { formatLearnedRatio, type GearTexts, type VehicleForm } from './vehicle-form';

interface GearContext {
  form: VehicleForm;
  drivetrain: Drivetrain;
  stored: Vehicle | undefined;
  errors: FieldErrors;
}

/** The field in which each method shows a gear's ratio. */
const RATIO_FIELD_NAMES = { entered: 'transmissionRatio', learned: 'learnedRatio' } as const;

export function parseGears(gearCount: number, context: GearContext): GearValues[] {
  const gears = context.form.gears
    .slice(0, gearCount)
    .map((texts, index) => parseGear(texts, index, context));
  validateRatios(gears, context);
  return gears;
}

function parseGear(
  texts: GearTexts,
  index: number,
  { form, drivetrain, stored, errors }: GearContext,
): GearValues {
  const gear = index + 1;

  function readField(name: keyof GearTexts, field: NumberField): number | null {
    const isShown = name === 'windowPct' || name === RATIO_FIELD_NAMES[form.method];
    const subject = `${formatGearName(gear)} gear’s ${field.subject}`;
    return readNumber(
      texts[name],
      { ...field, subject },
      `gears.${index}.${name}`,
      isShown ? errors : {},
    );
  }

  const transmissionRatio = readField('transmissionRatio', GEAR_FIELDS.transmissionRatio);
  const windowPct = readField('windowPct', GEAR_FIELDS.windowPct) ?? DEFAULT_WINDOW_PCT;
  const values = { gear, transmissionRatio, windowPct, learnedAt: null };
  if (form.method === 'entered') {
    return { ...values, rpmPerKmh: computeRpmPerKmh(drivetrain, gear, transmissionRatio) };
  }

  // A ratio whose text is unchanged keeps its stored precision and date.
  const storedEntry = stored?.gears[index];
  if (
    storedEntry &&
    texts.learnedRatio === formatLearnedRatio(storedEntry.rpmPerKmh, form.speedUnit)
  ) {
    return { ...values, rpmPerKmh: storedEntry.rpmPerKmh, learnedAt: storedEntry.learnedAt };
  }
  const field = form.speedUnit === 'mph' ? GEAR_FIELDS.rpmPerMph : GEAR_FIELDS.rpmPerKmh;
  const ratio = readField('learnedRatio', field);
  return { ...values, rpmPerKmh: ratio === null ? null : ratio * convertSpeed(1, form.speedUnit) };
}

/** Compares overall ratios: with a second final drive, transmission ratios need not decrease. */
function validateRatios(gears: GearValues[], { form, errors }: GearContext): void {
  const gearRatios = getGearRatios({ gears });
  const getPath = (gear: number): string => `gears.${gear - 1}.${RATIO_FIELD_NAMES[form.method]}`;
  const { min, max } = VEHICLE_LIMITS.rpmPerKmh;

  for (const { gear, rpmPerKmh } of gearRatios) {
    if (rpmPerKmh >= min && rpmPerKmh <= max) continue;
    errors[getPath(gear)] =
      `No car has a ${formatGearName(gear)} gear like this. Check its ratio and the final drive.`;
  }
  for (const [lower, higher] of pairs(gearRatios)) {
    if (higher.rpmPerKmh < lower.rpmPerKmh) continue;
    errors[getPath(higher.gear)] =
      `The gears are out of order: ${formatGearName(higher.gear)} must have a lower ratio than ${formatGearName(lower.gear)}.`;
  }
}
