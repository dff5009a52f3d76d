import { createHeadlessConfig } from '../../../dev/cli/headless-drive';
import { replayDrive } from '../../../dev/cli/replay-drive';

async function replayGap(gapMs) {
  const states = [];
  const vehicleModel = (timeMs) =>
    timeMs > 2000 && timeMs < 2000 + gapMs ? null : { rpm: 3078, speedKmh: 60, throttlePct: 20 };
  await replayDrive(
    { startMs: 0, endMs: gapMs + 20_000, vehicleModel },
    {
      config: createHeadlessConfig([null, null, 51.3], 800),
      onState: ({ connection, gear, rpm }, timeMs) =>
        states.push({ connection, gear, rpm, timeMs }),
    },
  );
  return states;
}

test('a gap blanks the display before the connection is given up', async () => {
  const states = await replayGap(5000);

  expect(states.find(({ timeMs }) => timeMs > 2100)).toMatchObject({
    connection: 'ready',
    rpm: null,
  });
});

test('the drive continues after a gap that outlasts the reconnection deadline', async () => {
  const states = await replayGap(60_000);

  expect(states.at(-1)).toMatchObject({ connection: 'ready', gear: 3 });
});
