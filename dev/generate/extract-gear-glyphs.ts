// Extracts the outlines of the gear symbols from the four typefaces. Drawn as paths, they scale
// to any box and centre exactly, which text does not: Android pads fonts and clips italics.
import { readFileSync, writeFileSync } from 'node:fs';

import { parse, type Font } from 'opentype.js';

import type { Typeface } from '../../src/domain/settings/settings';

interface FontSource {
  fontPath: string;
  /** The characters that draw "N" and "–". */
  neutral: string;
  dash: string;
  /** For a segment display, the character that lights every segment. */
  allSegments?: string;
}

const FONT_SOURCES: Record<Typeface, FontSource> = {
  analog: {
    fontPath: '@expo-google-fonts/jost/500Medium/Jost_500Medium.ttf',
    neutral: 'N',
    dash: '–',
  },
  racing: {
    fontPath: '@expo-google-fonts/saira/800ExtraBold_Italic/Saira_800ExtraBold_Italic.ttf',
    neutral: 'N',
    dash: '–',
  },
  // Seven segments cannot draw a diagonal. DSEG7's "M" is the full-height arch that stands for N.
  seg7: {
    fontPath: 'dseg/fonts/DSEG7-Classic/DSEG7Classic-Bold.ttf',
    neutral: 'M',
    dash: '-',
    allSegments: '8',
  },
  seg14: {
    fontPath: 'dseg/fonts/DSEG14-Classic/DSEG14Classic-Bold.ttf',
    neutral: 'N',
    dash: '-',
    allSegments: '~',
  },
};

const DIGITS = [...'12345678'];
const FONT_SIZE = 1000;
const MARGIN = 4;

function getOutline(font: Font, character: string): string {
  return font.getPath(character, 0, 0, FONT_SIZE).toPathData(1);
}

/** Every digit gets a box of the same size, so the number keeps its scale from gear to gear. */
function getViewBox(font: Font, character: string): string {
  const digitBounds = DIGITS.map((digit) => font.getPath(digit, 0, 0, FONT_SIZE).getBoundingBox());
  const bounds = font.getPath(character, 0, 0, FONT_SIZE).getBoundingBox();
  const allBounds = [bounds, ...digitBounds];
  const width = Math.max(...allBounds.map(({ x1, x2 }) => x2 - x1)) + 2 * MARGIN;
  const height = Math.max(...allBounds.map(({ y1, y2 }) => y2 - y1)) + 2 * MARGIN;
  const left = (bounds.x1 + bounds.x2 - width) / 2;
  const top = (bounds.y1 + bounds.y2 - height) / 2;
  return [left, top, width, height].map(Math.round).join(' ');
}

function extractGlyphs({ fontPath, neutral, dash, allSegments }: FontSource): object {
  const font = parse(new Uint8Array(readFileSync(require.resolve(fontPath))).buffer);
  const characters = {
    ...Object.fromEntries(DIGITS.map((digit) => [digit, digit])),
    N: neutral,
    '–': dash,
  };
  const glyphs = Object.entries(characters).map(([symbol, character]) => [
    symbol,
    { outline: getOutline(font, character), viewBox: getViewBox(font, allSegments ?? character) },
  ]);
  return {
    unlitOutline: allSegments ? getOutline(font, allSegments) : null,
    glyphs: Object.fromEntries(glyphs),
  };
}

const typefaces = Object.entries(FONT_SOURCES).map(([name, source]) => [
  name,
  extractGlyphs(source),
]);
writeFileSync(
  'src/ui/instruments/gear-glyphs.generated.json',
  `${JSON.stringify(Object.fromEntries(typefaces), null, 2)}\n`,
);
