const NOISE_AND_SPACE_PATTERN = /[\0 \x80-\xff]/g;
const PROGRESS_PATTERN = /SEARCHING\.*|BUSINIT:?\.*(OK)?|^\.+/gm;
/** `<DATA ERROR` and `<RX ERROR` belong to the line before them, and make it unreadable as data. */
const LINE_BREAK_BEFORE_FLAG_PATTERN = /[\r\n]+</g;

/**
 * Returns the upper-case lines of a response, without spaces, noise bytes, progress text, blank
 * lines and the echo of `command`.
 */
export function splitResponseLines(response: string, command: string): string[] {
  return response
    .replace(NOISE_AND_SPACE_PATTERN, '')
    .toUpperCase()
    .replace(PROGRESS_PATTERN, '')
    .replace(LINE_BREAK_BEFORE_FLAG_PATTERN, '<')
    .split(/[\r\n]+/)
    .filter((line) => line !== '' && line !== command);
}
