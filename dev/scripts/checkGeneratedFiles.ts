/** Fails when a committed generated file differs from what its generator writes now. */
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_PATHS = [
  'server/openapi.yaml',
  'src/services/api/schema.ts',
  'src/ui/about/licenses.json',
];

const readFiles = () => GENERATED_PATHS.map((filePath) => readFileSync(filePath, 'utf8')).join();

const committedContent = readFiles();
execSync('npm run --silent generate:api && npm run --silent generate:licenses', {
  stdio: 'inherit',
});
if (readFiles() !== committedContent) {
  console.error(`One of ${GENERATED_PATHS.join(', ')} was out of date. Commit its new content.`);
  process.exitCode = 1;
}
