// Draws the app's icons into assets/. Run it after changing the mark: node scripts/draw-icons.mjs
import { chromium } from '@playwright/test';
import { findChromium } from './chromium.js';

const BRAND = '#FF6B35';
const INK = '#111111';

/** A derrick standing on a pressure trace, in a square of 100. */
function drawMark(ink) {
  return `<g fill="none" stroke="${ink}" stroke-linecap="round" stroke-linejoin="round">
    <path stroke-width="5" d="M32 66 45 15h10l13 51M42 15h16" />
    <path stroke-width="3" d="M41.5 30h17M37 47h26M41.5 30 63 47M58.5 30 37 47M37 47l28 16M63 47 35 63" />
    <path stroke-width="5" d="M16 79h22l6-9 9 18 6-9h25" />
  </g>`;
}

// Android crops an adaptive icon to its middle, so that mark is drawn smaller.
const PICTURES = [
  { name: 'icon', size: 1024, scale: 0.9, ink: INK, ground: BRAND },
  { name: 'mark', size: 1024, scale: 0.6, ink: INK },
  { name: 'mark-night', size: 1024, scale: 0.6, ink: BRAND },
  { name: 'notification', size: 96, scale: 1.1, ink: '#FFFFFF' },
  { name: 'favicon', size: 64, scale: 1, ink: INK, ground: BRAND, corner: 20 },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { name, size, scale, ink, ground = 'none', corner = 0 } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">
    <rect width="100" height="100" rx="${corner}" fill="${ground}" />
    <g transform="translate(50 50) scale(${scale}) translate(-50 -51)">${drawMark(ink)}</g>
  </svg></body>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
