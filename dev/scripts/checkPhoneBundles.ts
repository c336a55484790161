/** Exports the iOS and Android bundles, and fails when one contains development code. */
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/phone-bundles';
const DEVELOPMENT_SOURCE = /^\/?(dev|e2e|src\/testing)\/|__tests__/;

function listBundledSources(platform: string): string[] {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8'));
      return sourceMap.sources as string[];
    });
}

execSync(`npx expo export --no-bytecode --source-maps --output-dir ${OUTPUT_DIRECTORY}`, {
  env: { ...process.env, EXPO_PUBLIC_API_URL: 'https://api.ringwear.example' },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of ['ios', 'android']) {
  const sources = listBundledSources(platform);
  if (!sources.includes('/src/App.tsx')) {
    throw new Error(`The ${platform} source map does not list /src/App.tsx.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
