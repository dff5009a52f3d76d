import { test as base, expect, type Locator, type Page } from '@playwright/test';

import { STORAGE_KEYS } from '../../dev/preview/storage-keys';
import type { SimulationChanges } from '../../dev/simulation/simulation-settings';
import { createSqlJsDriver } from '../../dev/storage/sql-js-driver';
import { openDatabase } from '../../src/storage/database';
import { seedDatabase, type Seed } from './seed-database';

const DEVICES = {
  portrait: { width: 390, height: 844, insets: { top: 47, bottom: 34, left: 0, right: 0 } },
  landscape: { width: 844, height: 390, insets: { top: 0, bottom: 21, left: 47, right: 47 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0, left: 0, right: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20, left: 0, right: 0 } },
};
type DeviceName = keyof typeof DEVICES;

const START_TIME = new Date('2027-03-12T19:30:00Z');
const TIME_STEP_MS = 200;
const MAX_WAIT_MS = 300_000;

interface OpenOptions extends Seed {
  /** A function receives the first vehicle's id. */
  url?: string | ((vehicleId: string) => string);
  /** The car is parked and the store is scripted unless this says otherwise. */
  simulation?: SimulationChanges;
}

/** Drives the browser preview. Its clock runs in real time, and can be advanced or paused. */
export class Preview {
  readonly consoleErrors: string[] = [];
  private devTools;

  constructor(readonly page: Page) {
    this.devTools = page.context().newCDPSession(page);
    page.on('pageerror', (error) => this.consoleErrors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.consoleErrors.push(message.text());
    });
  }

  async open({ url = '/', simulation, ...seed }: OpenOptions = {}) {
    let databaseFile = new Uint8Array();
    const database = await openDatabase(
      createSqlJsDriver({ saveFile: (file) => (databaseFile = file) }),
    );
    const [vehicleId] = seedDatabase(database, seed);
    await this.setDevice('portrait');
    await this.page.clock.install({ time: START_TIME });
    // Metro would otherwise reload the page whenever a file is saved during the run.
    await this.page.routeWebSocket(/\/(hot|message)/, () => {});
    await this.page.addInitScript(
      (entries) => localStorage.length === 0 && Object.assign(localStorage, entries),
      {
        [STORAGE_KEYS.database]: Buffer.from(databaseFile).toString('base64'),
        [STORAGE_KEYS.simulation]: JSON.stringify({
          car: { behaviour: 'parked' },
          store: { kind: 'scripted' },
          ...simulation,
        }),
      },
    );
    await this.page.goto(typeof url === 'string' ? url : url(vehicleId));
    await this.page.locator('#root').getByRole('button').first().waitFor();
  }

  async setDevice(name: DeviceName) {
    const { width, height, insets } = DEVICES[name];
    await (await this.devTools).send('Emulation.setSafeAreaInsetsOverride', { insets });
    await this.page.setViewportSize({ width, height });
  }

  /** Changes the simulation as the dev panel does. */
  async updateSimulation(changes: SimulationChanges) {
    await this.page.evaluate((groups) => {
      for (const [name, values] of Object.entries(groups)) {
        Object.assign(window.simulation[name], values);
      }
    }, changes);
  }

  async pressButton(name: string | RegExp) {
    const options = { name, exact: true };
    await this.page.getByRole('button', options).or(this.page.getByRole('radio', options)).click();
  }

  async fillField(name: string, text: string) {
    const field = this.page.getByRole('textbox', { name, exact: true });
    await field.fill(text);
    await field.blur();
  }

  /** Locates visible text or a visible accessibility label. */
  locate(text: string | RegExp): Locator {
    const options = { exact: true };
    return this.page
      .getByText(text, options)
      .or(this.page.getByLabel(text, options))
      .filter({ visible: true })
      .first();
  }

  async advanceTime(durationMs: number) {
    await this.page.clock.runFor(durationMs);
  }

  /** Stops real time, so that a passing state stays until time is advanced. */
  async pauseTime() {
    await this.page.clock.pauseAt((await this.page.evaluate(() => Date.now())) + 2000);
  }

  async advanceUntilVisible(text: string | RegExp, stepMs = TIME_STEP_MS) {
    for (let elapsedMs = 0; elapsedMs < MAX_WAIT_MS; elapsedMs += stepMs) {
      if (await this.locate(text).isVisible()) return;
      await this.advanceTime(stepMs);
    }
    throw new Error(`Text did not appear: text=${text}, timeoutMs=${MAX_WAIT_MS}`);
  }

  /** Writes `screenshots/NAME.png` in portrait, and `NAME-DEVICE.png` for each further device. */
  async saveScreenshot(name: string, ...furtherDevices: DeviceName[]) {
    await this.capturePage(name);
    for (const device of furtherDevices) {
      await this.setDevice(device);
      await this.capturePage(`${name}-${device}`);
    }
    await this.setDevice('portrait');
  }

  private async capturePage(fileName: string) {
    // Layout and inset changes arrive in real time, and are then delivered by the page's timers.
    for (let pass = 0; pass < 3; pass += 1) {
      await this.page.waitForTimeout(100);
      await this.advanceTime(17);
    }
    await this.page.screenshot({
      path: `screenshots/${fileName}.png`,
      style: '#dev-panel { display: none }',
    });
  }
}

/** Provides `preview`, and fails the test if the page logged an error. */
export const test = base.extend<{ preview: Preview }>({
  async preview({ page }, runTest) {
    const preview = new Preview(page);
    await runTest(preview);
    expect(preview.consoleErrors).toEqual([]);
  },
});
