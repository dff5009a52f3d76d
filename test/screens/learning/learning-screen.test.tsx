import { screen } from '@testing-library/react-native';

import { openLearningRoute } from '../../support/learning-screen';
import { advanceTime, CONNECTION_TIME_MS, pressButton, renderApp } from '../../support/render-app';
import { createLearnedVehicle } from '../../support/vehicle-fixtures';

async function openAfterFirstGear(options = {}) {
  const app = await openLearningRoute('/learning', options);
  await app.learnFirstGear();
  return app;
}

async function completeDrive() {
  const app = await openAfterFirstGear();
  await app.feedSignals(30, 2376, 12_000);
  await app.feedSignals(50, 2565, 12_000);
  return app;
}

describe('a whole drive', () => {
  test('needs no touch and ends with a summary table', async () => {
    await completeDrive();
    expect(screen.getByText('3 of 3 gears learned')).toBeOnTheScreen();
    expect(screen.getByText('51.3 rpm per km/h')).toBeOnTheScreen();
  });

  test('speaks every step', async () => {
    const { audioOutput } = await completeDrive();
    expect(audioOutput.speak.mock.calls.flat()).toEqual([
      'Stop the car. Let the engine idle.',
      'Drive in gear 1, hold steady.',
      'Shift up to gear 2.',
      'Drive in gear 2, hold steady.',
      'Shift up to gear 3.',
      'Drive in gear 3, hold steady.',
      'Learning drive finished. Check the results once you have stopped.',
    ]);
  });
});

describe('sound', () => {
  test('a tone confirms a gear', async () => {
    const { audioOutput } = await openAfterFirstGear();
    expect(audioOutput.playTone.mock.calls).toEqual([['gear-learned']]);
  });

  test('after muting, nothing more is spoken', async () => {
    const app = await openLearningRoute('/learning');
    await pressButton('Mute prompts');
    app.audioOutput.speak.mockClear();
    await app.learnFirstGear();
    expect(app.audioOutput.speak).not.toHaveBeenCalled();
  });

  test('a lasting rejection is spoken once', async () => {
    const app = await openLearningRoute('/learning');
    await app.feedSignals(0, 810, 3500);
    app.audioOutput.speak.mockClear();
    await app.feedSignals(9, 1215, 9000);
    expect(app.audioOutput.speak.mock.calls).toEqual([['Drive a little faster.']]);
  });

  test('closing the screen stops the speech', async () => {
    const { audioOutput } = await openLearningRoute('/learning');
    await pressButton('Close');
    expect(audioOutput.stopSpeaking).toHaveBeenCalledTimes(1);
  });
});

describe('steps', () => {
  test('holding the lower gear again asks for a redo', async () => {
    const app = await openAfterFirstGear();
    await app.feedSignals(30, 2376, 2000);
    await app.feedSignals(16, 2160, 11_000);
    expect(screen.getByText('Select gear 2 and redo the hold.')).toBeOnTheScreen();
  });

  test('Skip moves on to the next gear', async () => {
    await openAfterFirstGear();
    await pressButton('Skip gear 2');
    expect(screen.getByText('Drive in gear 3, hold steady')).toBeOnTheScreen();
  });

  test('Redo replaces the stored ratio', async () => {
    const app = await openAfterFirstGear();
    await pressButton('Redo gear 1');
    await app.feedSignals(16, 2080, 11_000);
    expect(app.getStoredRatios()).toEqual([130, null, null]);
  });

  test('with mph selected, speed is shown in mph', async () => {
    await openAfterFirstGear({ settings: { speedUnit: 'mph' } });
    expect(screen.getByLabelText('10 mph')).toBeOnTheScreen();
  });
});

describe('interruptions', () => {
  test('after a killed app, a later drive asks for the first blank gear', async () => {
    const app = await openAfterFirstGear();
    await app.relaunch(`/learning?vehicleId=${app.vehicleIds[0]}`);
    await app.feedSignals(0, 810, CONNECTION_TIME_MS + 3500);
    expect(screen.getByText('Drive in gear 2, hold steady')).toBeOnTheScreen();
  });

  test('after a phone call, the drive continues without a tap', async () => {
    const app = await openAfterFirstGear();
    await app.setForeground(false);
    await advanceTime(20_000);
    await app.setForeground(true);
    await app.feedSignals(30, 2376, 12_000);
    expect(app.getStoredRatios()).toEqual([135, 79.2, null]);
  });

  test('a lost connection is shown and spoken', async () => {
    const app = await openAfterFirstGear();
    app.simulation.adapter.faults.silent = true;
    await advanceTime(4000);
    expect(screen.getByText('Connection lost')).toBeOnTheScreen();
    expect(app.audioOutput.speak).toHaveBeenLastCalledWith('Connection lost. Reconnecting.');
  });

  test('a silent adapter blanks the readouts', async () => {
    const app = await openAfterFirstGear();
    app.simulation.adapter.faults.silent = true;
    await advanceTime(2000);
    expect(screen.getByLabelText('– rpm')).toBeOnTheScreen();
  });

  test('Try again after a failed connection returns to the same step', async () => {
    const app = await openAfterFirstGear();
    app.simulation.adapter.faults.silent = true;
    await advanceTime(35_000);
    app.simulation.adapter.faults.silent = false;
    await pressButton('Try again');
    await advanceTime(CONNECTION_TIME_MS);
    expect(screen.getByText('Shift up')).toBeOnTheScreen();
  });

  test('a gear that could not be saved is saved from the summary', async () => {
    const app = await openLearningRoute('/learning', { vehicles: [createLearnedVehicle([null])] });
    app.setReadOnly(true);
    await app.learnFirstGear();
    app.setReadOnly(false);
    await pressButton('Save again');
    expect(app.getStoredRatios()).toEqual([135]);
  });
});

describe('before the drive', () => {
  test('without an adapter, the screen offers to connect one', async () => {
    await openLearningRoute('/learning', { hasAdapter: false });
    expect(screen.getByRole('button', { name: 'Connect an adapter' })).toBeOnTheScreen();
  });

  test('an unknown vehicle id is explained', async () => {
    await renderApp({ url: '/learning?vehicleId=missing' });
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });

  test('a complete vehicle is not overwritten without consent', async () => {
    const app = await openAfterFirstGear({ vehicles: [createLearnedVehicle([130, 76])] });
    expect(app.getStoredRatios()).toEqual([130, 76]);
  });

  test('after consent, each stored ratio stays until it is learned again', async () => {
    const app = await openLearningRoute('/learning', {
      vehicles: [createLearnedVehicle([130, 76])],
    });
    await pressButton('Learn them again');
    await advanceTime(CONNECTION_TIME_MS);
    await app.learnFirstGear();
    expect(app.getStoredRatios()).toEqual([135, 76]);
  });
});
