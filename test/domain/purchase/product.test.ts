import { formatPrice } from '../../../src/domain/purchase/product';

test.each([
  [499, 'USD', 'en-US', '$4.99'],
  [499, 'GBP', 'en-GB', '£4.99'],
  [499, 'EUR', 'de-DE', '4,99\u00A0€'],
  [700, 'JPY', 'en-US', '¥700'],
  [1500, 'KWD', 'en-US', 'KWD\u00A01.500'],
  [70_000, 'ISK', 'en-US', 'ISK\u00A0700'],
])('%i minor units of %s in %s read %s', (price, currency, locale, expectedText) => {
  expect(formatPrice({ price, currency }, locale)).toBe(expectedText);
});
