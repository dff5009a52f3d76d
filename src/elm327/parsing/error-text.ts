/** In order of precedence. The patterns match lines from `splitResponseLines`. */
const ERROR_PATTERNS = [
  ['adapter-reset', /LVRESET|ERR94|ELM327/],
  ['stopped', /STOPPED/],
  ['rejected', /^\?/],
  ['unable-to-connect', /UNABLETOCONNECT/],
  ['no-data', /NODATA/],
  // `BUS INIT: ...ERROR` arrives here as `ERROR`.
  ['bus-error', /^ERROR$|BUSBUSY|(BUS|CAN|FB)ERROR/],
  ['adapter-error', /^DATAERROR|BUFFERFULL|ERR\d\d|(ACT|LP)ALERT/],
] as const;

const NON_DATA_PATTERN = /[^\dA-F:]/;

export type ErrorTextKind = (typeof ERROR_PATTERNS)[number][0];

/** Returns the kind of error that the adapter printed, if any. A banner counts as a reset. */
export function findErrorText(lines: readonly string[]): ErrorTextKind | null {
  if (!lines.some((line) => NON_DATA_PATTERN.test(line))) return null;
  const match = ERROR_PATTERNS.find(([, pattern]) => lines.some((line) => pattern.test(line)));
  return match?.[0] ?? null;
}
