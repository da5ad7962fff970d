import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { API_URL, findChromiumPath, PORTS, PREVIEW_URL } from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 300_000;

// E2E_API_URL and E2E_PREVIEW_URL select servers that are already running.
const webServer: PlaywrightTestConfig['webServer'] = [];
if (!process.env.E2E_API_URL) {
  webServer.push({
    command: `poetry -C server run python -m dev --name e2e --port ${PORTS.api} --mock-port ${PORTS.mock} --rug-count 120 --reset`,
    url: `${API_URL}/health`,
    timeout: STARTUP_TIMEOUT_MS,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
  });
}
if (!process.env.E2E_PREVIEW_URL) {
  webServer.push({
    command: `expo export --platform web dev && serve --single --no-clipboard --no-request-logging --listen tcp://localhost:${PORTS.preview} dev/dist`,
    url: PREVIEW_URL,
    timeout: STARTUP_TIMEOUT_MS,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NO_UPDATE_CHECK: '1' },
  });
}

export default defineConfig({
  webServer,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: Number(process.env.E2E_WORKERS ?? 2),
  reporter: 'list',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY ?? 'test-results',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    colorScheme: 'dark',
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        // Emulating a GPU costs far more CPU than drawing without one.
        '--disable-gpu',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots/runner',
      use: { contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
});
