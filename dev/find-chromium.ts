import which from 'which';

const COMMAND_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `CHROMIUM_PATH`, or else the first Chromium on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    COMMAND_NAMES.map((name) => which.sync(name, { nothrow: true })).find((path) => path !== null);
  if (!executablePath) {
    throw new Error(
      `Chromium not found on PATH (tried ${COMMAND_NAMES.join(', ')}): set CHROMIUM_PATH`,
    );
  }
  return executablePath;
}
