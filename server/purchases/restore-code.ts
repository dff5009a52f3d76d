import { hash } from 'node:crypto';

import * as z from 'zod';

/** Accepts any case, spaces and hyphens, and gives the canonical code. */
export const restoreCodeSchema = z
  .string()
  .toUpperCase()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(/^[0-9A-HJKMNP-TV-Z]{20}$/, 'expected 20 Crockford base32 characters');

/** A code has 100 random bits, so a fast hash without a salt cannot be reversed by guessing. */
export function hashRestoreCode(restoreCode: string): string {
  return hash('sha256', restoreCode);
}

export function formatReceiptDescription(productTitle: string, restoreCode: string): string {
  return `${productTitle} (restore code ${restoreCode.replace(/.{4}(?!$)/g, '$&-')})`;
}
