/** The one non-consumable product. The server signs this id into every entitlement token. */
export const PRODUCT_ID = 'full-unlock';

export interface Product {
  id: string;
  title: string;
  /** In the currency's minor units. */
  price: number;
  /** ISO 4217 code, in upper case. */
  currency: string;
}

// Intl reports the digits that it displays, which for currencies such as RSD and ISK are fewer
// than the digits in which the price is charged.
const ZERO_DECIMAL_CURRENCIES = 'BIF CLP DJF GNF JPY KMF KRW MGA PYG RWF VND VUV XAF XOF XPF'.split(
  ' ',
);
const THREE_DECIMAL_CURRENCIES = 'BHD JOD KWD OMR TND'.split(' ');

function getMinorUnitsPerUnit(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) return 1;
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 1000 : 100;
}

/** Without `locale`, the device's locale applies. */
export function formatPrice({ price, currency }: Product, locale?: string): string {
  const amount = price / getMinorUnitsPerUnit(currency);
  return new Intl.NumberFormat(locale, { style: 'currency', currency }).format(amount);
}
