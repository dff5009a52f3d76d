import { test, type Preview } from '../support/preview-fixture';
import type { Seed } from '../support/seed-database';
import { createLearnedVehicle } from '../support/vehicle-fixtures';

/** Opens Drive at 78 km/h in 4th, where the target for 3rd is 4001 rpm, and pauses time. */
async function openDrive(preview: Preview, seed: Seed) {
  await preview.open({
    url: '/drive',
    vehicles: [createLearnedVehicle()],
    hasAdapter: true,
    ...seed,
  });
  await preview.pauseTime();
  await preview.advanceUntilVisible('Neutral', 2000);
  await preview.advanceTime(1500);
  await driveAt(preview, 78, 3042, 'Gear 4');
}

async function driveAt(preview: Preview, speedKmh: number, rpm: number, expectedLabel: string) {
  await preview.updateSimulation({ car: { behaviour: 'fixed', speedKmh, rpm } });
  await preview.advanceUntilVisible(expectedLabel);
  await preview.advanceTime(1500);
}

test('free', async ({ preview }) => {
  await openDrive(preview, {});
  await preview.saveScreenshot('drive-free', 'landscape');
  await preview.pressButton('Show controls');
  await preview.saveScreenshot('drive-overlay-moving', 'landscape');
  await preview.advanceTime(3000);
  await driveAt(preview, 0, 810, 'Neutral');
  await preview.saveScreenshot('drive-neutral');
  await preview.pressButton('Show controls');
  await preview.saveScreenshot('drive-overlay-stopped');
});

test('lost connection', async ({ preview }) => {
  await openDrive(preview, {});
  await preview.updateSimulation({ adapter: { faults: { silent: true } } });
  await preview.advanceUntilVisible('Reconnecting');
  await preview.saveScreenshot('drive-reconnecting', 'landscape');
  await preview.advanceUntilVisible('Adapter not responding', 2000);
  await preview.saveScreenshot('drive-failed', 'landscape');
});

test('no adapter yet', async ({ preview }) => {
  await preview.open({ url: '/drive', vehicles: [createLearnedVehicle()] });
  await preview.advanceUntilVisible('Not connected');
  await preview.saveScreenshot('drive-not-connected');
});

test('unlocked', async ({ preview }) => {
  await openDrive(preview, { isUnlocked: true, settings: { ledStartRpm: 2000, peakHoldS: 5 } });
  for (const tiltDeg of [-25, 50, 35]) {
    await preview.updateSimulation({ motion: { tiltDeg } });
    await preview.advanceTime(200);
  }
  await preview.saveScreenshot('drive-marker-amber', 'landscape', 'small', 'tablet');
  await driveAt(preview, 78, 4150, 'Revs matched');
  await preview.saveScreenshot('drive-marker-green', 'landscape');
  await driveAt(preview, 78, 4900, 'Revs too high');
  await preview.saveScreenshot('drive-clutch-in');
  await driveAt(preview, 49, 6615, 'Gear 1');
  const ledBar = preview.locate(/^Shift lights/);
  for (const [phase, opacity] of [
    ['lit', '1'],
    ['dark', '0.15'],
  ]) {
    const hasOpacity = async () => (await ledBar.evaluate((bar) => bar.style.opacity)) === opacity;
    while (await hasOpacity()) await preview.advanceTime(20);
    while (!(await hasOpacity())) await preview.advanceTime(20);
    await preview.saveScreenshot(`drive-no-lower-gear-leds-flashing-${phase}`);
  }
  await preview.pressButton('Show controls');
  await preview.saveScreenshot('drive-unlocked-overlay', 'landscape');
});

const STYLES = [
  { typeface: 'analog', colour: 'blue' },
  { typeface: 'racing', colour: 'red' },
  { typeface: 'seg7', colour: 'amber' },
  { typeface: 'seg14', colour: 'green' },
  { typeface: 'racing', colour: 'violet' },
] as const;

for (const settings of STYLES) {
  const name = `drive-style-${settings.typeface}-${settings.colour}`;
  test(name, async ({ preview }) => {
    await openDrive(preview, { settings });
    await preview.saveScreenshot(`${name}-gear`);
    await driveAt(preview, 78, 810, 'No gear');
    await preview.saveScreenshot(`${name}-dash`);
    await driveAt(preview, 0, 810, 'Neutral');
    await preview.saveScreenshot(`${name}-neutral`);
  });
}

for (const isUnlocked of [false, true]) {
  const name = isUnlocked ? 'demo-unlocked' : 'demo-free';
  test(name, async ({ preview }) => {
    await preview.open({
      url: '/demo',
      isUnlocked,
      settings: isUnlocked ? {} : { typeface: 'seg7', colour: 'amber' },
    });
    await preview.pauseTime();
    await preview.advanceUntilVisible(isUnlocked ? 'Gear 5' : 'Gear 2');
    await preview.advanceTime(2500);
    await preview.saveScreenshot(name, 'landscape', 'small');
    await preview.pressButton('Show controls');
    await preview.saveScreenshot(`${name}-overlay`);
  });
}
