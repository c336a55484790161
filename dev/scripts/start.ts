import { parseArgs } from 'node:util';

import { type Addresses, buildAddresses, getPortOffset, TEST_LOGIN_EMAIL } from './addresses';
import { exitWithError, runUntilStopped, waitForServers } from './processes';
import {
  buildServerCommands,
  buildServerEnvironment,
  DEV_DIRECTORY,
  prepareDatabase,
  runPython,
  TEST_SETTINGS,
} from './server';

function buildMetroCommand(addresses: Addresses) {
  return {
    name: 'metro',
    command: `npx expo start --port ${addresses.appPort}`,
    cwd: DEV_DIRECTORY,
    env: {
      EXPO_PUBLIC_API_URL: addresses.apiUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: addresses.host,
    },
  };
}

function printInstructions(addresses: Addresses): void {
  console.log(`
Ringwear is running. Ctrl-C stops everything.

  On a phone    Open exp://${addresses.host}:${addresses.appPort} in Expo Go, on the same network
  Preview       ${addresses.appUrl}
  API           ${addresses.apiUrl}

  Test logins   ${TEST_LOGIN_EMAIL} has a full collection
                theo@example.com and ines@example.com are collectors whom she follows
                moderator@example.com has the Moderator tab
                Any other address starts a new account
  Sign-in code  Printed here, and shown at ${addresses.fakeServicesUrl}/mail
`);
}

async function startDevelopment(): Promise<void> {
  const { values: flags } = parseArgs({
    options: {
      reset: { type: 'boolean', default: false },
      'test-settings': { type: 'boolean', default: false },
    },
  });
  const host = runPython(['-c', 'from dev.addresses import DEV_HOST; print(DEV_HOST)']);
  const addresses = buildAddresses(host, getPortOffset());
  const environment = {
    ...buildServerEnvironment(addresses),
    ...(flags['test-settings'] ? TEST_SETTINGS : {}),
  };

  console.log('Preparing the database…');
  prepareDatabase(environment, { reset: flags.reset });
  runUntilStopped([
    ...buildServerCommands(addresses, environment, { reload: true }),
    buildMetroCommand(addresses),
  ]);
  // A slow start is reported without exiting, which would leave the servers running.
  await waitForServers(addresses).then(() => printInstructions(addresses), console.error);
}

startDevelopment().catch(exitWithError);
