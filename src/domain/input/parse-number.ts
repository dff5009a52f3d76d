/** Longer text is not a number that any field takes, and is refused before it is matched. */
const MAX_TEXT_LENGTH = 40;

/**
 * Parses a decimal as people type it: "1,36", "1.36:1", " 51.3 ". A comma is a decimal separator.
 * `affixes` matches what may surround the number, such as its unit. Returns null for other text.
 */
export function parseDecimal(text: string, affixes?: RegExp): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const digits = removeAffixes(text, affixes).replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(digits) ? Number(digits) : null;
}

/** Parses a value in the thousands, where "1 900", "1,900" and "1.900" all mean 1900. */
export function parseGroupedNumber(text: string, affixes?: RegExp): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  return parseDecimal(
    removeAffixes(text, affixes).replace(/^([1-9]\d?)[\s.,'’](?=\d{3}(\D|$))/, '$1'),
  );
}

function removeAffixes(text: string, affixes: RegExp | undefined): string {
  // NFKC turns full-width digits and no-break spaces into their plain forms.
  const normalised = text.normalize('NFKC').trim().toLowerCase();
  return affixes ? normalised.replace(affixes, '').trim() : normalised;
}

/** Parses an engine speed, with or without its unit, to whole rpm. */
export function parseRpm(text: string): number | null {
  const rpm = parseGroupedNumber(text, /rpm$/);
  return rpm === null ? null : Math.round(rpm);
}
