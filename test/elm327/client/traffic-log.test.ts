import { createTrafficLog } from '../../../src/elm327/client/traffic-log';
import { installFakeTimers } from '../connection-harness';

installFakeTimers();

test('an entry shows its time, its direction and its escaped bytes', () => {
  const log = createTrafficLog();
  jest.advanceTimersByTime(1250);
  log.addEntry('received', '\0OK\r>');

  expect(log.formatEntries()).toBe('1.250 received "\\u0000OK\\r>"');
});

test('a long log keeps its first 200 and its last 800 entries', () => {
  const log = createTrafficLog();
  for (let index = 0; index < 5000; index++) log.addEntry('event', String(index));
  const lines = log.formatEntries().split('\n');

  expect(lines).toHaveLength(1001);
  expect(lines.slice(199, 202)).toEqual([
    '0.000 event 199',
    '(4000 entries omitted)',
    '0.000 event 4200',
  ]);
});
