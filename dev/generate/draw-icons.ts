// Draws the app icon, Android's adaptive and monochrome icons, and the splash image.
import { chromium } from '@playwright/test';

import generatedGlyphs from '../../src/ui/instruments/gear-glyphs.generated.json';
import { COLOURS } from '../../src/ui/tokens';
import { findChromium } from '../find-chromium';

interface IconStyle {
  /** Size of the pattern relative to the app icon's. */
  scale: number;
  background: string;
  isMonochrome?: boolean;
}

const SIZE = 1024;

/** Android masks its icons and splash image to a circle of about 60 % of the canvas. */
const IMAGES: Record<string, IconStyle> = {
  icon: { scale: 1, background: COLOURS.background },
  'adaptive-icon': { scale: 0.68, background: 'transparent' },
  'monochrome-icon': { scale: 0.68, background: 'transparent', isMonochrome: true },
  splash: { scale: 1, background: 'transparent' },
};

/** The H-pattern with the lever in 3rd. */
function drawIcon({ scale, background, isMonochrome }: IconStyle): string {
  const digit = generatedGlyphs.racing.glyphs['3'];
  const slotEnds = 'M-255 -200h0M-255 250h0M0 250h0M255 -200h0M255 250h0';
  return `<svg viewBox="-512 -512 1024 1024" style="position: fixed; inset: 0; background: ${background}">
    <mask id="digit" maskUnits="userSpaceOnUse" x="-512" y="-512">
      <rect x="-512" y="-512" width="1024" height="1024" fill="white" />
      <svg x="-85" y="-285" width="170" height="170" viewBox="${digit.viewBox}"><path d="${digit.outline}" /></svg>
    </mask>
    <g transform="scale(${scale}) translate(0 12)" mask="url(#digit)" stroke-linecap="round">
      <path d="M-255 -200V250M0 -200V250M255 -200V250M-255 45H255" stroke="${COLOURS.text}" stroke-width="46" />
      <path d="${slotEnds}" stroke="${COLOURS.text}" stroke-width="124" />
      <circle cy="-200" r="148" fill="${isMonochrome ? COLOURS.text : COLOURS.green}" />
    </g>
  </svg>`;
}

async function writeIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
  for (const [name, style] of Object.entries(IMAGES)) {
    await page.setContent(drawIcon(style));
    await page.screenshot({
      path: `assets/images/${name}.png`,
      omitBackground: style.background === 'transparent',
    });
  }
  await browser.close();
}

void writeIcons();
