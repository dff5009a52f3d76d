import type { VehicleValues } from '../vehicle/vehicle';
import { isSameGear } from './same-gear';

/** Each gear's rpm per km/h at index `gear - 1`, or null if unknown. Its length is the gear count. */
export type RatioTable = readonly (number | null)[];

export interface NumberedRatio {
  gear: number;
  rpmPerKmh: number;
}

export function listKnownRatios(table: RatioTable): NumberedRatio[] {
  return table.flatMap((rpmPerKmh, index) =>
    rpmPerKmh === null ? [] : [{ gear: index + 1, rpmPerKmh }],
  );
}

export function listBlankGears(table: RatioTable): number[] {
  return table.flatMap((rpmPerKmh, index) => (rpmPerKmh === null ? [index + 1] : []));
}

/** Returns a known ratio that `ratio` would be out of order with: ratios fall as gears rise. */
export function findOrderConflict(
  table: RatioTable,
  { gear, rpmPerKmh }: NumberedRatio,
): NumberedRatio | undefined {
  return listKnownRatios(table).find((known) => {
    if (known.gear === gear) return false;
    const isInOrder = known.gear < gear ? known.rpmPerKmh > rpmPerKmh : known.rpmPerKmh < rpmPerKmh;
    return !isInOrder || isSameGear(known.rpmPerKmh, rpmPerKmh);
  });
}

export function getRatioTable(vehicle: Pick<VehicleValues, 'gears'>): RatioTable {
  return vehicle.gears.map(({ rpmPerKmh }) => rpmPerKmh);
}

export function setRatio(table: RatioTable, { gear, rpmPerKmh }: NumberedRatio): RatioTable {
  return table.map((ratio, index) => (index === gear - 1 ? rpmPerKmh : ratio));
}

/** Rounds a measured ratio to the precision that Vehicle Setup displays. */
export function roundRatio(rpmPerKmh: number): number {
  return Number(rpmPerKmh.toFixed(2));
}
