import { parseDecimal, parseGroupedNumber, parseRpm } from '../../../src/domain/input/parse-number';

test.each([
  ['1.36', 1.36],
  ['1,36', 1.36],
  [' 1.36 ', 1.36],
  ['.85', 0.85],
  ['1,000', 1],
  ['１．３６', 1.36],
])('the decimal %j is %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', 'four', '-1.3', '1e3', '0x10', '1.3.6', '1 36', '1'.repeat(41)])(
  '%j is not a decimal',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test.each(['1900', '1 900', '1,900', '1.900', '1’900', '1\u202F900', '1,900.0', '1.900,0'])(
  'the grouped number %j is 1900',
  (text) => {
    expect(parseGroupedNumber(text)).toBe(1900);
  },
);

test('an engine speed may carry its unit', () => {
  expect(parseRpm('12,000 RPM')).toBe(12000);
});
