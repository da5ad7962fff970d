// `npm run dev`: the server stack, Metro for the phone and the browser preview, until one exits.
import { concurrently } from 'concurrently';
import { availableParallelism } from 'node:os';

const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

const phoneHost = process.env.DEV_HOST;
const hostOption = phoneHost ? '--lan' : '--localhost';
// Metro's default is one worker on two cores, which slows the first bundle.
const workerOption = `--max-workers ${availableParallelism()}`;
const expoEnvironment = {
  EXPO_PUBLIC_API_URL: `http://${phoneHost ?? '127.0.0.1'}:${API_PORT}`,
  REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost,
  // A development build needs no Expo account, so nothing has to be fetched at start-up.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

console.log(`Browser preview  http://localhost:${PREVIEW_PORT}`);
console.log(`Metro            http://${phoneHost ?? 'localhost'}:${METRO_PORT}`);

concurrently(
  [
    { name: 'server', command: 'poetry -C server run python -m dev --reload' },
    {
      name: 'phone',
      command: `expo start --dev-client ${hostOption} ${workerOption} --port ${METRO_PORT}`,
      env: expoEnvironment,
    },
    {
      name: 'preview',
      command: `expo start dev --localhost ${workerOption} --port ${PREVIEW_PORT}`,
      env: expoEnvironment,
    },
  ],
  { killOthersOn: ['failure', 'success'], padPrefix: true },
).result.catch(() => {
  process.exitCode = 1;
});
