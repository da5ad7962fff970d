// Regenerates the API description and the client, and fails if either was out of date.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.json', 'src/services/api/generatedApi.ts'];

const readFile = (filePath: string) => readFileSync(filePath, 'utf8');

const previousContents = GENERATED_PATHS.map(readFile);
execSync('npm run --silent generate', { stdio: 'inherit' });
const stalePaths = GENERATED_PATHS.filter(
  (filePath, index) => readFile(filePath) !== previousContents[index],
);

if (stalePaths.length > 0) {
  console.error(`Out of date, now regenerated; commit the change: ${stalePaths.join(', ')}`);
  process.exitCode = 1;
}
