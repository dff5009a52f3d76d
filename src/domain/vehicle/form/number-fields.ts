import { formatInteger } from '../../format/format-number';
import { parseDecimal, parseGroupedNumber, parseRpm } from '../../input/parse-number';
import { VEHICLE_LIMITS } from '../vehicle-limits';

/** Messages by field path, such as `finalDrive` or `gears.2.windowPct`. */
export type FieldErrors = Record<string, string>;

export interface NumberField {
  /** Starts each error message. */
  subject: string;
  parseText: (text: string) => number | null;
  min: number;
  max: number;
  example: string;
  unit?: string;
  /** Names the likely mistake behind a value that is out of range. */
  explainValue?: (value: number) => string;
}

const finalDrive = {
  ...VEHICLE_LIMITS.finalDrive,
  subject: 'The final drive',
  parseText: parseRatio,
  example: '4.1',
};
const gearCount = {
  ...VEHICLE_LIMITS.gearCount,
  subject: 'The number of gears',
  parseText: parseGear,
  example: '6',
};

export const NUMBER_FIELDS = {
  gearCount,
  finalDrive,
  secondFinalDrive: { ...finalDrive, subject: 'The second final drive' },
  secondFinalDriveFromGear: { ...gearCount, subject: 'The gear' },
  tyreCircumferenceMm: {
    ...VEHICLE_LIMITS.tyreCircumferenceMm,
    subject: 'The circumference',
    parseText: parseCircumferenceMm,
    example: '1900',
    unit: ' mm',
    explainValue: explainCircumference,
  },
  idleRpm: {
    ...VEHICLE_LIMITS.idleRpm,
    subject: 'Idle',
    parseText: parseRpm,
    example: '800',
    unit: ' rpm',
  },
  redlineRpm: {
    ...VEHICLE_LIMITS.redlineRpm,
    subject: 'The redline',
    parseText: parseRpm,
    example: '6500',
    unit: ' rpm',
  },
} satisfies Record<string, NumberField>;

/** Each subject follows the gear's name. */
export const GEAR_FIELDS = {
  transmissionRatio: {
    ...VEHICLE_LIMITS.transmissionRatio,
    subject: 'ratio',
    parseText: parseRatio,
    example: '1.36',
  },
  rpmPerKmh: {
    ...VEHICLE_LIMITS.rpmPerKmh,
    subject: 'ratio',
    parseText: parseDecimal,
    example: '51.3',
  },
  rpmPerMph: {
    ...VEHICLE_LIMITS.rpmPerMph,
    subject: 'ratio',
    parseText: parseDecimal,
    example: '82.6',
  },
  windowPct: {
    ...VEHICLE_LIMITS.windowPct,
    subject: 'window',
    parseText: parseWindowPct,
    example: '6',
    unit: ' %',
  },
} satisfies Record<string, NumberField>;

/** Returns a field's value, or null if it is blank or invalid. Records any error under `path`. */
export function readNumber(
  text: string,
  field: NumberField,
  path: string,
  errors: FieldErrors,
): number | null {
  if (text.trim() === '') return null;
  const { subject, parseText, min, max, example, unit = '', explainValue } = field;
  const value = parseText(text);
  if (value !== null && value >= min && value <= max) return value;

  const range = `${formatLimit(min)} and ${formatLimit(max)}${unit}`;
  errors[path] =
    value === null
      ? `${subject} must be a number, like ${example}.`
      : `${subject} must be between ${range}.${explainValue?.(value) ?? ''}`;
  return null;
}

function parseRatio(text: string): number | null {
  return parseDecimal(text, /(:|to)\s*1([.,]0+)?$/);
}

function parseWindowPct(text: string): number | null {
  return parseDecimal(text, /^(±|\+\/?-)|%$/g);
}

function parseGear(text: string): number | null {
  const gear = parseDecimal(text, /(st|nd|rd|th|-?speed|gears)$/);
  return Number.isInteger(gear) ? gear : null;
}

function parseCircumferenceMm(text: string): number | null {
  const circumferenceMm = parseGroupedNumber(text, /mm$/);
  return circumferenceMm === null ? null : Math.round(circumferenceMm);
}

function explainCircumference(value: number): string {
  if (value >= 1 && value <= 4) return ' That looks like metres: multiply it by 1,000.';
  if (value >= 47 && value < 120) return ' That looks like inches: multiply it by 25.4.';
  if (value >= 120 && value <= 350) return ' That looks like centimetres, or the tyre’s width.';
  if (value > 350 && value <= 1100) return ' That looks like the diameter: multiply it by 3.05.';
  return '';
}

function formatLimit(limit: number): string {
  return Number.isInteger(limit) ? formatInteger(limit) : String(limit);
}
