import { formatInteger } from '../../format/format-number';
import { parseDecimal, parseGroupedNumber, parseRpm } from '../../input/parse-number';
import { VEHICLE_LIMITS } from '../vehicle-limits';

export type NumberFieldKind = keyof typeof VEHICLE_LIMITS;

/** A blank field has neither a value nor an error. */
export interface NumberFieldResult {
  value: number | null;
  error: string | null;
}

interface NumberFieldRule {
  parse: (text: string) => number | null;
  example: string;
  unit: string;
}

const parseRatio = (text: string): number | null => parseDecimal(text, /(:|to)\s*1([.,]0+)?$/);

const RULES: Record<NumberFieldKind, NumberFieldRule> = {
  gearCount: { parse: parseGearCount, example: '6', unit: '' },
  transmissionRatio: { parse: parseRatio, example: '1.36', unit: '' },
  finalDrive: { parse: parseRatio, example: '4.1', unit: '' },
  tyreCircumferenceMm: { parse: parseCircumferenceMm, example: '1900', unit: ' mm' },
  rpmPerKmh: { parse: parseDecimal, example: '51.3', unit: ' rpm per km/h' },
  windowPct: { parse: (text) => parseDecimal(text, /^(±|\+\/?-)|%$/g), example: '6', unit: ' %' },
  idleRpm: { parse: parseRpm, example: '800', unit: ' rpm' },
  redlineRpm: { parse: parseRpm, example: '6500', unit: ' rpm' },
};

/** Parses a field's text and checks its range. An error message starts with `subject`. */
export function parseNumberField(
  kind: NumberFieldKind,
  text: string,
  subject: string,
): NumberFieldResult {
  if (text.trim() === '') return { value: null, error: null };
  const { parse, example, unit } = RULES[kind];
  const { min, max } = VEHICLE_LIMITS[kind];
  const value = parse(text);
  if (value === null)
    return { value: null, error: `${subject} must be a number, like ${example}.` };
  if (value >= min && value <= max) return { value, error: null };

  const range = `${formatLimit(min)} and ${formatLimit(max)}${unit}`;
  const cause = kind === 'tyreCircumferenceMm' ? explainCircumference(value) : '';
  return { value: null, error: `${subject} must be between ${range}.${cause}` };
}

function parseGearCount(text: string): number | null {
  const count = parseDecimal(text, /(st|nd|rd|th|-?speed|gears)$/);
  return Number.isInteger(count) ? count : null;
}

function parseCircumferenceMm(text: string): number | null {
  const circumferenceMm = parseGroupedNumber(text, /mm$/);
  return circumferenceMm === null ? null : Math.round(circumferenceMm);
}

function explainCircumference(value: number): string {
  if (value >= 1 && value <= 4) return ' That looks like metres: multiply it by 1,000.';
  if (value >= 47 && value < 120) return ' That looks like inches: multiply it by 25.4.';
  if (value >= 120 && value <= 350) return ' That looks like centimetres, or the tyre’s width.';
  if (value > 350 && value <= 1100)
    return ' That looks like the diameter, not the distance around the tyre.';
  return '';
}

function formatLimit(limit: number): string {
  return Number.isInteger(limit) ? formatInteger(limit) : String(limit);
}
