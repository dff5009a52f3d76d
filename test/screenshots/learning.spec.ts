import { test } from '../support/preview-fixture';
import { insertNewTyreMeasurement } from '../support/ratio-measurement-fixture';
import { createEnteredVehicle, createLearnedVehicle } from '../support/vehicle-fixtures';

const BLANK_RATIOS = [null, null, null, null, null, null];
const TWO_RATIOS = [135, 79.2, null, null, null, null];

async function openRoute(preview, path, ratios, options = {}) {
  await preview.open({
    url: (vehicleId) => `${path}?vehicleId=${vehicleId}`,
    vehicles: [createLearnedVehicle(ratios)],
    hasAdapter: true,
    ...options,
  });
  await preview.pauseTime();
}

async function feedSignals(preview, speedKmh, rpm, expectedText) {
  await preview.updateSimulation({ car: { behaviour: 'fixed', speedKmh, rpm } });
  await preview.advanceUntilVisible(expectedText);
}

async function openAtThirdGear(preview, ratios = TWO_RATIOS, options = {}) {
  await openRoute(preview, '/learning', ratios, options);
  await preview.advanceUntilVisible('Drive in gear 3, hold steady');
}

test('learning without an adapter', async ({ preview }) => {
  await openRoute(preview, '/learning', BLANK_RATIOS, { hasAdapter: false });
  await preview.advanceUntilVisible('Not connected');
  await preview.saveScreenshot('learning-not-connected', 'small');
});

test('learning a complete vehicle', async ({ preview }) => {
  await openRoute(preview, '/learning', [135, 79.2, 51.3, 39, 31]);
  await preview.advanceUntilVisible('Every gear has a ratio');
  await preview.saveScreenshot('learning-again');
});

test('learning the idle speed', async ({ preview }) => {
  await openRoute(preview, '/learning', BLANK_RATIOS);
  await preview.advanceUntilVisible('Cancel');
  await preview.saveScreenshot('learning-connecting');
  await feedSignals(preview, 0, 0, 'The engine is off');
  await preview.saveScreenshot('learning-engine-off');
  await feedSignals(preview, 0, 810, '2 seconds left');
  await preview.saveScreenshot('learning-idle', 'small');
});

test('learning a gear', async ({ preview }) => {
  await openAtThirdGear(preview);
  await feedSignals(preview, 48, 2462, '6 seconds left');
  await preview.saveScreenshot('learning-hold', 'small', 'landscape', 'tablet');
  await feedSignals(preview, 53, 2719, /^Restarted/);
  await preview.saveScreenshot('learning-restarted', 'small', 'landscape');
  await preview.advanceUntilVisible('Shift up');
  await preview.saveScreenshot('learning-shift-up', 'small');
  await preview.pressButton('Skip gear 4');
  await preview.saveScreenshot('learning-skipped');
  await preview.advanceTime(500);
  await preview.pressButton('Redo gear 4');
  await preview.saveScreenshot('learning-redo');
});

test('learning an eight-speed in mph', async ({ preview }) => {
  await openAtThirdGear(preview, [...TWO_RATIOS, null, null], { settings: { speedUnit: 'mph' } });
  await feedSignals(preview, 48, 2462, '2 seconds left');
  await preview.saveScreenshot('learning-eight-speed-mph', 'small', 'landscape');
});

test('rejected ratios', async ({ preview }) => {
  await openAtThirdGear(preview);
  await feedSignals(preview, 8, 1100, 'Too slow to measure');
  await preview.saveScreenshot('learning-rejected');
  await feedSignals(preview, 30, 2376, 'That was gear 2 or lower');
  await preview.saveScreenshot('learning-out-of-order', 'small');
});

test('connection lost while learning', async ({ preview }) => {
  await openAtThirdGear(preview);
  await preview.updateSimulation({ adapter: { faults: { silent: true } } });
  await preview.advanceUntilVisible('Connection lost');
  await preview.saveScreenshot('learning-connection-lost', 'small');
  await preview.advanceUntilVisible('Try again');
  await preview.saveScreenshot('learning-failed', 'landscape');
});

test('learning summary', async ({ preview }) => {
  await openAtThirdGear(preview, [135, 79.2, null, 39, 31, null]);
  await feedSignals(preview, 48, 2462, 'Shift up');
  await preview.pressButton('Skip gear 6');
  await preview.advanceUntilVisible('5 of 6 gears learned');
  await preview.saveScreenshot('learning-summary', 'small', 'landscape');
});

test('just drive through every gear', async ({ preview }) => {
  await openRoute(preview, '/just-drive', BLANK_RATIOS);
  await preview.advanceUntilVisible('810 rpm');
  await preview.saveScreenshot('just-drive-start', 'small');
  await preview.updateSimulation({ car: { behaviour: 'drive-cycle' } });
  await preview.advanceUntilVisible('3 of 6 gears found');
  await preview.saveScreenshot('just-drive-progress', 'small', 'landscape');
  await preview.advanceUntilVisible('All gears found');
  await preview.saveScreenshot('just-drive-complete');
  await preview.advanceUntilVisible('6 of 6 gears learned', 1000);
  await preview.saveScreenshot('just-drive-summary', 'small', 'landscape');
});

test('just drive with an ambiguous gear', async ({ preview }) => {
  await openRoute(preview, '/just-drive', TWO_RATIOS);
  await feedSignals(preview, 90, 2790, '1 gear without a number');
  await preview.saveScreenshot('just-drive-ambiguous');
  await preview.pressButton('Finish');
  await preview.saveScreenshot('just-drive-choice-moving');
  await feedSignals(preview, 0, 810, 'Which gear is this?');
  await preview.saveScreenshot('just-drive-choice', 'small');
  await preview.pressButton('5th');
  await preview.saveScreenshot('just-drive-settled');
});

test('ratio correction on Home', async ({ preview }) => {
  await preview.open({ vehicles: [createEnteredVehicle()], insertRows: insertNewTyreMeasurement });
  await preview.advanceUntilVisible('New tyres?');
  await preview.saveScreenshot('home-ratio-correction', 'small', 'landscape');
});
