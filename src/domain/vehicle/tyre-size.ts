const MM_PER_INCH = 25.4;
/** A loaded tyre rolls about 3 % less than π × diameter; ETRTO's factor for car tyres is 3.05. */
const ROLLING_FACTOR = 3.05;

/** Width, aspect ratio and rim, with an optional class prefix, speed letter and load index. */
const TYRE_SIZE_PATTERN =
  /^(?:p|lt)? ?(\d{3})[ /x-]{0,3}(\d{2})[ /x-]{0,3}(?:[zvhwy]? ?rf?)?[ -]?(\d{2})(?:$|[ a-z(])/;

/** Returns the rolling circumference of a size such as "205/45R17", or null if it is not one. */
export function parseTyreCircumferenceMm(text: string): number | null {
  const match = TYRE_SIZE_PATTERN.exec(
    text.normalize('NFKC').trim().toLowerCase().replace(/\s+/g, ' '),
  );
  if (!match) return null;
  const [widthMm = 0, aspectPct = 0, rimInches = 0] = match.slice(1).map(Number);
  const isPlausible =
    widthMm >= 115 &&
    widthMm <= 405 &&
    aspectPct >= 20 &&
    aspectPct <= 95 &&
    rimInches >= 10 &&
    rimInches <= 24;
  if (!isPlausible) return null;
  const diameterMm = rimInches * MM_PER_INCH + (2 * widthMm * aspectPct) / 100;
  return Math.round(ROLLING_FACTOR * diameterMm);
}
