import path from 'node:path';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';

import { AppProvider } from '../../src/app-provider';
import { createTestDependencies, type TestOptions } from './test-dependencies';

/** Longer than a first connection on the `typical-can` profile, with its protocol search. */
export const CONNECTION_TIME_MS = 14_000;
const TIMER_STEP_MS = 250;

const routes = requireContext(path.resolve('src/app'));
// Loaded up front, so that a cold transform cache does not count against the first test's timeout.
routes.keys().forEach((key) => routes(key));

interface RenderOptions extends TestOptions {
  /** The link that opens the app. A function receives the first vehicle's id. */
  url?: string | ((vehicleId: string) => string);
}

/** Launches the whole app, as `registerApp` does, under fake timers. */
export async function renderApp({ url = '/', ...options }: RenderOptions = {}) {
  const app = await createTestDependencies(options);
  jest.useFakeTimers();

  async function launchApp(location: string) {
    render(
      <AppProvider dependencies={app.dependencies}>
        <ExpoRoot context={routes} location={location} />
      </AppProvider>,
    );
    await advanceTime(0);
  }

  await launchApp(typeof url === 'string' ? url : url(app.vehicleIds[0]));
  return {
    ...app,
    setForeground: (isInForeground: boolean) => act(async () => app.setForeground(isInForeground)),
    /** Ends the app and launches it again on the same database. */
    async relaunch(location = '/') {
      await act(async () => app.setForeground(false));
      screen.unmount();
      await launchApp(location);
    },
  };
}

/** Advances fake time in steps, so that React renders and runs effects along the way. */
export async function advanceTime(durationMs: number) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, TIMER_STEP_MS);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

/** Presses the button or radio button with this accessibility label. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole(/^(button|radio)$/, { name }));
  await advanceTime(0);
}

/** Replaces a field's text and leaves the field. */
export async function fillField(label: string, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime(0);
}

/** Goes back as the system gesture or Android's back button does. */
export async function goBack() {
  act(() => router.back());
  await advanceTime(0);
}
