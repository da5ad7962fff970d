import { expect, type Page } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';

const API_PORT = 8200;
const MOCK_PORT = 8225;
const STARTUP_TIMEOUT_MS = 180_000;

export const EMPTY_SHOP = {
  apiUrl: `http://127.0.0.1:${API_PORT}`,
  mockUrl: `http://127.0.0.1:${MOCK_PORT}`,
};

/** Starts a second server stack that holds only the staff login. Returns a function to stop it. */
export async function startEmptyShop(page: Page): Promise<() => Promise<unknown>> {
  const options = `--name e2e_empty --port ${API_PORT} --mock-port ${MOCK_PORT} --rug-count 0 --reset`;
  const stack = spawn('.venv/bin/python', ['-m', 'dev', ...options.split(' ')], { cwd: 'server' });
  stack.stderr.pipe(process.stderr);
  const exit = once(stack, 'exit');
  await expect(async () => {
    await expect(await page.request.get(`${EMPTY_SHOP.apiUrl}/health`)).toBeOK();
    await expect(await page.request.get(EMPTY_SHOP.mockUrl)).toBeOK();
  }).toPass({ timeout: STARTUP_TIMEOUT_MS });
  return () => {
    stack.kill();
    return exit;
  };
}
