import { screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { openDrive } from '../support/open-drive';
import { advanceTime } from '../support/render-app';

/** 2nd gear's 79.2 rpm per km/h at 60 km/h. */
const TARGET_RPM = 4752;

test('check 6: from 3rd, the marker is green at target + 150 and amber at target + 300', async () => {
  const { simulation } = await openDrive({ isUnlocked: true, settings: { toleranceRpm: 200 } });

  simulation.car.rpm = TARGET_RPM + 150;
  await advanceTime(10_000);
  expect(screen.getByLabelText('Revs matched')).toBeVisible();
  expect(screen.getByTestId('rev-match-marker')).toHaveStyle({ backgroundColor: '#2FEFA6' });

  simulation.car.rpm = TARGET_RPM + 300;
  await advanceTime(10_000);
  expect(screen.getByLabelText('Revs too high')).toBeVisible();
  expect(screen.getByTestId('rev-match-marker').findByType(Path).props.stroke).toBe('#FF9F0A');
});
