/** Fails when the OpenAPI file or the app's API types differ from what the server generates. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = ['server/openapi.yaml', 'src/services/api/schema.ts'];

const readFiles = () => GENERATED_PATHS.map((filePath) => readFileSync(filePath, 'utf8')).join();

const committedContent = readFiles();
execSync('npm run --silent generate:api', { stdio: 'inherit' });
if (readFiles() !== committedContent) {
  console.error(`${GENERATED_PATHS.join(' and ')} were out of date. Commit the regenerated files.`);
  process.exitCode = 1;
}
