import { install, type Clock } from '@sinonjs/fake-timers';

/** Replaces the process's timers and `performance.now()` during `run`, so runs cannot overlap. */
export async function runInVirtualTime<Result>(
  run: (clock: Clock) => Promise<Result>,
): Promise<Result> {
  const clock = install({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  try {
    return await run(clock);
  } finally {
    clock.uninstall();
  }
}

/** Fires one timer at a time, so the clock stops at the instant when `isDone` becomes true. */
export async function advanceUntil(clock: Clock, isDone: () => boolean): Promise<void> {
  await clock.tickAsync(0);
  while (!isDone()) {
    if (clock.countTimers() === 0) throw new Error(`No timer is pending: nowMs=${clock.now}`);
    await clock.nextAsync();
  }
}
