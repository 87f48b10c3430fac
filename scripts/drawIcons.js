// Draws assets/icons: the tile of lanthanum over well-known lines of hydrogen, mercury and sodium.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { PALETTES } from '../constants/palette';
import { getChromiumOptions } from '../e2e/support/getChromiumOptions';
import { convertWavelengthToColor } from '../utils/spectrum/convertWavelengthToColor';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const WAVELENGTHS_NM = [410.2, 434.0, 486.1, 546.1, 589.3, 656.3];
const { background, text, accent } = PALETTES.dark;

// tileScale is the tile's share of the image. Android masks an adaptive icon to its middle 61%.
const ICONS = [
  { fileName: 'icon.png', size: 1024, tileScale: 1, fill: background },
  { fileName: 'adaptive-foreground.png', size: 1024, tileScale: 0.56 },
  { fileName: 'adaptive-monochrome.png', size: 1024, tileScale: 0.56, singleColor: '#FFFFFF' },
  { fileName: 'splash.png', size: 768, tileScale: 0.68, fill: background, radius: 23 },
  { fileName: 'about.png', size: 240, tileScale: 1, fill: background },
  { fileName: 'favicon.png', size: 64, tileScale: 1, fill: background, radius: 23 },
];

function drawLine(wavelengthNm, singleColor) {
  const firstNm = WAVELENGTHS_NM[0];
  const x = 21 + (54 * (wavelengthNm - firstNm)) / (WAVELENGTHS_NM.at(-1) - firstNm);
  const color = singleColor ?? convertWavelengthToColor(wavelengthNm);
  const glow = singleColor ? '' : `filter: drop-shadow(0 0 2px ${color})`;
  return `<rect x="${x}" y="67" width="3" height="16" rx="1.5" fill="${color}" style="${glow}"/>`;
}

function drawIcon({ size, tileScale, fill = 'none', radius = 0, singleColor }) {
  const font = readFileSync(path.join(ASSETS_DIRECTORY, 'fonts/Inter-Bold.otf'), 'base64');
  const side = 100 / tileScale;
  const origin = (100 - side) / 2;
  return `
    <style>
      @font-face { font-family: Icon; src: url(data:font/otf;base64,${font}) }
      body { margin: 0; font-family: Icon; text-rendering: geometricPrecision }
    </style>
    <svg width="${size}" height="${size}" viewBox="${origin} ${origin} ${side} ${side}" display="block">
      <rect width="100" height="100" rx="${radius}" fill="${fill}"/>
      <text x="20.5" y="22" font-size="10" fill="${singleColor ?? accent}">57</text>
      <text x="17.5" y="61" font-size="48" letter-spacing="-1" fill="${singleColor ?? text}">La</text>
      ${WAVELENGTHS_NM.map((wavelengthNm) => drawLine(wavelengthNm, singleColor)).join('')}
    </svg>`;
}

async function writeIcons() {
  const browser = await chromium.launch(getChromiumOptions());
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(drawIcon(icon));
    await page.evaluate(() => document.fonts.ready);
    const filePath = path.join(ASSETS_DIRECTORY, 'icons', icon.fileName);
    await page.screenshot({ path: filePath, omitBackground: true });
  }
  await browser.close();
}

writeIcons();
