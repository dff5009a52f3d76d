import type { Pid } from './pids';

type Elm327ErrorReason =
  | { code: 'no-response' }
  /** The adapter restarted and lost its settings. */
  | { code: 'adapter-reset' }
  | { code: 'ignition-off' }
  | { code: 'unsupported-pid'; pid: Pid };

export class Elm327Error extends Error {
  override readonly name = 'Elm327Error';

  constructor(
    readonly reason: Elm327ErrorReason,
    message: string,
  ) {
    super(message);
  }
}

export function hasElm327ErrorCode(error: unknown, code: Elm327ErrorReason['code']): boolean {
  return error instanceof Elm327Error && error.reason.code === code;
}
