// npm run screenshots -- [--topic home] [--theme dark] [--width 390] [--state pattern]
import { chromium } from '@playwright/test';
import { spawnSync } from 'node:child_process';

import { writeContactSheet } from './contactSheet';
import { listCaptureSets, parseSelection } from './selection';
import { findChromiumPath } from '../../support/environment';

async function captureScreenshots(args: string[]): Promise<void> {
  const captureSets = listCaptureSets(parseSelection(args));
  const { status } = spawnSync('playwright', ['test', '--project', 'screenshots'], {
    stdio: 'inherit',
    env: { ...process.env, SCREENSHOT_ARGUMENTS: JSON.stringify(args) },
  });

  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage();
  for (const captureSet of captureSets) await writeContactSheet(page, captureSet);
  await browser.close();
  process.exitCode = status ?? 1;
}

void captureScreenshots(process.argv.slice(2));
