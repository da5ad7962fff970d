import type { Page } from '@playwright/test';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { getScreenshotPath, OUTPUT_DIRECTORY, type CaptureSet } from './selection';

const COLUMN_COUNT = 6;

function listStateNames({ topic, theme, width }: CaptureSet): string[] {
  const topicDirectory = path.join(OUTPUT_DIRECTORY, topic);
  const suffix = `-${theme}-${width}.png`;
  if (!existsSync(topicDirectory)) return [];
  return readdirSync(topicDirectory)
    .filter((fileName) => fileName.endsWith(suffix))
    .map((fileName) => path.basename(fileName, suffix));
}

/** Lays the set's screenshots side by side in `screenshots/<topic>-<theme>-<width>.png`. */
export async function writeContactSheet(page: Page, captureSet: CaptureSet): Promise<void> {
  const { topic, theme, width } = captureSet;
  const figures = listStateNames(captureSet).map((stateName) => {
    const image = readFileSync(getScreenshotPath(captureSet, stateName), 'base64');
    return `<div>${stateName}<img width="${width}" src="data:image/png;base64,${image}"></div>`;
  });
  if (figures.length === 0) return;

  const columnCount = Math.min(figures.length, COLUMN_COUNT);
  await page.setContent(`
    <style>
      main { display: inline-grid; grid-template-columns: repeat(${columnCount}, auto); gap: 16px;
             padding: 16px; background: #555; color: #fff; font: 16px/28px sans-serif; }
      img { display: block; border-radius: 28px; }
    </style>
    <main>${figures.join('')}</main>`);
  const sheetPath = path.join(OUTPUT_DIRECTORY, `${topic}-${theme}-${width}.png`);
  await page.locator('main').screenshot({ path: sheetPath });
  console.log(path.relative('.', sheetPath));
}
