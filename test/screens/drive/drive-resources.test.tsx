import { openDrive } from '../../support/open-drive';
import { advanceTime, goBack, renderApp } from '../../support/render-app';

let mockWakeLockCount = 0;

// The library offers no way to query its locks, so this counts the components that hold one.
jest.mock('expo-keep-awake', () => {
  const { useEffect } = jest.requireActual('react');
  return {
    useKeepAwake: () =>
      useEffect(() => {
        mockWakeLockCount += 1;
        return () => (mockWakeLockCount -= 1);
      }, []),
  };
});

describe.each([
  ['Drive', () => openDrive({ isUnlocked: true, simulation: { car: { behaviour: 'parked' } } })],
  ['Demo', () => renderApp({ isUnlocked: true, url: '/demo' })],
])('%s', (_name, openScreen) => {
  test('keeps the display awake', async () => {
    await openScreen();

    expect(mockWakeLockCount).toBe(1);
  });

  test('holds no timer or wake lock in the background', async () => {
    const { setForeground } = await openScreen();

    await setForeground(false);
    await advanceTime(2000);

    expect(jest.getTimerCount()).toBe(0);
    expect(mockWakeLockCount).toBe(0);
  });

  test('holds no timer or wake lock once it is left', async () => {
    await openScreen();

    await goBack();
    await advanceTime(2000);

    expect(jest.getTimerCount()).toBe(0);
    expect(mockWakeLockCount).toBe(0);
  });
});

test('a moving car is not polled in the background', async () => {
  const { setForeground } = await openDrive();

  await setForeground(false);
  await advanceTime(2000);

  expect(jest.getTimerCount()).toBe(0);
});
