import {
  encodeRestoreCode,
  findRestoreCodeError,
  formatRestoreCode,
  normaliseRestoreCode,
} from '../../../src/domain/purchase/restore-code';

test('each byte gives one Crockford base32 character', () => {
  expect(encodeRestoreCode(Uint8Array.of(0, 9, 10, 18, 31, 32, 255))).toBe('09AJZ0Z');
});

test('a formatted code has five groups of four', () => {
  expect(formatRestoreCode('0123456789ABCDEFGHJK')).toBe('0123-4567-89AB-CDEF-GHJK');
});

test.each([
  '0123-4567-89AB-CDEF-GHJK',
  ' 0123 4567 89ab cdef ghjk\n',
  '0123–4567—89AB\u2011CDEF\u00A0GHJK',
  'oi23456789ABCDEFGHJK',
  'Ol23456789ABCDEFGHJK',
])('%j normalises to the canonical code', (text) => {
  expect(normaliseRestoreCode(text)).toBe('0123456789ABCDEFGHJK');
});

test.each([
  ['0123456789ABCDEFGHJK', null],
  ['', 'Enter the code from your receipt.'],
  ['0123456789ABCDEFGHJ', 'A restore code has 20 characters. This one has 19.'],
  ['0123456789ABCDEFGHJKM', 'A restore code has 20 characters. This one has 21.'],
  ['0123456789ABCDEFGHJU', 'A restore code never contains “U”.'],
])('%j has the error %j', (restoreCode, expectedError) => {
  expect(findRestoreCodeError(restoreCode)).toBe(expectedError);
});
