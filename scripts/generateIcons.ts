// Draws the app icon, splash and notification images into assets/: npm run generate:icons
import { chromium } from '@playwright/test';

import { findChromiumPath } from '../e2e/support/environment';
import { themes } from '../src/theme/tokens';

interface MarkColors {
  frame: string;
  outerWeft: string;
  innerWeft: string;
}

/** Half widths of the weft rows, which form a stepped medallion. The canvas is 100 units wide. */
const ROW_HALF_WIDTHS = [3, 13, 23, 33, 23, 13, 3];
const ROW_SPACING = 9.4;
const INNER_WEFT_INSET = 20;
const WARP_OFFSETS = [-30, -20, -10, 0, 10, 20, 30];

function drawWeftRow(halfWidth: number, rowIndex: number, colors: MarkColors): string {
  const y = (rowIndex - (ROW_HALF_WIDTHS.length - 1) / 2) * ROW_SPACING;
  const drawThread = (fromX: number, toX: number, color: string) =>
    `<path d="M${fromX} ${y}H${toX}" stroke="${color}" stroke-width="7"/>`;
  const innerHalfWidth = halfWidth - INNER_WEFT_INSET;
  if (innerHalfWidth < 0) return drawThread(-halfWidth, halfWidth, colors.outerWeft);
  const outerStart = innerHalfWidth + 9;
  return [
    drawThread(-halfWidth, -outerStart, colors.outerWeft),
    drawThread(-innerHalfWidth, innerHalfWidth, colors.innerWeft),
    drawThread(outerStart, halfWidth, colors.outerWeft),
  ].join('');
}

/** A medallion being woven between a loom's two beams. */
function drawMark(colors: MarkColors, scale: number): string {
  const warpPath = WARP_OFFSETS.map((x) => `M${x} -47V47`).join('');
  return `<svg viewBox="-50 -50 100 100" style="display: block">
    <g transform="scale(${scale})" fill="none" stroke-linecap="round">
      <path d="${warpPath}" stroke="${colors.frame}" stroke-width="1.3" opacity="0.45"/>
      <path d="M-40 -40H40M-40 40H40" stroke="${colors.frame}" stroke-width="3.4"/>
      ${ROW_HALF_WIDTHS.map((halfWidth, index) => drawWeftRow(halfWidth, index, colors)).join('')}
    </g>
  </svg>`;
}

const { dark, light } = themes;
const ON_DARK = {
  frame: dark.colors.foreground,
  outerWeft: dark.colors.primary,
  innerWeft: dark.colors.foreground,
};
const ON_LIGHT = {
  frame: light.colors.foreground,
  outerWeft: light.colors.primary,
  innerWeft: light.colors.link,
};
const WHITE = { frame: '#fff', outerWeft: '#fff', innerWeft: '#fff' };

// Android masks an adaptive icon and a splash image to a circle, so those marks are smaller.
const IMAGES = [
  { name: 'icon', sizePx: 1024, mark: drawMark(ON_DARK, 0.74), fill: dark.colors.background },
  { name: 'adaptive-icon', sizePx: 1024, mark: drawMark(ON_DARK, 0.5) },
  { name: 'monochrome-icon', sizePx: 1024, mark: drawMark(WHITE, 0.5) },
  { name: 'splash-dark', sizePx: 1024, mark: drawMark(ON_DARK, 0.8) },
  { name: 'splash-light', sizePx: 1024, mark: drawMark(ON_LIGHT, 0.8) },
  { name: 'notification-icon', sizePx: 96, mark: drawMark(WHITE, 1) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  for (const { name, sizePx, mark, fill = 'transparent' } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`<body style="margin: 0; background: ${fill}">${mark}</body>`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: fill === 'transparent' });
  }
  await browser.close();
}

void generateIcons();
