import { existsSync } from 'node:fs';
import path from 'node:path';

export const PORTS = { api: 8100, mock: 8125, preview: 8182 };

export const API_URL = process.env.E2E_API_URL ?? `http://localhost:${PORTS.api}`;
export const MOCK_URL = process.env.E2E_MOCK_URL ?? `http://localhost:${PORTS.mock}`;
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? `http://localhost:${PORTS.preview}`;

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const pathDirectories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const chromiumPath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.flatMap((command) =>
      pathDirectories.map((directory) => path.join(directory, command)),
    ).find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH; install it or set CHROMIUM_PATH');
  return chromiumPath;
}
