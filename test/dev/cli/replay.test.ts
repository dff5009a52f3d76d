import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createSamples } from '../../support/synthetic-drive';
import { runCommand } from './run-command';

const VEHICLE_OPTIONS = ['--rpm-per-kmh', '135,79.2,51.3', '--idle-rpm', '800'];
const directory = mkdtempSync(join(tmpdir(), 'replay-'));
const drivePath = join(directory, 'drive.csv');

beforeAll(() => {
  const rows = createSamples([
    { durationMs: 4000, speedKmh: 0, rpm: 800 },
    { durationMs: 1500, speedKmh: [0, 10], rpm: 1350 },
    { durationMs: 5000, speedKmh: [10, 30], gear: 1 },
    { durationMs: 500, speedKmh: 30, rpm: [4050, 2376] },
    { durationMs: 6000, speedKmh: [30, 50], gear: 2 },
    { durationMs: 500, speedKmh: 50, rpm: [3960, 2565] },
    { durationMs: 4500, speedKmh: [50, 60], gear: 3 },
    { durationMs: 4000, speedKmh: 60, gear: 3 },
    { durationMs: 600, speedKmh: 60, rpm: [3078, 2200] },
    { durationMs: 400, speedKmh: 60, rpm: [2200, 4752] },
    { durationMs: 4000, speedKmh: [60, 45], gear: 2 },
  ]).map(({ t, rpm, speedKmh }) => [t, rpm, speedKmh].join());
  writeFileSync(drivePath, ['time_ms,rpm,speed_kmh', ...rows].join('\n'));
});

afterAll(() => rmSync(directory, { recursive: true }));

describe('with ratios', () => {
  let records;

  beforeAll(async () => {
    ({ records } = await runCommand('replay', drivePath, ...VEHICLE_OPTIONS));
  });

  test("the drive's clock stands at the first row until the connection is ready", () => {
    expect(records.find(({ connection }) => connection === 'ready')).toMatchObject({
      timeMs: 50,
      gear: null,
      rpm: null,
    });
  });

  test('a steady 60 km/h in 3rd prints the gear and the target for 2nd', () => {
    expect(records.find(({ timeMs }) => timeMs > 25_500)).toEqual({
      type: 'state',
      timeMs: expect.any(Number),
      connection: 'ready',
      gear: 3,
      rpm: 3078,
      speedKmh: 60,
      revTargetGear: 2,
      revTargetRpm: 4752,
      revDelta: -1674,
    });
  });

  test('a downshift prints one line, timed at its engagement', () => {
    expect(records.filter(({ type }) => type === 'downshift')).toEqual([
      {
        type: 'downshift',
        timeMs: expect.closeTo(27_000, -2.5),
        fromGear: 3,
        toGear: 2,
        result: expect.any(String),
        errorRpm: expect.any(Number),
      },
    ]);
  });
});

test('--adapter cheap-clone gives about three samples a second', async () => {
  const { records } = await runCommand(
    'replay',
    drivePath,
    ...VEHICLE_OPTIONS,
    '--adapter',
    'cheap-clone',
  );

  expect(records.length / 31).toBeCloseTo(3, 0);
});

test('--gear-count prints the learned ratios last, with null for an unused gear', async () => {
  const { records } = await runCommand('replay', drivePath, '--gear-count', '4');

  expect(records.at(-1)).toEqual({
    type: 'ratios',
    rpmPerKmh: [expect.closeTo(135, -0.5), expect.closeTo(79.2, 0), expect.closeTo(51.3, 0), null],
  });
});

test.each([
  ['absent.csv', ['absent.csv', ...VEHICLE_OPTIONS]],
  ['--rpm-per-kmh', [drivePath, '--idle-rpm', '800']],
  ['--idle-rpm', [drivePath, '--rpm-per-kmh', '135']],
  ['ratios that decrease', [drivePath, '--rpm-per-kmh', '135,8,79,2', '--idle-rpm', '800']],
  ['--gear-count', [drivePath, '--gear-count', '9']],
])('bad input fails with one line that names %s', async (expectedText, commandArguments) => {
  const { exitCode, records, stderr } = await runCommand('replay', ...commandArguments);

  expect({ exitCode, records }).toEqual({ exitCode: 1, records: [] });
  expect(stderr.split('\n')).toEqual([expect.stringContaining(expectedText), '']);
});
