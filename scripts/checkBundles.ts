// Exports the iOS and Android bundles, and checks their size and that they hold no dev/ module.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE = /^\/?(dev|e2e|src\/testing)\//;

function findBundlePath(platform: string): string {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const fileName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  if (!fileName) throw new Error(`${directory} holds no Hermes bundle`);
  return path.join(directory, fileName);
}

function checkBundle(platform: string): void {
  const bundlePath = findBundlePath(platform);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  if (!sources.some((source) => /^\/?src\/screens\//.test(source))) {
    throw new Error(`the ${platform} source map lists no src/screens/ module`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`the ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const byteCount = statSync(bundlePath).size;
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(`the ${platform} bundle has ${byteCount} bytes, over ${MAX_BUNDLE_BYTES}`);
  }
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);
}

execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://shop.example.com',
  },
});
PLATFORMS.forEach(checkBundle);
