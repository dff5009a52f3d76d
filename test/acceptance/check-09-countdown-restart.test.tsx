import { screen } from '@testing-library/react-native';

import { openLearningRoute } from '../support/learning-screen';

test.each([35, 25])(
  'check 9: going from 30 to %d km/h in the hold of gear 2 restarts the countdown',
  async (speedKmh) => {
    const app = await openLearningRoute('/learning');
    await app.learnFirstGear();
    await app.feedSignals(30, 30 * 79.2, 6500);
    expect(screen.getByText('Drive in gear 2, hold steady')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 seconds left')).toBeOnTheScreen();

    await app.feedSignals(speedKmh, speedKmh * 79.2, 500);

    expect(screen.getByLabelText('10 seconds left')).toBeOnTheScreen();
  },
);
