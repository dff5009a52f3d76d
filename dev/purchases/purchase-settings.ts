export const SCRIPTED_OUTCOMES = [
  'success',
  'pending',
  'cancelled',
  'error',
  'revoked',
  'unavailable',
] as const;

/** Plain data that the fake store reads at each call, so a change applies at once. */
export interface PurchaseSettings {
  /**
   * How a purchase ends, and how a pending one settles. `revoked` also refunds every purchase, and
   * `unavailable` fails every request.
   */
  outcome: (typeof SCRIPTED_OUTCOMES)[number];
  responseDelayMs: number;
}

export function createPurchaseSettings(overrides?: Partial<PurchaseSettings>): PurchaseSettings {
  return { outcome: 'success', responseDelayMs: 300, ...overrides };
}
