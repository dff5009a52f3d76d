import { screen } from '@testing-library/react-native';

import { openDrive } from '../../support/open-drive';
import { advanceTime, CONNECTION_TIME_MS, pressButton, renderApp } from '../../support/render-app';
import { createLearnedVehicle } from '../../support/vehicle-fixtures';

const PARKED = { simulation: { car: { behaviour: 'parked' } } } as const;

async function exitDrive() {
  await pressButton('Show controls');
  await pressButton('Exit');
}

describe('instruments', () => {
  test('free Drive shows the gear and no bar', async () => {
    await openDrive();

    expect(screen.getByLabelText('Gear 3')).toBeVisible();
    expect(screen.queryByLabelText(/^(Shift lights|Revs|G bar)/)).toBeNull();
  });

  test('unlocked Drive shows the target for the next lower gear', async () => {
    await openDrive({ isUnlocked: true });

    expect(screen.getByLabelText('Gear 3 to 2')).toBeVisible();
    expect(screen.getByText('4,750 rpm')).toBeVisible();
  });

  test('no target is offered above the redline', async () => {
    await openDrive({
      isUnlocked: true,
      vehicles: [createLearnedVehicle(undefined, { redlineRpm: 4500 })],
    });

    expect(screen.queryByLabelText(/^Revs/)).toBeNull();
  });

  test('a missing motion sensor hides the G bar', async () => {
    await openDrive({ isUnlocked: true, simulation: { motion: { availability: 'missing' } } });

    expect(screen.queryByLabelText('G bar')).toBeNull();
  });

  test('with mph selected, the speed is in mph', async () => {
    await openDrive({ settings: { speedUnit: 'mph' } });

    expect(screen.getByText('37 mph')).toBeVisible();
  });
});

describe('overlay and speed lock', () => {
  test('the overlay disappears after 3 s', async () => {
    await openDrive();
    await pressButton('Show controls');
    await advanceTime(2900);
    expect(screen.getByText('Exit')).toBeVisible();

    await advanceTime(200);

    expect(screen.queryByText('Exit')).toBeNull();
  });

  test.each([
    [5, false],
    [6, true],
  ])('at %i km/h, Settings is disabled: %s', async (speedKmh, disabled) => {
    await openDrive({ simulation: { car: { behaviour: 'fixed', speedKmh, rpm: 810 } } });

    await pressButton('Show controls');

    expect(screen.getByRole('button', { name: 'Settings', disabled })).toBeVisible();
  });

  test('Exit, then Settings, does not bypass the lock', async () => {
    await openDrive();

    await exitDrive();
    await pressButton('Settings');

    expect(screen.getByText('Stop the car to open Settings')).toBeVisible();
  });

  test('driving off with Settings open locks them', async () => {
    const { simulation } = await openDrive(PARKED);
    await exitDrive();
    await pressButton('Settings');

    simulation.car.behaviour = 'fixed';
    await advanceTime(500);

    expect(screen.getByText('Stop the car to open Settings')).toBeVisible();
  });

  test('Connect offers no way to drop the connection while moving', async () => {
    await openDrive();
    await exitDrive();

    await pressButton('Adapter connection');
    await advanceTime(2000);

    expect(screen.queryByRole('button', { name: /Disconnect|IOS-Vlink/ })).toBeNull();
  });

  test('a purchase started from Drive’s Settings completes', async () => {
    await openDrive(PARKED);
    for (const label of ['Show controls', 'Settings', 'See the upgrade']) await pressButton(label);
    await advanceTime(1000);

    await pressButton(/^Buy/);
    await advanceTime(1000);

    expect(screen.getByText('Purchase complete')).toBeVisible();
  });

  test('the demo car’s speed does not lock Settings', async () => {
    await renderApp({ url: '/demo' });
    await advanceTime(6000);

    await pressButton('Show controls');
    await pressButton('Settings');

    expect(screen.getByLabelText('Start RPM')).toBeVisible();
  });
});

describe('connection', () => {
  test('a car without a speed reading is refused by name', async () => {
    await openDrive({ simulation: { adapter: { faults: { speedUnsupported: true } } } });

    expect(screen.getByText(/doesn’t report its road speed/)).toBeVisible();
  });

  test('Try again resumes after a failure', async () => {
    const { simulation } = await openDrive();
    simulation.adapter.faults.silent = true;
    await advanceTime(34_000);
    simulation.adapter.faults.silent = false;

    await pressButton('Try again');
    await advanceTime(CONNECTION_TIME_MS);

    expect(screen.getByLabelText('Gear 3')).toBeVisible();
  });

  test('returning from the background resumes without a tap', async () => {
    const { setForeground } = await openDrive();
    await setForeground(false);
    await advanceTime(5000);

    await setForeground(true);
    await advanceTime(1500);

    expect(screen.getByLabelText('Gear 3')).toBeVisible();
  });
});
