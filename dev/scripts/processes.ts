import { setTimeout as sleep } from 'node:timers/promises';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';

import type { Addresses } from './addresses';

const KILL_TIMEOUT_MS = 5_000;
const POLL_INTERVAL_MS = 250;
const STARTUP_TIMEOUT_MS = 180_000;

/** Runs commands until one exits or a signal arrives, then stops them all and exits. */
export function runUntilStopped(commands: ConcurrentlyCommandInput[]): void {
  const { result } = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    killTimeout: KILL_TIMEOUT_MS,
    prefixColors: ['auto'],
    padPrefix: true,
  });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );
}

async function isResponding(url: string): Promise<boolean> {
  try {
    return (await fetch(url)).ok;
  } catch {
    return false;
  }
}

/** Resolves when the API, the fakes and the app's server all respond. */
export async function waitForServers(
  addresses: Addresses,
  timeoutMs = STARTUP_TIMEOUT_MS,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  const urls = [
    `${addresses.apiUrl}/health`,
    `${addresses.fakeServicesUrl}/mail`,
    `${addresses.appUrl}/status`,
  ];
  for (const url of urls) {
    while (!(await isResponding(url))) {
      if (Date.now() > deadline) {
        throw new Error(`${url} did not respond within ${timeoutMs} ms.`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
