import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { addresses, OUTPUT_DIRECTORY, serverEnvironment } from './environment';
import { exitWithError, runUntilStopped } from '../../dev/scripts/processes';
import {
  buildPythonCommand,
  buildServerCommands,
  DEV_DIRECTORY,
  prepareDatabase,
  SERVER_DIRECTORY,
} from '../../dev/scripts/server';

const EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'web');
const BUNDLE_DIRECTORY = path.join(EXPORT_DIRECTORY, '_expo/static/js/web');
// Metro caches inlined EXPO_PUBLIC_ values across runs and checkouts. Every export therefore uses
// this constant, and the real URL is substituted afterwards.
const API_URL_PLACEHOLDER = 'http://api-url-placeholder.invalid';

function exportWebApp(): void {
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_PUBLIC_API_URL: API_URL_PLACEHOLDER },
    stdio: 'inherit',
  });
  for (const fileName of readdirSync(BUNDLE_DIRECTORY)) {
    const bundlePath = path.join(BUNDLE_DIRECTORY, fileName);
    const bundle = readFileSync(bundlePath, 'utf8');
    writeFileSync(bundlePath, bundle.replaceAll(API_URL_PLACEHOLDER, addresses.apiUrl));
  }
}

function startServers(): void {
  for (const directoryName of ['media', 'web']) {
    rmSync(path.join(OUTPUT_DIRECTORY, directoryName), { recursive: true, force: true });
  }
  prepareDatabase(serverEnvironment, { reset: true });
  exportWebApp();
  const exportPath = path.relative(SERVER_DIRECTORY, EXPORT_DIRECTORY);
  runUntilStopped([
    ...buildServerCommands(addresses, serverEnvironment, { reload: false }),
    buildPythonCommand('web', `dev.serve_web_export ${exportPath}`, serverEnvironment),
  ]);
}

try {
  startServers();
} catch (error) {
  exitWithError(error);
}
