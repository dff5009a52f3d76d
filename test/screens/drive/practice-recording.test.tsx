import { screen } from '@testing-library/react-native';

import { countDrives, selectShifts } from '../../../src/storage/practice-queries';
import { driveThroughDownshift } from '../../support/downshift-scenario';
import { createPracticeSeed } from '../../support/practice-fixtures';
import { advanceTime, goBack, pressButton, renderApp } from '../../support/render-app';

describe('tones', () => {
  test.each([
    ['matched', 'matched'],
    ['too-high', 'too-high'],
    ['no-blip', 'too-low'],
  ] as const)('a %s shift plays the %s tone', async (result, expectedTone) => {
    const { audioOutput } = await driveThroughDownshift(result, { isUnlocked: true });

    expect(audioOutput.playTone.mock.calls).toEqual([[expectedTone]]);
  });

  test.each([
    ['the app is free', {}],
    ['the indicator is off', { isUnlocked: true, settings: { revMatchEnabled: false } }],
    ['the sound is off', { isUnlocked: true, settings: { shiftTonesEnabled: false } }],
  ])('no tone plays when %s', async (_condition, options) => {
    const { audioOutput } = await driveThroughDownshift('matched', options);

    expect(audioOutput.playTone).not.toHaveBeenCalled();
  });

  test('one loop of unlocked Demo plays each of the three tones', async () => {
    const { audioOutput } = await renderApp({ url: '/demo', isUnlocked: true });

    await advanceTime(55_000);

    expect(audioOutput.playTone.mock.calls).toEqual([['matched'], ['too-low'], ['too-high']]);
  });
});

describe('storage', () => {
  test('a shift is stored before Drive is left, even with the indicator off', async () => {
    const { database } = await driveThroughDownshift('too-high', {
      isUnlocked: true,
      settings: { revMatchEnabled: false },
    });

    expect(selectShifts(database, 1)).toMatchObject([
      { fromGear: 3, toGear: 2, result: 'too-high' },
    ]);
  });

  test('a free app stores no drive', async () => {
    const { database, vehicleIds } = await driveThroughDownshift('matched', {});

    expect(countDrives(database, vehicleIds[0])).toBe(0);
  });

  test('Demo stores no drive', async () => {
    const { database, vehicleIds } = await renderApp({ url: '/demo', ...createPracticeSeed([]) });

    await advanceTime(45_000);

    expect(countDrives(database, vehicleIds[0])).toBe(0);
  });

  test('a failed write is reported only after the drive', async () => {
    await driveThroughDownshift('matched', {
      isUnlocked: true,
      insertRows: (database) => database.run('DROP TABLE practice_shifts'),
    });
    expect(screen.queryByText(/couldn’t be saved/)).toBeNull();

    await goBack();

    expect(screen.getByText(/^1 downshift couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('leaving Drive', () => {
  test('at a standstill, the review opens', async () => {
    const { stopCar } = await driveThroughDownshift('matched', { isUnlocked: true });
    await stopCar();

    await goBack();

    expect(screen.getByText('1 of 1 downshift matched')).toBeVisible();
  });

  test('going back from that review leads to Home', async () => {
    const { stopCar } = await driveThroughDownshift('matched', { isUnlocked: true });
    await stopCar();
    await pressButton('Show controls');
    await pressButton('Exit');

    await pressButton('Back');

    expect(screen.getByLabelText('Last drive: 100 % matched')).toBeVisible();
  });

  test('on the move, Home opens', async () => {
    await driveThroughDownshift('matched', { isUnlocked: true });

    await goBack();

    expect(screen.getByText('Active vehicle')).toBeVisible();
  });
});
