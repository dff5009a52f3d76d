/** Rounds to a whole number with thousands separators: 3078.4 gives "3,078". */
export function formatInteger(value: number): string {
  // Hermes implements Intl through native calls, which are too slow to run on every sample.
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Like `formatInteger`, with a plus or a typographic minus sign. */
export function formatSignedInteger(value: number): string {
  const magnitude = formatInteger(Math.abs(value));
  if (magnitude === '0') return magnitude;
  return `${value > 0 ? '+' : '−'}${magnitude}`;
}

/** Returns "1 drive" or "8 drives". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns "1st" to "8th". */
export function formatGearName(gear: number): string {
  return `${gear}${['st', 'nd', 'rd'][gear - 1] ?? 'th'}`;
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}
