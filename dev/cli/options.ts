import { InvalidArgumentError, Option } from 'commander';
import { pairs } from 'd3-array';

import { MAX_GEAR_COUNT } from '../../src/domain/vehicle/vehicle';

export type RatioList = (number | null)[];

export function createNumberParser(min: number, max: number): (text: string) => number {
  return (text) => {
    const value = Number(text);
    if (value >= min && value <= max) return value;
    throw new InvalidArgumentError(`Expected a number from ${min} to ${max}, not "${text}".`);
  };
}

export function createIntegerParser(min: number, max: number): (text: string) => number {
  return (text) => {
    const value = createNumberParser(min, max)(text);
    if (Number.isInteger(value)) return value;
    throw new InvalidArgumentError(`Expected a whole number, not "${text}".`);
  };
}

function parseRatioList(text: string): RatioList {
  const parseRatio = createNumberParser(1, 1000);
  const ratios = text
    .split(',')
    .map((item) => (/^\s*(null)?\s*$/.test(item) ? null : parseRatio(item)));
  const knownRatios = ratios.filter((ratio) => ratio !== null);
  if (knownRatios.length === 0 || ratios.length > MAX_GEAR_COUNT) {
    throw new InvalidArgumentError(`Expected 1 to ${MAX_GEAR_COUNT} ratios with decimal points.`);
  }
  if (pairs(knownRatios).some(([lowerGear, higherGear]) => higherGear >= lowerGear)) {
    throw new InvalidArgumentError('Expected ratios that decrease from 1st gear on.');
  }
  return ratios;
}

export function createRatiosOption(): Option {
  return new Option(
    '--rpm-per-kmh <ratios>',
    'rpm per km/h of each gear from 1st, separated by commas; leave a gear empty to skip it',
  ).argParser(parseRatioList);
}

export function createIdleOption(): Option {
  return new Option('--idle-rpm <rpm>', 'warm idle speed').argParser(createNumberParser(100, 5000));
}
